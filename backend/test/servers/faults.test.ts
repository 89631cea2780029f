import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {pino} from 'pino';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import type {Db} from '../../src/platform/database';
import {kyselyOn} from '../../src/platform/database/engine';
import {createPool, postgresEngine} from '../../src/platform/database/postgres';
import {joinChat} from '../chatting';
import {signUp, type Reply, type TestUser} from '../client';
import {onPostgres} from '../postgres';
import {startCluster} from './cluster';
import {startLoad} from './load';
import {countWaitingOnLocks, holdLock, untilWaitingOnLocks} from './locks';
import {ServerPair, via} from './pair';
import {startRelay} from './relay';

const listenOnBoth = (pair: ServerPair, user: TestUser) =>
  Promise.all([pair.first, pair.second].map(server => via(server, user).connect()));

function refusalsOf(failures: (Reply | 'no reply')[]) {
  const kinds = failures.map(reply =>
    reply === 'no reply'
      ? reply
      : `${reply.status} ${reply.body.code}${reply.headers.has('retry-after') ? ', retry' : ''}`,
  );
  return [...new Set(kinds)];
}

/** A payment, a message and a sign-out on each server reach the other's sockets, once each. */
async function expectEventsToCross(pair: ServerPair, payer: TestUser) {
  for (const server of [pair.first, pair.second]) {
    const listener = await signUp(server, {pin: false});
    const sockets = await listenOnBoth(pair, listener);
    const sender = via(server, payer);
    const payment = (await sender.send(listener, 100)).body;
    const conversation = await sender.ok('POST', '/conversations', {userId: listener.id});
    const message = await (await joinChat(sender, conversation.id)).say('Did it arrive?');
    for (const {received} of sockets) {
      await expect
        .poll(() => received('wallet:update'))
        .toMatchObject([{transaction: {id: payment.id}}]);
      await expect
        .poll(() => received('message:new').filter(({kind}) => kind === 'text'))
        .toMatchObject([{id: message.id}]);
    }
    await listener.ok('POST', '/auth/sign-out');
    await expect.poll(() => sockets.map(({connected}) => connected)).toEqual([false, false]);
  }
}

describe.runIf(onPostgres)('two processes under load', () => {
  const pair = new ServerPair();
  let cluster: Awaited<ReturnType<typeof startCluster>>;
  let relay: Awaited<ReturnType<typeof startRelay>>;
  let payers: TestUser[];
  let payee: TestUser;

  beforeAll(async () => {
    cluster = await startCluster();
    await pair.start({DATABASE_URL: cluster.urlOf('postgres'), AMPS_HOURLY_LIMIT: '1000000'});
    payers = await Promise.all([1, 2, 3].map(() => pair.fundedUser()));
    for (const payer of payers) await payer.enrolDeviceKey();
    payee = await signUp(pair.first);
  });
  afterAll(async () => {
    relay?.close();
    await pair.close().finally(() => cluster.remove());
  });

  it('lose nothing when PostgreSQL crashes, and resume by themselves', async () => {
    const oldSockets = await listenOnBoth(pair, payee);
    const load = await startLoad(pair, payers, payee);
    await load.progress();
    await cluster.crash();
    try {
      await expect.poll(() => load.failures.length).toBeGreaterThan(0);
      expect((await payee.get('/health')).status).toBe(503);
    } finally {
      await cluster.start();
    }
    await load.progress();
    await load.stopAndCheck();
    expect(refusalsOf(load.failures)).toEqual(['503 busy, retry']);

    await expect.poll(() => oldSockets.map(({connected}) => connected)).toEqual([false, false]);
    await expectEventsToCross(pair, payers[0]!);
  });

  it('lose nothing when one is killed, and repeat no transfer or message', async () => {
    const load = await startLoad(pair, payers, payee);
    await load.progress();
    await pair.second.stop('SIGKILL');
    await load.progress();
    await load.stopAndCheck();
    expect(refusalsOf(load.failures)).toEqual(['no reply']);
    expect(await pair.operate(['audit'])).toMatchObject({code: 0});
  });

  describe('when PostgreSQL stops answering one of them', () => {
    let db: Db;

    beforeAll(async () => {
      db = kyselyOn(postgresEngine(createPool(cluster.urlOf('postgres'), 2, pino())));
      relay = await startRelay(cluster.socketFile);
      await pair.startSecond({
        DATABASE_URL: `postgres://postgres@127.0.0.1:${relay.port}/postgres`,
        AMPS_DATABASE_TIMEOUT: '4',
      });
    });
    afterAll(() => Promise.all([pair.second.stop('SIGKILL'), db.destroy()]));

    it('it leaves no statement waiting in PostgreSQL for a request that it has refused', async () => {
      await holdLock(db, sql`lock table follows`);
      expect(refusalsOf([await via(pair.second, payee).get('/feed')])).toEqual(['503 busy, retry']);
      expect(await countWaitingOnLocks(db)).toBe(0);
    });

    it('it refuses, lets go of its locks, and resumes on new connections', async () => {
      const [ama, kofi] = [await pair.fundedUser(), await signUp(pair.first, {pin: false})];
      const oldSocket = await via(pair.second, payee).connect();
      const order = {idempotencyKey: randomUUID()};
      // Its transaction is given the payer's lock just after the network has gone.
      const release = await holdLock(db, sql`select from users where id = ${ama.id} for update`);
      const lost = via(pair.second, ama).send(kofi, 100, order);
      await untilWaitingOnLocks(db, 1);
      relay.cutAll();
      await release();
      const load = await startLoad(pair, payers, payee);
      try {
        expect(refusalsOf([await lost])).toEqual(['503 busy, retry']);
        expect((await ama.send(kofi, 100, order)).body.status).toBe('completed');
        await load.progress();
      } finally {
        relay.mend();
      }
      await expect.poll(() => oldSocket.connected).toBe(false);
      await load.stopAndCheck();
      await expect.poll(() => via(pair.second, kofi).balance()).toBe(100);
      await expectEventsToCross(pair, ama);
    });

    it('it notices if only its listener has gone deaf', async () => {
      const oldSocket = await via(pair.second, payee).connect();
      relay.cutListeners();
      await expect.poll(() => oldSocket.connected).toBe(false);
      await expectEventsToCross(pair, payers[0]!);
    });
  });

  it('give a backup that restores to a sound ledger, which serves again', async () => {
    const dump = join(pair.dataDir, 'amps.dump');
    const [live, copy] = [cluster.urlOf('postgres'), cluster.urlOf('restored')];
    const earlier = await payee.balance();
    const load = await startLoad(pair, payers, payee);
    await load.progress();
    await cluster.client('pg_dump', '--format=custom', `--file=${dump}`, `--dbname=${live}`);
    await load.stopAndCheck();
    expect(await pair.first.stop()).toMatchObject({code: 0});

    await cluster.client('createdb', `--maintenance-db=${live}`, 'restored');
    await cluster.client(
      'pg_restore',
      '--no-owner',
      '--single-transaction',
      `--dbname=${copy}`,
      dump,
    );
    const restored = await pair.serve({DATABASE_URL: copy});
    const balance = await via(restored, payee).balance();
    expect(balance).toBeGreaterThan(earlier);
    expect((await via(restored, payers[0]!).send(payee, 100)).body.status).toBe('completed');
    expect(await via(restored, payee).balance()).toBe(balance + 100);
    expect(await pair.operate(['audit'], {DATABASE_URL: copy})).toMatchObject({
      code: 0,
      stdout: expect.stringContaining('The ledger is sound'),
    });
  });
});
