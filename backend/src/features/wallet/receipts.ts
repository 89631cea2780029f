import {
  countryOf,
  missingReceiptHtml,
  publicReceiptHtml,
  referenceFromText,
  type Language,
  type ReceiptCheck,
} from '@amps/core';
import {transactionSeenBy, type Payment} from '../../ledger';
import {formatInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import type {Db} from '../../platform/database';
import {invalidFields} from '../../platform/problem';
import {sha256} from '../../platform/random';
import {readUser} from '../people';
import {findOwnPayment} from './history';

export function readReference(text: string): string {
  const reference = referenceFromText(text);
  if (reference) return reference;
  throw invalidFields([
    {field: 'reference', message: 'must be 12 letters and digits, as in 7K3M-9QXD-2F4A'},
  ]);
}

export function findByReference(db: Db, reference: string): Promise<Payment | undefined> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('reference', '=', reference)
    .executeTakeFirst();
}

/** Someone else's payment and one that never was get the same verdict. */
export async function checkReceipt(
  ctx: Context,
  userId: string,
  typed: string,
): Promise<ReceiptCheck> {
  const payment = await findOwnPayment(ctx.db, userId, 'reference', readReference(typed));
  if (!payment) return {verdict: 'not_yours', transaction: null};
  const transaction = transactionSeenBy(ctx, payment, userId);
  if (transaction.direction === 'out') return {verdict: 'sent_by_you', transaction};
  return {verdict: payment.status === 'completed' ? 'received' : payment.status, transaction};
}

export async function receiptPage(
  ctx: Context,
  link: {secret: string; reference: string},
  language: Language,
): Promise<{status: number; html: string}> {
  const payment = await findByReference(ctx.db, referenceFromText(link.reference) ?? '');
  // Comparing hashes keeps the time taken from telling how much of a guess was right.
  if (!payment || sha256(payment.receiptSecret) !== sha256(link.secret.toUpperCase())) {
    return {status: 404, html: missingReceiptHtml(language)};
  }
  const {timeZone} = countryOf((await readUser(ctx.db, payment.userId)).country);
  const time = formatInZone(payment.createdAt, timeZone, 'YYYY-MM-DD HH:mm [UTC]Z');
  const receipt = {...payment, sandbox: ctx.config.sandbox};
  return {status: 200, html: publicReceiptHtml({receipt, language, time})};
}
