import {DEFAULT_HOURLY_LIMIT} from '@amps/core';
import {appendFileSync, readFileSync, truncateSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {joinChat} from '../chatting';
import {signUp, type TestUser} from '../client';
import {createPostgresDatabase, onPostgres} from '../postgres';
import {OPENING_BALANCE, ServerPair, topUpOf, via} from './pair';

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  const pair = new ServerPair();
  let database: Awaited<ReturnType<typeof createPostgresDatabase>>;
  const inTurn = (user: TestUser, count: number) =>
    Array.from({length: count}, (_, turn) => via(turn % 2 ? pair.second : pair.first, user));

  beforeAll(async () => {
    database = await createPostgresDatabase();
    await pair.start({DATABASE_URL: database.url});
  });
  afterAll(async () => {
    await pair.close();
    await database.drop();
  });

  it("deliver each other's wallet updates and messages", async () => {
    const [ama, kofi] = [await pair.fundedUser(), await signUp(pair.second)];
    const {id} = await ama.ok('POST', '/conversations', {userId: kofi.id});
    const [here, there] = [await joinChat(ama, id), await joinChat(kofi, id)];

    const {reference} = (await ama.send(kofi, 2_500)).body;
    await expect
      .poll(() => there.socket.received('wallet:update'))
      .toMatchObject([{transaction: {reference}}]);
    const [question, answer] = [await here.say('Did it arrive?'), await there.say('It did')];
    await expect
      .poll(() => there.socket.received('message:new').map(each => each.id))
      .toContain(question.id);
    await expect
      .poll(() => here.socket.received('message:new').map(each => each.id))
      .toContain(answer.id);
  });

  it('keep one hourly limit', async () => {
    const [ama, kofi] = [await pair.fundedUser(), await signUp(pair.second)];
    const replies = await Promise.all(
      inTurn(ama, DEFAULT_HOURLY_LIMIT + 4).map(each => each.send(kofi, 100)),
    );
    expect(replies.map(({body}) => body.code ?? body.status).sort()).toEqual([
      ...Array(DEFAULT_HOURLY_LIMIT).fill('completed'),
      ...Array(4).fill('hourly_limit'),
    ]);
    expect(await kofi.balance()).toBe(DEFAULT_HOURLY_LIMIT * 100);
  });

  it('allow five wrong PINs between them, and both hold the lockout', async () => {
    const [ama, kofi] = [await pair.fundedUser(), await signUp(pair.second)];
    const guesses = await Promise.all(
      inTurn(ama, 10).map(each => each.send(kofi, 100, {proof: {pin: '135790'}})),
    );
    expect(guesses.map(({body}) => body.code).sort()).toEqual([
      ...Array(5).fill('pin_locked'),
      ...Array(5).fill('wrong_pin'),
    ]);
    for (const each of inTurn(ama, 2))
      expect((await each.send(kofi, 100)).body.code).toBe('pin_locked');
  });

  it('both end a sign-in that one of them signed out', async () => {
    const ama = await signUp(pair.first, {pin: false});
    const elsewhere = via(pair.second, ama);
    const socket = await elsewhere.connect();
    await elsewhere.ok('GET', '/wallet');

    await ama.ok('POST', '/auth/sign-out');
    expect((await elsewhere.get('/wallet')).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('credit a top-up once, though both are asked and it is called back three times', async () => {
    const ama = await signUp(pair.first);
    const topUp = topUpOf(ama, '+2348035550004');
    const replies = await Promise.all(
      inTurn(ama, 6).map(each => each.ok('POST', '/topups', topUp)),
    );
    expect(new Set(replies.map(({id}) => id)).size).toBe(1);
    await expect.poll(() => ama.balance()).toBe(OPENING_BALANCE);

    const [reconciled, audited] = await Promise.all([
      pair.operate(['reconcile', 'NGN', '--reason', 'A test']),
      pair.operate(['audit']),
    ]);
    expect(reconciled).toMatchObject({code: 0});
    expect(audited).toMatchObject({code: 0});
    expect(await ama.balance()).toBe(OPENING_BALANCE);
  });

  it("leave the running provider's journal to its one writer", async () => {
    const path = join(pair.dataDir, 'sandbox/provider.jsonl');
    const whole = readFileSync(path);
    const lineBeingWritten = '{"id":"half';
    appendFileSync(path, lineBeingWritten);

    const [migrated, lookedUp] = await Promise.all([
      pair.operate(['migrate']),
      pair.operate(['reviews', '--reason', 'A test']),
      expect(pair.serve()).rejects.toThrow('in use by another Amps process'),
    ]);
    expect([migrated.code, lookedUp.code]).toEqual([0, 0]);
    expect(readFileSync(path, 'utf8')).toContain(lineBeingWritten);
    truncateSync(path, whole.length);
  });
});
