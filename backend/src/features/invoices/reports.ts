import type {Business, Dashboard, InvoiceStatus, Tally} from '@amps/core';
import {sql, type Expression, type SqlBool} from 'kysely';
import moment from 'moment-timezone';
import type {Context} from '../../platform/context';
import {businessToday} from '../business';
import {recordTotals} from '../records';

export async function dashboardOf(ctx: Context, business: Business): Promise<Dashboard> {
  const today = businessToday(ctx, business);
  const month = today.slice(0, 7);
  const [totals, records] = await Promise.all([
    ctx.db
      .selectFrom('invoiceTotals')
      .selectAll()
      .where('businessId', '=', business.id)
      .where('paidMonth', 'in', ['', month])
      .execute(),
    recordTotals(ctx, business, {
      from: `${month}-01`,
      to: moment.utc(today).endOf('month').format('YYYY-MM-DD'),
    }),
  ]);
  const tally = (...statuses: InvoiceStatus[]): Tally =>
    totals
      .filter(row => statuses.includes(row.status))
      .reduce(
        (sum, row) => ({count: sum.count + row.count, totalMinor: sum.totalMinor + row.totalMinor}),
        {count: 0, totalMinor: 0},
      );
  return {
    currency: business.currency,
    today,
    outstanding: tally('sent', 'overdue'),
    overdue: tally('overdue'),
    paidThisMonth: tally('paid'),
    incomeThisMonthMinor: records.incomeMinor,
    expensesThisMonthMinor: records.expenseMinor,
  };
}

export interface CustomerTally extends Tally {
  customerId: string;
  name: string;
}

function tallyByCustomer(
  ctx: Context,
  business: Business,
  counted: Expression<SqlBool>,
  limit: number,
): Promise<CustomerTally[]> {
  return ctx.db
    .selectFrom('invoices')
    .innerJoin('customers', 'customers.id', 'invoices.customerId')
    .select([
      'customerId',
      'name',
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(total_minor)::bigint`.as('totalMinor'),
    ])
    .where('invoices.businessId', '=', business.id)
    .where(counted)
    .groupBy(['customerId', 'name'])
    .orderBy('totalMinor', 'desc')
    .orderBy('name')
    .limit(limit)
    .execute();
}

/** Who owes what on sent invoices, largest first. */
export function debtors(
  ctx: Context,
  business: Business,
  {limit, customerIds}: {limit: number; customerIds?: string[]},
): Promise<CustomerTally[]> {
  const chosen = customerIds ? sql`customer_id = any(${customerIds}::uuid[])` : sql`true`;
  return tallyByCustomer(ctx, business, sql`status in ('sent', 'overdue') and ${chosen}`, limit);
}

/** Who paid the most between two days, inclusive. */
export function topCustomers(
  ctx: Context,
  business: Business,
  {from = '-infinity', to = 'infinity', limit}: {from?: string; to?: string; limit: number},
): Promise<CustomerTally[]> {
  return tallyByCustomer(
    ctx,
    business,
    sql`status = 'paid' and paid_date between ${from}::date and ${to}::date`,
    limit,
  );
}
