import {BUSINESS_TIME_ZONES} from '@amps/core';
import {sql} from 'kysely';
import {dateInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {toBusiness} from '../business';
import {announce} from './changes';

const BUSINESSES_AT_A_TIME = 20;

/** The deadline is the due date itself, read in the zone that the business has now. */
export function markOverdue(ctx: Context, now: Date): Promise<boolean> {
  const todays = Object.fromEntries(BUSINESS_TIME_ZONES.map(zone => [zone, dateInZone(now, zone)]));
  const latestToday = Object.values(todays).reduce((a, b) => (a > b ? a : b));
  return inTransaction(ctx.db, async tx => {
    const rows = await tx
      .selectFrom('businesses')
      .selectAll()
      .where(
        sql<boolean>`exists (
          select from invoices
          where business_id = businesses.id and status = 'sent' and due_date < ${latestToday}
            and due_date < (${JSON.stringify(todays)}::jsonb ->> businesses.time_zone)::date)`,
      )
      .limit(BUSINESSES_AT_A_TIME)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    for (const business of rows.map(toBusiness)) {
      const overdue = await tx
        .updateTable('invoices')
        .set({status: 'overdue'})
        .where('businessId', '=', business.id)
        .where('status', '=', 'sent')
        .where('dueDate', '<', dateInZone(now, business.timeZone))
        .returning(['id', 'status'])
        .execute();
      await announce({ctx, tx, business}, overdue);
    }
    return rows.length === BUSINESSES_AT_A_TIME;
  });
}
