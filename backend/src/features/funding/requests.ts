import {maskedDestination, type Destination} from '@amps/core';
import {randomUUID} from 'node:crypto';
import {postPayment, type Payment, type PaymentOrder} from '../../ledger';
import type {Context} from '../../platform/context';
import {afterCommit, type Tx} from '../../platform/database';
import {randomCode} from '../../platform/random';
import {requireCarrier} from './rails';
import type {RequestRow} from './tables';

export const JOB = 'funding';
const CALLBACK_SECRET_LENGTH = 32;

type NewRequest = Pick<RequestRow, 'kind' | 'provider' | 'amountMinor' | 'party' | 'refundOf'>;

/** Saves a request for the poller to send, once the transaction has committed. */
export async function addRequest(
  ctx: Context,
  tx: Tx,
  payment: Payment,
  request: NewRequest,
): Promise<void> {
  const now = ctx.clock.now();
  await tx
    .insertInto('providerRequests')
    .values({
      ...request,
      id: randomUUID(),
      paymentId: payment.id,
      currency: payment.currency,
      reference: payment.reference,
      party: JSON.stringify(request.party),
      callbackSecret: randomCode(CALLBACK_SECRET_LENGTH),
      nextPollAt: now,
      createdAt: now,
    })
    .execute();
  afterCommit(tx, () => ctx.background.wake(JOB));
}

/** Opens a pending payment with an outside account. Outgoing money is held from this moment. */
export async function openPayment(
  ctx: Context,
  tx: Tx,
  order: PaymentOrder,
  party: Destination,
): Promise<Payment> {
  const provider = requireCarrier(ctx, order, party).name;
  const outsideName = order.outsideName ?? maskedDestination(party);
  const {payment, isNew} = await postPayment(ctx, tx, {...order, outsideName});
  if (isNew) {
    const kind = payment.senderId ? 'payout' : 'collection';
    await addRequest(ctx, tx, payment, {
      kind,
      provider,
      amountMinor: payment.amountMinor,
      party,
      refundOf: null,
    });
  }
  return payment;
}

export function lockRequest(tx: Tx, id: string): Promise<RequestRow> {
  return tx
    .selectFrom('providerRequests')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/** Brings the next poll forward. This is all that a callback can do. */
export async function promptPoll(
  ctx: Context,
  by: 'id' | 'callbackSecret',
  value: string,
): Promise<void> {
  const {numUpdatedRows} = await ctx.db
    .updateTable('providerRequests')
    .set({nextPollAt: ctx.clock.now()})
    .where(by, '=', value)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) ctx.background.wake(JOB);
}
