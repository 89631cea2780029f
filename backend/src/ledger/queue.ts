import {BatchQueue} from '../platform/batch-queue';
import {perContext, type Context} from '../platform/context';
import {inBatch} from '../platform/database';
import type {Problem} from '../platform/problem';
import type {Decision} from './decide';
import {paymentOrThrow} from './keys';
import type {LedgerRequest, PaymentOrder, Terms} from './orders';
import {postGroup} from './post';
import type {Payment} from './tables';

const queueOf = perContext(
  ctx =>
    new BatchQueue<LedgerRequest, Decision>(
      requests => inBatch(ctx.db, tx => postGroup(ctx, tx, requests)),
      // One group is decided while the other is written. Row locks keep them apart, as they do two processes.
      {lanes: 2},
    ),
);

/** Posts with the next group. A refusal is stored, then thrown. */
export async function submitPayment(ctx: Context, order: PaymentOrder): Promise<Payment> {
  return paymentOrThrow((await queueOf(ctx).add({kind: 'pay', key: order})).outcome);
}

/** Makes a refusal final for its key, and throws it. If the key is used, its outcome stands. */
export async function refusePayment(
  ctx: Context,
  terms: Terms,
  problem: Problem,
): Promise<Payment> {
  return paymentOrThrow((await queueOf(ctx).add({kind: 'refuse', key: terms, problem})).outcome);
}

/** Closes an unused key and returns null. If the key is used, its outcome stands. */
export async function cancelKey(
  ctx: Context,
  senderId: string,
  idempotencyKey: string,
): Promise<Payment | null> {
  const {outcome, isNew} = await queueOf(ctx).add({
    kind: 'cancel',
    key: {senderId, idempotencyKey},
  });
  return isNew ? null : paymentOrThrow(outcome);
}
