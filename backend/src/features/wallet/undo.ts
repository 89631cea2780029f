import type {ReturnRequest, Transaction} from '@amps/core';
import {
  advancePayment,
  lockPayment,
  postPayment,
  type Payment,
  type PaymentOrder,
  type Terms,
} from '../../ledger';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {withApproval} from '../approval';
import {findOwnPayment} from './history';

/** Sends a transfer back by a new posting. The lock on the original lets only one undoing through. */
export function undoTransfer(ctx: Context, order: PaymentOrder): Promise<Payment> {
  return inTransaction(ctx.db, async tx => {
    const original = await lockPayment(tx, order.target);
    if (original?.action !== 'transfer' || original.recipientId !== order.senderId) {
      throw new Problem('not_returnable', {
        detail: 'Only a transfer between users can go back, from its recipient',
      });
    }
    if (original.status !== 'completed')
      throw new Problem('not_returnable', {detail: 'It has already gone back'});
    const {payment, isNew} = await postPayment(ctx, tx, {
      ...order,
      recipientId: original.userId,
      relatedId: original.id,
    });
    if (isNew) await advancePayment(ctx, tx, original, {status: 'reversed'});
    return payment;
  });
}

export async function returnTransfer(
  ctx: Context,
  caller: Caller,
  id: string,
  {idempotencyKey, proof}: ReturnRequest,
): Promise<Transaction> {
  const original = await findOwnPayment(ctx.db, caller.userId, 'id', id);
  if (!original) throw notFound();
  const {amountMinor, currency} = original;
  const terms: Terms = {
    action: 'return',
    senderId: caller.userId,
    target: id,
    amountMinor,
    currency,
    idempotencyKey,
  };
  return withApproval(ctx, caller, terms, proof, approved => undoTransfer(ctx, approved));
}
