import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {useTestServer} from '../../../test';
import {openShop} from '../../../test/shop';
import {inTransaction, type Db} from '../database';

const ROWS = 30;
const server = useTestServer();

async function updatesOfTotals(db: Db) {
  const {rows} = await sql<{updates: number}>`
    select sum(n_tup_upd)::int as updates from pg_stat_xact_user_tables
    where relname in ('record_totals', 'invoice_totals')`.execute(db);
  return rows[0]!.updates;
}

it('erases long books without updating the totals for each row, and leaves them right', async () => {
  const {db} = server.ctx;
  const {owner, draft, sent} = await openShop(server);
  const record = {kind: 'expense', category: 'rent', amountMinor: 500, date: '2027-01-15'};
  for (let count = 0; count < ROWS; count += 1) {
    await owner.ok('POST', '/records', {clientId: randomUUID(), ...record});
    await Promise.all([draft(), sent()]);
  }
  await owner.ok('POST', `/invoices/${(await sent()).id}/mark-paid`);

  const updates = await inTransaction(db, async tx => {
    const before = await updatesOfTotals(tx);
    await server.ctx.eraseAccount(tx, owner.id);
    return (await updatesOfTotals(tx)) - before;
  });
  expect(updates).toBeGreaterThan(0);
  expect(updates).toBeLessThan(ROWS);
  const {rows} = await sql`
    select status, paid_month, count, total_minor from invoice_totals
    where count <> 0 or total_minor <> 0 order by status`.execute(db);
  expect(rows).toEqual([
    {status: 'paid', paidMonth: '2027-01', count: 1, totalMinor: 3300},
    {status: 'void', paidMonth: '', count: ROWS, totalMinor: ROWS * 3300},
  ]);
});
