import type {Context} from '../../platform/context';
import type {Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';

/** A payment in review can still put money in the wallet, and a refund is still on its way. */
async function hasUndecidedPayment(tx: Tx, userId: string): Promise<boolean> {
  const found = await tx
    .selectFrom('payments')
    .innerJoin('providerRequests', 'paymentId', 'payments.id')
    .leftJoin('providerReviews', join =>
      join.onRef('requestId', '=', 'providerRequests.id').on('closedAt', 'is', null),
    )
    .select('payments.id')
    .where('userId', '=', userId)
    .where('action', 'in', ['topup', 'withdrawal', 'payout'])
    .where(eb => eb.or([eb('state', '=', 'open'), eb('cause', 'is not', null)]))
    .limit(1)
    .executeTakeFirst();
  return found !== undefined;
}

export async function eraseFunding(_ctx: Context, tx: Tx, userId: string): Promise<void> {
  if (await hasUndecidedPayment(tx, userId)) throw new Problem('payment_pending');
  await tx.deleteFrom('savedDestinations').where('userId', '=', userId).execute();
}
