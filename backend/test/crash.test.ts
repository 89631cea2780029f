import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {createApp} from '../src/app';
import {createPostgresDatabase, credit, onPostgres, type TestUser} from '.';
import {signUp} from './client';
import {runAmps, serveAmps} from './process';

// Each test starts the real command, up to three times.
vi.setConfig({testTimeout: 400_000, hookTimeout: 400_000});

const OPENING_BALANCE = 1_000_000;
const CALLERS = 16;
const REPLIES_BEFORE_KILL = 150;

const dataDir = fs.mkdtempSync(join(tmpdir(), 'amps-crash-'));
const env: Record<string, string> = {AMPS_HOURLY_LIMIT: '100000', AMPS_DATABASE_POOL: '4'};
const address = {url: ''};
let postgres: Awaited<ReturnType<typeof createPostgresDatabase>> | undefined;
let users: TestUser[];

const openApp = () => createApp({sandbox: true, dataDir, env, manual: true});
const audit = () => runAmps(['audit', '--sandbox', '--data', dataDir], env);

async function serve() {
  const server = await serveAmps(dataDir, env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  address.url = server.url;
  return server;
}

beforeAll(async () => {
  if (onPostgres) {
    postgres = await createPostgresDatabase();
    env.DATABASE_URL = postgres.url;
  }
  const app = await openApp();
  try {
    address.url = await app.listen(0, '127.0.0.1');
    users = await Promise.all([1, 2, 3].map(() => signUp(address)));
    for (const user of users) {
      await user.enrolDeviceKey();
      await credit(app.ctx, user.id, OPENING_BALANCE, 'NGN');
    }
  } finally {
    await app.close();
  }
});

afterAll(async () => {
  await postgres?.drop();
  fs.rmSync(dataDir, {recursive: true, force: true});
});

function newTransfer(index: number) {
  const [from, to] = [users[index % users.length]!, users[(index + 1) % users.length]!];
  const [amountMinor, idempotencyKey] = [index + 1, randomUUID()];
  const terms = {senderId: from.id, target: to.id, amountMinor, currency: 'NGN', idempotencyKey};
  const proof = from.sign({action: 'transfer', ...terms});
  const send = () => from.send(to, amountMinor, {idempotencyKey, proof});
  return {from, to, amountMinor, idempotencyKey, send, acknowledged: ''};
}

test('after kill -9 under load, no transfer is lost or doubled', async () => {
  const doomed = await serve();
  const transfers: ReturnType<typeof newTransfer>[] = [];
  let replies = 0;
  async function keepPaying() {
    for (;;) {
      const transfer = newTransfer(transfers.length);
      transfers.push(transfer);
      const reply = await transfer.send().catch(() => undefined);
      if (!reply) return;
      expect(reply.status, reply.text).toBe(200);
      transfer.acknowledged = reply.body.reference;
      if (++replies === REPLIES_BEFORE_KILL) void doomed.stop('SIGKILL');
    }
  }
  await Promise.all(Array.from({length: CALLERS}, keepPaying));
  expect(replies).toBeGreaterThanOrEqual(REPLIES_BEFORE_KILL);
  await doomed.stop('SIGKILL');

  const restarted = await serve();
  const expected = new Map(users.map(user => [user, OPENING_BALANCE]));
  for (const {from, to, amountMinor, idempotencyKey, send, acknowledged} of transfers) {
    // A transfer that got no reply may or may not have landed. Sending it again is safe.
    const {body} = await (acknowledged
      ? from.get(`/transactions/by-key/${idempotencyKey}`)
      : send());
    expect(body).toMatchObject({
      status: 'completed',
      ...(acknowledged && {reference: acknowledged}),
    });
    expected.set(from, expected.get(from)! - amountMinor).set(to, expected.get(to)! + amountMinor);
  }
  for (const [user, balance] of expected) expect(await user.balance()).toBe(balance);

  await restarted.stop();
  const verdict = `The ledger is sound: ${users.length + transfers.length} payments`;
  expect(await audit()).toMatchObject({code: 0, stdout: expect.stringContaining(verdict)});
});

test.runIf(!onPostgres)('a second process cannot open the folder', async () => {
  const app = await openApp();
  onTestFinished(() => app.close());
  expect(await audit()).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('in use by another Amps process'),
  });
});

test.runIf(!onPostgres)("a commit syncs the folder's write-ahead log", async () => {
  const app = await openApp();
  onTestFinished(() => app.close());
  const synced: number[] = [];
  const fsync = fs.fsyncSync;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation(file => {
    synced.push(fs.fstatSync(file).ino);
    fsync(file);
  });
  await credit(app.ctx, users[0]!.id, 1, 'NGN').finally(() => spy.mockRestore());
  const logFolder = join(dataDir, 'database', 'pg_wal');
  const logFiles = fs.readdirSync(logFolder).map(name => fs.statSync(join(logFolder, name)).ino);
  expect(synced.filter(file => logFiles.includes(file))).not.toEqual([]);
});

test('the audit command fails on a corrupted ledger, and names the account', async () => {
  const app = await openApp();
  await sql`update accounts set balance_minor = balance_minor + 1 where user_id = ${users[0]!.id}`
    .execute(app.ctx.db)
    .finally(() => app.close());
  const {code, stdout} = await audit();
  expect(code).toBe(1);
  expect(stdout).toContain('NOT sound');
  expect(stdout).toContain(users[0]!.id);
});
