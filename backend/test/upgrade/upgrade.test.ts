import {Migrator, sql} from 'kysely';
import {readFileSync} from 'node:fs';
import {pino} from 'pino';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {kyselyOn} from '../../src/platform/database/engine';
import {openPgliteInMemory} from '../../src/platform/database/pglite';
import {createPool, postgresEngine} from '../../src/platform/database/postgres';
import type {Db} from '../../src/platform/database';
import {migrations} from '../../src/platform/migrations';
import {sha256} from '../../src/platform/random';
import {Client, createPostgresDatabase, onPostgres, PIN, TestServer, TestUser} from '..';
import {emptyPgliteImage} from '../pglite-image';
import {letProviderSettle} from '../shop';
import released from './0.1.0.json';

const releasedMigrations = Object.entries(migrations).slice(0, 10);

async function fillAsReleased(db: Db) {
  const steps = releasedMigrations.map(([name, text]) => [
    name,
    {up: (tx: Db) => sql.raw(text).execute(tx)},
  ]);
  const provider = {getMigrations: async () => Object.fromEntries(steps)};
  const {error} = await new Migrator({db: db.withoutPlugins(), provider}).migrateToLatest();
  expect(error).toBeUndefined();
  const rows = readFileSync(new URL('0.1.0.sql', import.meta.url), 'utf8');
  // The rows include what the triggers wrote.
  await db
    .transaction()
    .execute(tx => sql.raw(`set local session_replication_role = replica; ${rows}`).execute(tx));
}

it('leaves the released migrations as they were', () => {
  expect(sha256(JSON.stringify(releasedMigrations))).toBe(
    '4DKKKagGJ083CA_uAh97-kug6N2KTavDSIMY7nY34OY',
  );
});

describe('a database written by version 0.1.0', () => {
  const server = new TestServer();
  const user = new TestUser(server, {accessToken: 'expired', refreshToken: released.refreshToken});

  beforeAll(async () => {
    if (onPostgres) {
      server.postgres = await createPostgresDatabase();
      const db = kyselyOn(postgresEngine(createPool(server.postgres.url, 2, pino())));
      await fillAsReleased(db).finally(() => db.destroy());
    } else {
      server.memory = await openPgliteInMemory(await emptyPgliteImage());
      await fillAsReleased(kyselyOn(server.memory));
    }
    server.clock.set(released.at);
    await server.start();
  });
  afterAll(() => server.close());

  it('takes every later migration, and passes the audit', async () => {
    const {rows} = await sql<{
      name: string;
    }>`select name from kysely_migration order by name`.execute(server.ctx.db);
    expect(rows.map(({name}) => name)).toEqual(Object.keys(migrations));
    expect(await server.ledgerFaults()).toEqual([]);
  });

  it.each(Object.entries(released.replies))(
    'answers %s as before, to a phone that was signed in',
    async (path, reply) => {
      const expected = JSON.parse(JSON.stringify(reply).replaceAll('ORIGIN', server.url));
      expect(await user.ok('GET', path)).toMatchObject(expected);
    },
  );

  it('keeps its posts, its assistant and its receipts', async () => {
    expect((await user.ok('GET', '/feed')).items).toMatchObject([{text: 'Open today'}]);
    expect((await user.ok('GET', '/assistant/messages')).items).toHaveLength(2);
    const {receiptUrl, reference} = released.replies['/transactions'].items[2]!;
    const receipt = await new Client(server).get(receiptUrl.replace('ORIGIN', ''));
    expect([receipt.status, receipt.text]).toEqual([200, expect.stringContaining(reference)]);
  });

  it('honours its keys, PIN, biometric key and recovery code, and finishes its top-up', async () => {
    user.profile = await user.ok('GET', '/me');
    const friend = {id: released.signedTransfer.recipientId};
    const again = {note: 'zebracorn', idempotencyKey: released.usedKey};
    const first = released.replies['/transactions'].items[3]!;
    expect((await user.send(friend, 10_000, again)).body.reference).toBe(first.reference);

    const elsewhere = await user.signInAgain();
    expect((await elsewhere.send(friend, 300, {proof: {pin: PIN}})).body.status).toBe('completed');
    expect((await user.ok('POST', '/transfers', released.signedTransfer)).status).toBe('completed');
    await letProviderSettle(server);
    expect(await user.balance()).toBe(390_000 - 300 - 700 + 50_000);

    await user.ok('POST', '/me/pin/reset', {recoveryCode: released.recoveryCode, pin: '739104'});
    expect(await server.ledgerFaults()).toEqual([]);
  });
});
