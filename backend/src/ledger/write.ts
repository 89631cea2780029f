import {columnsOf, prepare, type Tx} from '../platform/database';
import type {Books} from './books';
import type {ClosedKey, KeyRecord, Payment} from './tables';

type PaymentColumn = keyof Payment | keyof ClosedKey;

const PAYMENT_COLUMNS: PaymentColumn[] = [
  'id',
  'userId',
  'idempotencyKey',
  'action',
  'target',
  'amountMinor',
  'currency',
  'status',
  'refusal',
  'senderId',
  'recipientId',
  'senderName',
  'recipientName',
  'senderSearch',
  'recipientSearch',
  'note',
  'reference',
  'receiptSecret',
  'relatedId',
];

const writeAll = prepare(`
  with new_payments as (
    insert into payments (
      id, user_id, idempotency_key, action, target, amount_minor, currency, status, refusal,
      sender_id, recipient_id, sender_name, recipient_name, sender_search, recipient_search, note,
      reference, receipt_secret, related_id, created_at)
    select *, $1::timestamptz from unnest(
      $2::uuid[], $3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::bigint[], $8::text[], $9::text[], $10::text[],
      $11::uuid[], $12::uuid[], $13::text[], $14::text[], $15::text[], $16::text[], $17::text[],
      $18::text[], $19::text[], $20::uuid[])
    returning id, sender_id, recipient_id
  ), follow_ups as (
    insert into payment_follow_ups (payment_id)
    select id from new_payments where sender_id is not null and recipient_id is not null
  ), new_entries as (
    insert into entries (account_id, position, payment_id, step, amount_minor, balance_after_minor, created_at)
    select *, $1::timestamptz from unnest(
      $21::bigint[], $22::bigint[], $23::uuid[], $24::integer[], $25::bigint[], $26::bigint[])
  )
  update accounts set
    balance_minor = ($28::bigint[])[array_position($27::bigint[], id)],
    entry_count = ($29::bigint[])[array_position($27::bigint[], id)]
  where id = any($27::bigint[])`);

/** The only statement that changes a balance. */
export async function writeBooks(
  tx: Tx,
  now: Date,
  books: Books,
  records: KeyRecord[],
): Promise<void> {
  if (records.length === 0 && books.entries.length === 0) return;
  await writeAll(
    tx,
    now,
    ...columnsOf(records as Record<PaymentColumn, unknown>[], PAYMENT_COLUMNS),
    ...columnsOf(books.entries, [
      'accountId',
      'position',
      'paymentId',
      'step',
      'amountMinor',
      'balanceAfterMinor',
    ]),
    ...columnsOf([...books.changed], ['id', 'balanceMinor', 'entryCount']),
  );
}
