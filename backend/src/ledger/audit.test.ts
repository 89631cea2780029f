import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {TestServer, useTestServer} from '../../test';

const TRANSFER = `(select id from payments where action = 'transfer')`;
const PAYEE = `(select account_id from entries where payment_id = ${TRANSFER} and amount_minor > 0)`;

async function postOneTransfer(server: TestServer) {
  const payer = await server.signUp({balance: 10_000});
  const payee = await server.signUp({pin: false});
  await server.signUp({displayName: 'Bystander', pin: false});
  expect((await payer.send(payee, 2500)).status).toBe(200);
}

describe('the database refuses', () => {
  const server = useTestServer();
  beforeAll(() => postOneTransfer(server));

  test.each([
    ['update entries set amount_minor = amount_minor * 2', 'append-only'],
    ['delete from entries', 'append-only'],
    ['truncate entries', 'append-only'],
    ['delete from payments', 'append-only'],
    ['update payments set amount_minor = 1', 'append-only'],
    [`update payments set currency = 'XOF'`, 'append-only'],
    [`update payments set idempotency_key = '${randomUUID()}'`, 'append-only'],
    ['delete from accounts', 'append-only'],
    ['update accounts set balance_minor = -1 where user_id is not null', 'no_overdraft'],
    ['update accounts set balance_minor = 9007199254740992', 'safe_integer'],
    [`insert into entries values (${PAYEE}, 2, ${TRANSFER}, 1, 5, 2505, now())`, 'sum to zero'],
    [
      `insert into payments (id, user_id, idempotency_key, status, created_at)
       select gen_random_uuid(), user_id, idempotency_key, 'refused', now() from payments`,
      'duplicate key',
    ],
  ])('%s', async (statement, reason) => {
    await expect(sql.raw(statement).execute(server.ctx.db)).rejects.toThrow(reason);
  });
});

describe('the audit', () => {
  const server = new TestServer();
  const run = (statements: string) => sql.raw(statements).execute(server.ctx.db);
  const TABLES = ['accounts', 'payments', 'entries'];
  const forEachTable = (statement: string) =>
    TABLES.map(table => statement.replaceAll('$table', table)).join(';');
  const unguarded = (statements: string) =>
    run(`${forEachTable('alter table $table disable trigger user')}; ${statements};
         ${forEachTable('alter table $table enable trigger user')}`);
  const brokenRules = async () => (await server.ledgerFaults()).map(({rule}) => rule);

  beforeAll(async () => {
    await postOneTransfer(await server.start());
    await server.tick();
    await run(forEachTable('create table sound_$table as table $table'));
  });
  afterAll(() => server.close());

  const restore = () =>
    unguarded(
      forEachTable(
        'delete from $table; insert into $table overriding system value table sound_$table',
      ),
    );

  test.each([
    [
      'a posting does not sum to zero',
      `update entries set amount_minor = 2501 where account_id = ${PAYEE}`,
    ],
    [
      "a currency's accounts do not sum to zero",
      `update accounts set balance_minor = 9000 where id = ${PAYEE}`,
    ],
    [
      'a balance differs from its entries',
      `update accounts set balance_minor = 5000 where user_id is not null and entry_count > 0`,
    ],
    ['a balance differs from its entries', `delete from entries where payment_id = ${TRANSFER}`],
    [
      'a running balance is wrong, or an entry is missing',
      `update entries set balance_after_minor = 1 where account_id = ${PAYEE}`,
    ],
    [
      'a running balance is wrong, or an entry is missing',
      `update entries set position = 2 where account_id = ${PAYEE}`,
    ],
    [
      "a user's balance has been below zero",
      `update entries set balance_after_minor = -1 where account_id = ${PAYEE}`,
    ],
    [
      'an entry has no account or accepted payment in its currency',
      `delete from payments where id = ${TRANSFER}`,
    ],
    [
      'an entry has no account or accepted payment in its currency',
      `update payments set currency = 'XOF' where id = ${TRANSFER}`,
    ],
    [
      "a payment's entries differ from its receipt",
      `update payments set amount_minor = 25000 where id = ${TRANSFER}`,
    ],
    [
      "a payment's entries differ from its receipt",
      `update payments set recipient_id = (select id from users where display_name = 'Bystander')
       where id = ${TRANSFER}`,
    ],
    [
      "a payment's entries differ from its receipt",
      `update payments set status = 'failed' where action = 'topup'`,
    ],
    [
      'a reversed transfer and its return do not match',
      `update payments set status = 'reversed' where id = ${TRANSFER}`,
    ],
  ])('finds that %s (%#)', async (rule, corruption) => {
    await restore();
    expect(await brokenRules()).toEqual([]);
    await unguarded(corruption);
    expect(await brokenRules()).toContain(rule);
  });

  test.each([
    'alter table entries disable trigger entries_append_only',
    'alter table entries disable trigger entries_balance',
    'alter table payments disable trigger payments_kept',
    'alter table payments disable trigger payments_terms_fixed',
    'alter table accounts disable trigger accounts_kept',
  ])('notices: %s', async statement => {
    await restore();
    await run(statement);
    expect(await brokenRules()).toEqual(["one of the database's guards is off"]);
  });
});
