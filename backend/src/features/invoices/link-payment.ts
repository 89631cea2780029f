import {invoiceRefusal, railRefusal} from '@amps/core';
import type {Payment} from '../../ledger';
import {after, HOUR, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {collectHostedPayment, onHostedPayment, railOf} from '../funding';
import {findIssued, lockIssued, type Issued} from './bills';
import {announce, requireAllowed, type Books} from './changes';
import {settleInvoice} from './closing';
import type {InvoiceRow} from './queries';
import type {AttemptRow} from './tables';

/** For this long, a phone with a payment waiting is shown that one and not prompted again. */
export const APPROVAL_WAIT = 10 * MINUTE;
const UNPAID_TRIES_PER_PHONE = 5;
const TRIES_PER_INVOICE = 20;
const JOINED_FORMS_KEPT = 20;

type Submission = Pick<AttemptRow, 'formKey' | 'phone' | 'totalMinor'>;

/** The total, rounded up to what the provider can carry, or null if it cannot carry it at all. */
export function chargeFor(ctx: Context, totalMinor: number, currency: string): number | null {
  const rail = railOf(ctx, currency);
  if (!rail.enabled) return null;
  const charge = totalMinor + ((rail.stepMinor - (totalMinor % rail.stepMinor)) % rail.stepMinor);
  return railRefusal(rail, charge) ? null : charge;
}

/** Each try rings someone's phone, so a link must not be a way to pester a number. */
async function limitTries(
  {ctx, tx, business}: Books,
  attempts: AttemptRow[],
  phone: string,
): Promise<void> {
  const hourAgo = after(ctx.clock.now(), -HOUR);
  const unpaid = await tx
    .selectFrom('invoiceAttempts as attempts')
    .innerJoin('invoices', 'invoices.id', 'attempts.invoiceId')
    .select('attempts.id')
    .where('phone', '=', phone)
    .where('attempts.createdAt', '>', hourAgo)
    .where('businessId', '=', business.id)
    .where('status', '!=', 'paid')
    .execute();
  const recent = attempts.filter(attempt => attempt.createdAt > hourAgo);
  if (unpaid.length >= UNPAID_TRIES_PER_PHONE || recent.length >= TRIES_PER_INVOICE)
    throw new Problem('rate_limited');
}

/** The form is remembered, or sending it again after the wait would charge the phone anew. */
async function joinAttempt(tx: Tx, attempt: AttemptRow, formKey: string): Promise<string> {
  await tx
    .updateTable('invoiceAttempts')
    .set({joinedFormKeys: [...attempt.joinedFormKeys, formKey].slice(-JOINED_FORMS_KEPT)})
    .where('id', '=', attempt.id)
    .execute();
  return attempt.id;
}

/** Returns the attempt's id. The same submission again returns the same attempt. */
export function startAttempt(
  ctx: Context,
  issued: Issued,
  submission: Submission,
): Promise<string> {
  return inTransaction(ctx.db, async tx => {
    const {invoice, ...books} = await lockIssued(ctx, tx, issued);
    const {ownerId, currency} = books.business;
    const {formKey, phone, totalMinor} = submission;
    const now = ctx.clock.now();
    const attempts = await tx
      .selectFrom('invoiceAttempts')
      .selectAll()
      .where('invoiceId', '=', invoice.id)
      .execute();
    const ofPhone = attempts.filter(attempt => attempt.phone === phone);
    const repeated = ofPhone.find(
      attempt => attempt.formKey === formKey || attempt.joinedFormKeys.includes(formKey),
    );
    if (repeated) return repeated.id;
    const waiting = ofPhone.find(
      ({pending, createdAt}) => pending && after(createdAt, APPROVAL_WAIT) > now,
    );
    if (waiting) return joinAttempt(tx, waiting, formKey);

    requireAllowed(invoice, 'pay');
    if (totalMinor !== invoice.totalMinor) throw new Problem('invoice_changed');
    const amountMinor = chargeFor(ctx, totalMinor, currency);
    if (amountMinor === null) throw new Problem('no_provider');
    await limitTries(books, attempts, phone);
    const {id} = await collectHostedPayment(ctx, tx, {
      ownerId,
      relatedId: invoice.id,
      amountMinor,
      currency,
      phone,
      idempotencyKey: newId(),
      recipientName: invoice.seller?.name,
      note: invoice.number ?? undefined,
    });
    await tx
      .insertInto('invoiceAttempts')
      .values({
        ...submission,
        id,
        invoiceId: invoice.id,
        joinedFormKeys: [],
        pending: true,
        createdAt: now,
      })
      .execute();
    await announce(books, [invoice]);
    return id;
  });
}

async function endAttempt(
  ctx: Context,
  tx: Tx,
  payment: Payment,
): Promise<Books & {invoice: InvoiceRow; seenTotal: number}> {
  const issued = await findIssued(tx, {id: payment.relatedId ?? ''});
  if (!issued) throw new Error(`Payment ${payment.id} is for no invoice`);
  const locked = await lockIssued(ctx, tx, issued);
  const attempt = await tx
    .updateTable('invoiceAttempts')
    .set({pending: false})
    .where('id', '=', payment.id)
    .returning('totalMinor')
    .executeTakeFirstOrThrow();
  return {...locked, seenTotal: attempt.totalMinor};
}

/** Both hooks run inside the transaction that settles the payment. */
export function settleLinkPayments(ctx: Context): void {
  onHostedPayment(ctx, {
    async arrived(tx, payment) {
      const {invoice, seenTotal, ...books} = await endAttempt(ctx, tx, payment);
      // The total can differ if the attempt was reported failed, and the invoice then edited.
      if (invoiceRefusal(invoice, 'pay') || seenTotal !== invoice.totalMinor) return 'refund';
      await settleInvoice(books, invoice, {paidVia: 'link', transactionId: payment.id});
      return 'credit';
    },
    async failed(tx, payment) {
      const {invoice, ...books} = await endAttempt(ctx, tx, payment);
      await announce(books, [invoice]);
    },
  });
}
