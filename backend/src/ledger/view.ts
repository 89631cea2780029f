import type {PaymentAction, Transaction, TransactionType} from '@amps/core';
import type {Context} from '../platform/context';
import type {Payment} from './tables';

/** Actions that are not listed are `transfer_in` or `transfer_out`, by direction. */
export const TYPE_OF_ACTION: Partial<Record<PaymentAction, TransactionType>> = {
  topup: 'topup',
  withdrawal: 'withdrawal',
  payout: 'withdrawal',
  invoice_payment: 'invoice_payment',
  hosted_payment: 'invoice_payment',
};

function receiptUrlOf(ctx: Context, payment: Payment): string {
  return `${ctx.config.publicUrl}/r/${payment.receiptSecret}/${payment.reference}`;
}

export function transactionSeenBy(ctx: Context, payment: Payment, viewerId: string): Transaction {
  const direction = payment.senderId === viewerId ? 'out' : 'in';
  return {
    id: payment.id,
    type: TYPE_OF_ACTION[payment.action] ?? `transfer_${direction}`,
    action: payment.action,
    direction,
    amountMinor: payment.amountMinor,
    feeMinor: 0,
    currency: payment.currency,
    counterpartyId: direction === 'out' ? payment.recipientId : payment.senderId,
    senderName: payment.senderName,
    recipientName: payment.recipientName,
    note: payment.note,
    status: payment.status,
    failureReason: payment.failureReason,
    providerRef: payment.providerRef,
    // A key belongs to the user who made it.
    idempotencyKey: payment.userId === viewerId ? payment.idempotencyKey : payment.id,
    reference: payment.reference,
    relatedId: payment.relatedId,
    returnable:
      direction === 'in' && payment.action === 'transfer' && payment.status === 'completed',
    receiptUrl: receiptUrlOf(ctx, payment),
    sandbox: ctx.config.sandbox,
    createdAt: payment.createdAt.toISOString(),
  };
}
