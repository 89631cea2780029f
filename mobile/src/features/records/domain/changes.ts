import {recordEntrySchema, type RecordEntry, type RecordFilter} from '@amps/core';
import {localPhotoSchema} from '@features/media';
import type {OutboxItem} from '@services/outbox';
import {z} from 'zod';

const contentSchema = recordEntrySchema.pick({
  kind: true,
  category: true,
  amountMinor: true,
  currency: true,
  date: true,
  note: true,
  receiptId: true,
});
export type RecordContent = z.infer<typeof contentSchema>;

/** What one entry should become. There is at most one for each entry in the outbox. */
export const recordChangeSchema = z.object({
  clientId: z.string(),
  /** Kept when an unsent change is edited again, so that it never conflicts with itself. */
  editId: z.string(),
  /** The stored entry that was edited, or null for a new one. */
  base: recordEntrySchema.pick({id: true, version: true, invoiceId: true}).nullable(),
  content: contentSchema,
  /** A receipt still on this phone. Once it is uploaded, `content.receiptId` is its id. */
  photo: localPhotoSchema.nullable(),
  remove: z.boolean(),
});
export type RecordChange = z.infer<typeof recordChangeSchema>;
export type QueuedChange = OutboxItem<RecordChange>;

/** An entry as the user should see it: with her unsent change, if there is one. */
export interface RecordRow extends Pick<RecordChange, 'clientId' | 'base' | 'content'> {
  queued: QueuedChange | null;
}

export function storedRow(entry: RecordEntry): RecordRow {
  const {id, version, invoiceId, clientId} = entry;
  return {
    clientId,
    base: {id, version, invoiceId},
    content: contentSchema.parse(entry),
    queued: null,
  };
}

export function queuedRow(queued: QueuedChange): RecordRow {
  const {clientId, base, content} = queued.payload;
  return {clientId, base, content, queued};
}

export function sameContent(a: RecordContent, b: RecordContent): boolean {
  return contentSchema.keyof().options.every(field => a[field] === b[field]);
}

export function matchesFilter(content: RecordContent, filter: RecordFilter): boolean {
  const {kind, category, from, to} = filter;
  return (
    (!kind || content.kind === kind) &&
    (!category || content.category.toLowerCase() === category.toLowerCase()) &&
    (!from || content.date >= from) &&
    (!to || content.date <= to)
  );
}

export function needsAttention({queued}: RecordRow): boolean {
  return queued !== null && queued.state !== 'pending';
}

/** Newest date first, under the changes that need a decision, which no filter hides. */
export function visibleRows(
  entries: readonly RecordEntry[],
  queue: readonly QueuedChange[],
  filter: RecordFilter,
): RecordRow[] {
  const changed = new Set(queue.map(item => item.payload.clientId));
  const unsent = queue.map(queuedRow).reverse();
  const waiting = unsent.filter(
    row =>
      !needsAttention(row) && !row.queued?.payload.remove && matchesFilter(row.content, filter),
  );
  const stored = entries.filter(entry => !changed.has(entry.clientId)).map(storedRow);
  const byDate = [...waiting, ...stored].sort((a, b) =>
    b.content.date.localeCompare(a.content.date),
  );
  return [...unsent.filter(needsAttention), ...byDate];
}
