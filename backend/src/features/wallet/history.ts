import {
  countryOf,
  foldText,
  idSchema,
  instantSchema,
  paymentActionSchema,
  referenceFromText,
  type HistoryFilter,
  type Page,
  type PageQuery,
  type Transaction,
} from '@amps/core';
import {sql, type SelectQueryBuilder} from 'kysely';
import {z} from 'zod';
import {transactionSeenBy, TYPE_OF_ACTION, type Payment} from '../../ledger';
import {endOfDay, startOfDay} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import type {Db, Tables} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {invalidFields} from '../../platform/problem';
import {readUser} from '../people';

type PaymentsQuery = SelectQueryBuilder<Tables, 'payments', Payment>;

export interface Period {
  start?: Date;
  end?: Date;
}

// The year 0000 is a valid instant in ISO 8601, but not in SQL.
const positionSchema = z.tuple([instantSchema, idSchema]);

const SHORTEST_REFERENCE_PART = 4;

export function periodOf({from, to}: HistoryFilter, timeZone: string): Period {
  if (from && to && from > to)
    throw invalidFields([{field: 'from', message: 'is after the last day'}]);
  return {
    start: from ? startOfDay(from, timeZone) : undefined,
    end: to ? endOfDay(to, timeZone) : undefined,
  };
}

function oneSide(
  db: Db,
  userId: string,
  side: 'in' | 'out',
  {type, currency, q}: HistoryFilter,
): PaymentsQuery {
  let query = db
    .selectFrom('payments')
    .selectAll()
    .where(side === 'out' ? 'senderId' : 'recipientId', '=', userId);
  if (currency) query = query.where('currency', '=', currency);
  if (type) {
    const actions = paymentActionSchema.options.filter(
      action => (TYPE_OF_ACTION[action] ?? `transfer_${side}`) === type,
    );
    query = query.where(
      actions.length > 0 ? sql<boolean>`action in (${sql.join(actions)})` : sql.lit(false),
    );
  }
  if (q) {
    const otherName = sql.ref(side === 'out' ? 'recipient_search' : 'sender_search');
    const part = (referenceFromText(q) ?? q.toUpperCase()).replace(/[\s-]/g, '');
    const byReference =
      part.length >= SHORTEST_REFERENCE_PART
        ? sql`strpos(replace(reference, '-', ''), ${part}) > 0`
        : sql`false`;
    query = query.where(sql<boolean>`(strpos(${otherName}, ${foldText(q)}) > 0 or ${byReference})`);
  }
  return query;
}

/** Newest first. Sent and received are each read from an index of their own, then merged. */
export async function readHistory(
  ctx: Context,
  userId: string,
  query: HistoryFilter & PageQuery,
): Promise<Page<Transaction>> {
  const position = readCursor(query.cursor, positionSchema);
  const {start, end}: Period =
    query.from || query.to
      ? periodOf(query, countryOf((await readUser(ctx.db, userId)).country).timeZone)
      : {};

  const newest = (side: 'in' | 'out'): PaymentsQuery => {
    let rows = oneSide(ctx.db, userId, side, query);
    if (start) rows = rows.where('createdAt', '>=', start);
    if (end) rows = rows.where('createdAt', '<', end);
    if (position)
      rows = rows.where(sql<boolean>`(created_at, id) < (${position[0]}, ${position[1]})`);
    return rows
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(query.limit + 1);
  };
  const {rows} = await sql<Payment>`
    ${newest('out')} union all ${newest('in')} order by created_at desc, id desc limit ${query.limit + 1}`.execute(
    ctx.db,
  );
  return pageOf(
    rows,
    query.limit,
    row => [row.createdAt, row.id],
    row => transactionSeenBy(ctx, row, userId),
  );
}

/** A payment that this user was a party to. */
export function findOwnPayment(
  db: Db,
  userId: string,
  by: 'id' | 'reference',
  value: string,
): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where(by, '=', value)
    .where(sql<boolean>`${userId} in (sender_id, recipient_id)`)
    .executeTakeFirst();
}
