import {
  dateSchema,
  idSchema,
  mediaUrlOf,
  type Business,
  type Page,
  type RecordEntry,
  type RecordQuery,
} from '@amps/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import type {RecordRow} from './tables';

const positionSchema = z.tuple([dateSchema, idSchema]);

export function toRecord(
  {editId, categoryKey, createdAt, ...row}: RecordRow,
  {currency}: Business,
): RecordEntry {
  return {
    ...row,
    currency,
    receiptUrl: row.receiptId && mediaUrlOf(row.receiptId),
    createdAt: createdAt.toISOString(),
  };
}

export function findRecord(
  db: Db,
  business: Business,
  by: {id: string} | {clientId: string},
): Promise<RecordRow | undefined> {
  return db
    .selectFrom('records')
    .selectAll()
    .where(where => where.and({...by, businessId: business.id}))
    .executeTakeFirst();
}

export async function listRecordRows(
  db: Db,
  business: Business,
  {kind, category, from, to, cursor, limit}: RecordQuery,
): Promise<Page<RecordRow>> {
  const last = readCursor(cursor, positionSchema);
  let query = db.selectFrom('records').selectAll().where('businessId', '=', business.id);
  if (kind) query = query.where('kind', '=', kind);
  if (category) query = query.where('categoryKey', '=', category.toLowerCase());
  if (from) query = query.where('date', '>=', from);
  if (to) query = query.where('date', '<=', to);
  if (last) query = query.where(sql<boolean>`(date, id) < (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(
    rows,
    limit,
    row => [row.date, row.id],
    row => row,
  );
}

export async function listRecords(
  db: Db,
  business: Business,
  query: RecordQuery,
): Promise<Page<RecordEntry>> {
  const {items, nextCursor} = await listRecordRows(db, business, query);
  return {items: items.map(row => toRecord(row, business)), nextCursor};
}
