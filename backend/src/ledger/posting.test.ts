import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {account, advancePayment, cancelKey, lockWallet, postPayment, submitPayment} from '.';
import type {Payment, PaymentOrder} from '.';
import {credit, useTestServer, type TestUser} from '../../test';
import {onPostgres} from '../../test/postgres';
import {inTransaction} from '../platform/database';

const server = useTestServer();
const user = (balance?: number) => server.signUp({balance, pin: false});

function transfer(from: TestUser, to: TestUser, amountMinor: number, currency = 'NGN') {
  const parties = {senderId: from.id, recipientId: to.id, target: to.id};
  const terms = {amountMinor, currency, idempotencyKey: randomUUID()};
  return {action: 'transfer', ...parties, ...terms} satisfies PaymentOrder;
}

const grouped = (order: PaymentOrder) => submitPayment(server.ctx, order);
// `inTransaction` runs again after a deadlock, which would hide one from these tests.
const alone = (order: PaymentOrder) => {
  let runs = 0;
  return inTransaction(server.ctx.db, async tx => {
    if (++runs > 1) throw new Error('The transaction deadlocked');
    return (await postPayment(server.ctx, tx, order)).payment;
  });
};

const outcomeOf = (paying: Promise<Payment>) =>
  paying.then(
    ({status}) => status as string,
    (error: Error & {code?: string}) => error.code ?? error.message,
  );

async function tally(paying: Promise<Payment>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(paying.map(outcomeOf))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

// One queue orders its own requests. Separate transactions have only the locks, as servers do.
describe.each([
  ['in groups', grouped],
  ['in separate transactions', alone],
])('payments at the same moment, %s', (_name, pay) => {
  test('50 with one key make one debit', async () => {
    const [payer, payee] = await Promise.all([user(10_000), user()]);
    const order = transfer(payer, payee, 2500);
    const payments = await Promise.all(Array.from({length: 50}, () => pay(order)));
    expect(new Set(payments.map(({id}) => id)).size).toBe(1);
    expect([await payer.balance(), await payee.balance()]).toEqual([7500, 2500]);
  });

  test('20 keys in two currencies make five transfers', async () => {
    const [payer, payee] = await Promise.all([user(10_000), user()]);
    await credit(server.ctx, payer.id, 10_000, 'XOF');
    const paying = Array.from({length: 20}, (_, index) =>
      pay(transfer(payer, payee, 100, index % 2 ? 'NGN' : 'XOF')),
    );
    expect(await tally(paying)).toEqual({completed: 5, hourly_limit: 15});
  });

  test('two that the balance cannot both cover make one transfer', async () => {
    const [payer, payee] = await Promise.all([user(10_000), user()]);
    const paying = [6000, 6000].map(amount => pay(transfer(payer, payee, amount)));
    expect(await tally(paying)).toEqual({completed: 1, insufficient_balance: 1});
    expect(await payer.balance()).toBe(4000);
  });

  test('transfers that cross both ways all complete', async () => {
    const people = await Promise.all(Array.from({length: 6}, () => user(1000)));
    const paying = people.flatMap(from =>
      people.filter(to => to !== from).map(to => pay(transfer(from, to, 100))),
    );
    expect(await tally(paying)).toEqual({completed: 30});
    for (const person of people) expect(await person.balance()).toBe(1000);
  });

  test('a cancel and its payment never both win', async () => {
    const [payer, payee] = await Promise.all([user(10_000), user()]);
    let paid = 0;
    for (let round = 0; round < 5; round++) {
      const order = transfer(payer, payee, 100);
      const [outcome, found] = await Promise.all([
        outcomeOf(pay(order)),
        cancelKey(server.ctx, payer.id, order.idempotencyKey),
      ]);
      expect(outcome).toBe(found ? 'completed' : 'key_cancelled');
      if (found) paid += 100;
    }
    expect(await payee.balance()).toBe(paid);
  });
});

test.runIf(onPostgres).each([
  ['has a balance in that currency', 1],
  ['has none yet', undefined],
])(
  'a recipient who closes her account while the payment waits, and %s, gets nothing',
  async (_name, balance) => {
    const {db} = server.ctx;
    const [payer, payee] = await Promise.all([user(1000), user(balance)]);
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    const {outcome} = await inTransaction(db, async tx => {
      await lockWallet(tx, payee.id);
      const outcome = outcomeOf(grouped(transfer(payer, payee, 100)));
      await expect
        .poll(async () => (await waiting.execute(db)).rows, {timeout: 20_000})
        .toHaveLength(1);
      await tx
        .updateTable('users')
        .set({deletedAt: server.clock.now()})
        .where('id', '=', payee.id)
        .execute();
      return {outcome};
    });
    expect(await outcome).toBe('recipient_not_found');
    expect(await payer.balance()).toBe(1000);
  },
);

test('a request that breaks its group fails alone', async () => {
  const [payer, payee] = await Promise.all([user(1000), user()]);
  const results = await Promise.allSettled([
    grouped(transfer(payer, payee, 100)),
    grouped(transfer(payer, payee, -100)),
    grouped(transfer(payer, payee, 200)),
  ]);
  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await payee.balance()).toBe(300);
});

test("a posting is undone with its caller's transaction, and its key stays free", async () => {
  const [payer, payee] = await Promise.all([user(1000), user()]);
  const order = transfer(payer, payee, 100);
  const failing = inTransaction(server.ctx.db, async tx => {
    await postPayment(server.ctx, tx, order);
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  expect(await payee.balance()).toBe(0);
  await grouped(order);
  expect(await payee.balance()).toBe(100);
});

test('a step from a stale reading of a payment moves nothing', async () => {
  const owner = await user();
  const topUp = await credit(server.ctx, owner.id, 1000, 'NGN');
  const from = account.clearing('test', 'NGN');
  const movements = [{from, to: account.available(owner.id, 'NGN'), amountMinor: 1000}];
  const again = inTransaction(server.ctx.db, tx =>
    advancePayment(server.ctx, tx, {...topUp, lastStep: 0}, {movements}),
  );
  await expect(again).rejects.toThrow('changed since it was read');
  expect(await owner.balance()).toBe(1000);
});

test('a balance never passes the largest exact integer', async () => {
  const [payer, payee] = await Promise.all([user(1000), user()]);
  await credit(server.ctx, payer.id, 1000, 'GHS');
  await inTransaction(server.ctx.db, async tx => {
    const terms = {amountMinor: Number.MAX_SAFE_INTEGER, currency: 'GHS', target: 'rich'};
    const order = {...terms, senderId: payee.id, idempotencyKey: randomUUID()};
    const {payment} = await postPayment(server.ctx, tx, {action: 'topup', ...order});
    const accounts = {
      from: account.clearing('rich', 'GHS'),
      to: account.available(payee.id, 'GHS'),
    };
    const movements = [{...accounts, amountMinor: terms.amountMinor}];
    await advancePayment(server.ctx, tx, payment, {status: 'completed', movements});
  });
  expect(await outcomeOf(grouped(transfer(payer, payee, 1, 'GHS')))).toBe('balance_limit');
});
