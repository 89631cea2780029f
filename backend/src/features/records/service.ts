import {
  INVOICE_INCOME_CATEGORY,
  type Business,
  type RecordEdit,
  type RecordEntry,
  type RecordRequest,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Tx} from '../../platform/database';
import {notFound} from '../../platform/problem';
import {newId} from '../../platform/random';
import {fixCurrency, lockBooks, requireFresh} from '../business';
import {setAttachments} from '../media';
import {findRecord, toRecord} from './queries';
import type {RecordRow} from './tables';

const CONTENT = ['kind', 'category', 'amountMinor', 'date', 'note', 'receiptId'] as const;

async function attachReceipt(
  ctx: Context,
  tx: Tx,
  {ownerId}: Business,
  {id, receiptId}: Pick<RecordRow, 'id' | 'receiptId'>,
): Promise<void> {
  const mediaIds = receiptId ? [receiptId] : [];
  await setAttachments(tx, {
    ownerId,
    subject: `record:${id}`,
    mediaIds,
    audience: 'owner',
    now: ctx.clock.now(),
  });
}

export async function createRecord(
  ctx: Context,
  tx: Tx,
  business: Business,
  {currency, ...fields}: RecordRequest & {invoiceId?: string},
): Promise<RecordEntry> {
  const existing = await findRecord(tx, business, {clientId: fields.clientId});
  if (existing) return toRecord(existing, business);
  await fixCurrency(tx, business, currency);
  const row = await tx
    .insertInto('records')
    .values({
      ...fields,
      id: newId(),
      businessId: business.id,
      categoryKey: fields.category.toLowerCase(),
      createdAt: ctx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.receiptId) await attachReceipt(ctx, tx, business, row);
  return toRecord(row, business);
}

export async function editRecord(
  ctx: Context,
  tx: Tx,
  business: Business,
  id: string,
  edit: RecordEdit,
): Promise<RecordEntry> {
  const {currency, version, editId = null, ...fields} = edit;
  const stored = await findRecord(tx, business, {id});
  if (!stored) throw notFound();
  await fixCurrency(tx, business, currency);
  if (CONTENT.every(field => stored[field] === fields[field])) return toRecord(stored, business);
  requireFresh(stored, edit);
  const row = await tx
    .updateTable('records')
    .set({
      ...fields,
      editId,
      categoryKey: fields.category.toLowerCase(),
      version: stored.version + 1,
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.receiptId !== stored.receiptId) await attachReceipt(ctx, tx, business, row);
  return toRecord(row, business);
}

export async function deleteRecord(
  ctx: Context,
  tx: Tx,
  business: Business,
  id: string,
): Promise<void> {
  const {receiptId} = await tx
    .deleteFrom('records')
    .where('businessId', '=', business.id)
    .where('id', '=', id)
    .returning('receiptId')
    .executeTakeFirstOrThrow(notFound);
  if (receiptId) await attachReceipt(ctx, tx, business, {id, receiptId: null});
}

export async function recordInvoiceIncome(
  ctx: Context,
  tx: Tx,
  business: Business,
  income: {invoiceId: string; amountMinor: number; date: string; note: string},
): Promise<void> {
  await createRecord(ctx, tx, business, {
    ...income,
    clientId: newId(),
    kind: 'income',
    category: INVOICE_INCOME_CATEGORY,
    receiptId: null,
  });
}

export async function eraseRecords(_ctx: Context, tx: Tx, userId: string): Promise<void> {
  const business = await lockBooks(tx, userId);
  if (!business) return;
  await tx.deleteFrom('records').where('businessId', '=', business.id).execute();
  await tx.deleteFrom('recordTotals').where('businessId', '=', business.id).execute();
}
