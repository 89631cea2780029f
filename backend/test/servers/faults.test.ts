import {join} from 'node:path';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {signUp, type TestUser} from '../client';
import {onPostgres} from '../postgres';
import {startCluster} from './cluster';
import {startLoad} from './load';
import {ServerPair, via} from './pair';

describe.runIf(onPostgres)('two processes under load', () => {
  const pair = new ServerPair();
  let cluster: Awaited<ReturnType<typeof startCluster>>;
  let payers: TestUser[];
  let payee: TestUser;

  beforeAll(async () => {
    cluster = await startCluster();
    await pair.start({DATABASE_URL: cluster.urlOf('postgres'), AMPS_HOURLY_LIMIT: '1000000'});
    payers = await Promise.all([1, 2, 3].map(() => pair.fundedUser()));
    for (const payer of payers) await payer.enrolDeviceKey();
    payee = await signUp(pair.first);
  });
  afterAll(() => pair.close().finally(() => cluster.remove()));

  it('lose nothing when PostgreSQL crashes, and resume by themselves', async () => {
    const listen = () =>
      Promise.all([pair.first, pair.second].map(server => via(server, payee).connect()));
    const oldSockets = await listen();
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
    const refusals = load.failures.map(reply =>
      reply === 'no reply'
        ? reply
        : `${reply.status} ${reply.body.code} ${reply.headers.get('retry-after')}`,
    );
    expect([...new Set(refusals)]).toEqual(['503 busy 1']);

    await expect.poll(() => oldSockets.map(({connected}) => connected)).toEqual([false, false]);
    const sockets = await listen();
    for (const server of [pair.first, pair.second]) {
      const {id} = (await via(server, payers[0]!).send(payee, 100)).body;
      for (const socket of sockets) {
        await expect
          .poll(() => socket.received('wallet:update').map(({transaction}) => transaction.id))
          .toContain(id);
      }
    }
  });

  it('lose nothing when one is killed, and repeat no transfer', async () => {
    const load = await startLoad(pair, payers, payee);
    await load.progress();
    await pair.second.stop('SIGKILL');
    await load.progress();
    await load.stopAndCheck();
    expect([...new Set(load.failures)]).toEqual(['no reply']);
    expect(await pair.operate(['audit'])).toMatchObject({code: 0});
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
