import type {Message} from '@amps/core';
import {sql} from 'kysely';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';
import {createApp, features, type App} from '../../src/app';
import {account} from '../../src/ledger';
import {DAY, HOUR, MINUTE, SECOND} from '../../src/platform/clock';
import {spendRateLimit} from '../../src/platform/rate-limit';
import {Client, onPostgres, randomPhone, useTestServer, type TestServer, type TestUser} from '..';
import {fundingOf} from '../funding';
import {uploadTestImage} from '../images';
import {useLiveSettings} from '../live';
import {openPaymentPage, openShop} from '../shop';
import {holdLock, untilWaitingOnLocks} from './locks';

const {centre, secrets, senders} = await useLiveSettings();

const several = <Item>(count: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({length: count}, make));

/** A second server on the first one's database, data folder, provider and clock. */
function useTwin(server: TestServer) {
  const twin = {} as {app: App; url: string};
  beforeAll(async () => {
    const {sandbox, env} = server.ctx.config;
    twin.app = await createApp({
      sandbox,
      dataDir: server.dataDir,
      env: {...env, AMPS_SANDBOX_PROVIDER_URL: server.app.sandbox?.provider?.url},
      clock: server.clock,
      manual: true,
    });
    twin.url = await twin.app.listen(0, '127.0.0.1');
  });
  afterAll(() => twin.app.close());
  return twin;
}

describe.runIf(onPostgres)('due work, with two servers ticking at once', () => {
  const server = useTestServer({env: {AMPS_LOG_LEVEL: 'error', AMPS_HOURLY_LIMIT: '100'}});
  const twin = useTwin(server);
  const {
    kenyan,
    topUp,
    withdraw,
    latest,
    wallet,
    atProvider,
    rewrite,
    reviewsOf,
    balanceOf,
    provider,
  } = fundingOf(server);
  const contexts = () => [server.ctx, twin.app.ctx];

  async function idle() {
    // Work on either can cause a callback to the other.
    for (const {background} of [...contexts(), ...contexts()]) await background.idle();
  }

  /** Both wait at the table that holds the deadline, so that they reach for its rows together. */
  async function tickTogether(table: string, milliseconds: number) {
    const failures = contexts().map(({log}) => vi.spyOn(log, 'error'));
    await idle();
    const release = await holdLock(
      server.ctx.db,
      sql`lock table ${sql.table(table)} in exclusive mode`,
    );
    server.clock.advance(milliseconds);
    for (const {background} of contexts()) background.wakeAll();
    await untilWaitingOnLocks(server.ctx.db, 2);
    await release();
    await idle();
    await server.app.sandbox!.provider!.step();
    await idle();
    expect(failures.flatMap(({mock}) => mock.calls)).toEqual([]);
  }

  const pollTogether = (milliseconds: number) => tickTogether('provider_requests', milliseconds);

  /** Counts what either server sends to a user from now on. */
  function watchEvents() {
    const spies = contexts().map(({sockets}) => vi.spyOn(sockets, 'send'));
    onTestFinished(() => spies.forEach(spy => spy.mockRestore()));
    return ({id}: TestUser, event: string) =>
      spies.flatMap(({mock}) => mock.calls).filter(([to, name]) => to === id && name === event);
  }

  async function messagesOf(user: TestUser, peer: TestUser): Promise<Message[]> {
    const {id} = await user.ok('POST', '/conversations', {userId: peer.id});
    return (await user.ok('GET', `/conversations/${id}/messages?after=0&limit=200`)).items;
  }

  it('is covered here for every feature that has any', () => {
    expect(features.filter(({runDue}) => runDue).map(({name}) => name)).toEqual([
      'auth',
      'funding',
      'media',
      'chat',
      'calls',
      'invoices',
    ]);
  });

  it('credits each top-up once', async () => {
    const user = await kenyan();
    const topUps = await several(20, () => topUp(user, 100, '0002'));
    await pollTogether(2 * SECOND);
    await pollTogether(MINUTE);
    expect(await user.balance()).toBe(2_000);
    for (const {body} of topUps) expect(atProvider(body.reference)).toHaveLength(1);
  });

  it('sends each withdrawal once, and gives back each failed one once', async () => {
    const user = await kenyan(50_000);
    provider().faults = {call: () => 'down', callback: () => 0};
    onTestFinished(() => void (provider().faults = {}));
    const paid = await several(3, () => withdraw(user, 1_000));
    const failing = await several(3, () => withdraw(user, 2_000, '0001'));
    await idle();
    provider().faults = {callback: () => 0};
    for (let round = 0; round < 3; round += 1) await pollTogether(MINUTE);

    expect(await wallet(user)).toMatchObject({availableMinor: 47_000, heldMinor: 0});
    for (const {body} of [...paid, ...failing]) expect(atProvider(body.reference)).toHaveLength(1);
    for (const {body} of failing) expect((await latest(user, body)).status).toBe('failed');
  });

  it('puts a stuck payment up for review once', async () => {
    const user = await kenyan(50_000);
    const stuck = await several(3, () => withdraw(user, 1_000, '0006'));
    const alerts = contexts().map(({log}) => vi.spyOn(log, 'warn'));
    await pollTogether(DAY);
    await pollTogether(6 * HOUR);
    for (const {body} of stuck) {
      expect(await reviewsOf(body.reference)).toEqual(['stuck']);
      const about = alerts.flatMap(({mock}) => mock.calls.map(([facts]) => JSON.stringify(facts)));
      expect(about.filter(line => line.includes(body.reference))).toHaveLength(1);
    }
  });

  it('takes its second look at a failure, and reports a contradiction once', async () => {
    const user = await kenyan();
    const {body} = await topUp(user, 10_000, '0001');
    await pollTogether(2 * SECOND);
    await rewrite(body.reference, {result: 'completed', callbacksOwed: 0});
    await pollTogether(10 * MINUTE);
    expect([await reviewsOf(body.reference), await user.balance()]).toEqual([['contradiction'], 0]);
  });

  it('refunds from suspense once what was paid for a void invoice', async () => {
    const {owner, sent} = await openShop(server);
    const invoice = await sent();
    const page = await openPaymentPage(invoice);
    const attempts = await several(3, () => page.submit(randomPhone()));
    await owner.ok('POST', `/invoices/${invoice.id}/void`);
    provider().faults = {callback: () => 0};
    onTestFinished(() => void (provider().faults = {}));
    for (let round = 0; round < 4; round += 1) await pollTogether(MINUTE);

    for (const {reload} of attempts) expect(await reload()).toContain('Your money was refunded');
    const refunds = provider()
      .payments()
      .filter(({type}) => type === 'reversal');
    expect(refunds).toHaveLength(3);
    expect([await balanceOf(account.suspense('NGN').name), await owner.balance()]).toEqual([0, 0]);
  });

  it('writes each payment card once', async () => {
    const [ama, kofi] = [await server.signUp({balance: 10_000}), await server.signUp()];
    // As if the server had died between each payment and its card.
    const wake = vi.spyOn(server.ctx.background, 'wake').mockReturnValue();
    const sent = await several(5, () => ama.send(kofi, 100)).finally(() => wake.mockRestore());
    expect(await messagesOf(kofi, ama)).toEqual([]);
    const events = watchEvents();
    await tickTogether('payment_follow_ups', 0);

    const cards = (await messagesOf(kofi, ama)).map(({refId}) => refId);
    expect(cards.sort()).toEqual(sent.map(({body}) => body.id).sort());
    expect(events(kofi, 'message:new')).toHaveLength(5);
  });

  it('marks each invoice overdue once', async () => {
    const shops = await several(3, () => openShop(server));
    const dueDate = server.clock.now().toISOString().slice(0, 10);
    const invoices = await Promise.all(shops.map(({sent}) => sent({dueDate})));
    const events = watchEvents();
    await tickTogether('businesses', 2 * DAY);
    for (const [index, {owner, reread}] of shops.entries()) {
      expect(events(owner, 'invoice:update')).toHaveLength(1);
      expect((await reread(invoices[index]!)).status).toBe('overdue');
    }
  });

  it.each([
    ['an unanswered call', false, 'missed'],
    ['a call that has gone silent', true, 'ended'],
  ])('ends %s once', async (_call, answered, state) => {
    const [ama, kofi] = [await server.signUp({pin: false}), await server.signUp({pin: false})];
    const {id: conversationId} = await ama.ok('POST', '/conversations', {userId: kofi.id});
    const call = await ama.ok('POST', '/calls', {conversationId});
    if (answered) await new Client(twin, kofi.tokens).ok('POST', `/calls/${call.id}/answer`);
    const events = watchEvents();
    await tickTogether('calls', MINUTE);
    expect(events(kofi, 'call:state')).toHaveLength(1);
    expect(await messagesOf(kofi, ama)).toMatchObject([{details: {state}}]);
  });

  it('deletes the images that nothing holds, and no other', async () => {
    const user = await server.signUp({pin: false});
    const [kept] = await several(4, () => uploadTestImage(user));
    await user.ok('PUT', '/me/photo', {mediaId: kept!.id});
    await tickTogether('media', DAY);
    const files = readdirSync(join(server.dataDir, 'media'), {recursive: true}).map(String);
    expect(files.filter(name => name.endsWith('.jpg'))).toEqual(
      Array(2).fill(expect.stringContaining(kept!.id)),
    );
    expect(await server.ctx.db.selectFrom('media').select('id').execute()).toEqual([
      {id: kept!.id},
    ]);
  });

  it("closes a signed-out device's socket, though the sign-out's event was lost", async () => {
    const user = await server.signUp({pin: false});
    const otherDevice = await user.signInAgain();
    const [ended, kept] = [
      await new Client(twin, user.tokens).connect(),
      await new Client(twin, otherDevice.tokens).connect(),
    ];
    vi.spyOn(server.ctx.sockets, 'disconnectSession').mockReturnValueOnce();
    await user.ok('POST', '/auth/sign-out');
    await pollTogether(30 * SECOND);
    await expect.poll(() => ended.connected).toBe(false);
    expect(twin.app.ctx.sockets.sessionIds()).toHaveLength(1);
    expect(kept.connected).toBe(true);
  });

  it('clears the counters that have run out, and no other', async () => {
    await spendRateLimit(server.ctx, {name: 'short', max: 1, windowMs: MINUTE}, 'Ama');
    await spendRateLimit(server.ctx, {name: 'long', max: 1, windowMs: 7 * DAY}, 'Ama');
    await tickTogether('rate_limits', 2 * DAY);
    expect(await server.ctx.db.selectFrom('rateLimits').select('bucket').execute()).toEqual([
      {bucket: expect.stringMatching(/^long:/)},
    ]);
  });
});

describe.runIf(onPostgres)('a sign-in code from one of two live servers', () => {
  const server = useTestServer({sandbox: false, env: {...secrets, ...senders}});
  const twin = useTwin(server);

  async function tryOnBoth(wait: number) {
    const identifier = randomPhone();
    await server.anonymous.ok('POST', '/auth/start', {identifier});
    const code = centre.messages.at(-1)!.text.slice(0, 6);
    server.clock.advance(wait);
    const replies = await Promise.all(
      [server, twin, server, twin].map(each =>
        new Client(each).post('/auth/verify', {identifier, code}),
      ),
    );
    return replies.map(({body}) => body.code ?? 'signed in').sort();
  }

  it('is good once between them', async () => {
    expect(await tryOnBoth(0)).toEqual(['signed in', ...Array(3).fill('wrong_code')]);
  });

  it('expires on both', async () => {
    expect(await tryOnBoth(5 * MINUTE)).toEqual(Array(4).fill('wrong_code'));
  });
});
