import type {Payment, PaymentOrder} from '../../ledger';
import {perContext, type Context} from '../../platform/context';
import type {Db, Tx} from '../../platform/database';
import {openPayment} from './requests';

/** Each runs inside the settling transaction, before any account is locked. */
interface HostedPaymentHooks {
  /** The money is here. `refund` parks it in suspense and sends it back to the payer. */
  arrived(tx: Tx, payment: Payment): Promise<'credit' | 'refund'>;
  /** `arrived` can still follow, if the operator finds that it was paid after all. */
  failed?(tx: Tx, payment: Payment): Promise<void>;
}

const registered = perContext<{hooks?: HostedPaymentHooks}>(() => ({}));

export function onHostedPayment(ctx: Context, hooks: HostedPaymentHooks): void {
  registered(ctx).hooks = hooks;
}

export function hostedHooksOf(ctx: Context): HostedPaymentHooks {
  const {hooks} = registered(ctx);
  if (!hooks) throw new Error('Nothing is registered to receive hosted payments');
  return hooks;
}

interface HostedPayment extends Pick<
  PaymentOrder,
  'amountMinor' | 'currency' | 'idempotencyKey' | 'recipientName' | 'note'
> {
  ownerId: string;
  /** What is being paid for. */
  relatedId: string;
  phone: string;
  payerName?: string;
}

/** Asks somebody outside Amps to pay a user by mobile money. */
export function collectHostedPayment(
  ctx: Context,
  tx: Tx,
  request: HostedPayment,
): Promise<Payment> {
  const {ownerId, phone, payerName, ...fields} = request;
  const order: PaymentOrder = {
    ...fields,
    action: 'hosted_payment',
    senderId: ownerId,
    target: `${request.relatedId}:${phone}`,
    outsideName: payerName || undefined,
  };
  return openPayment(ctx, tx, order, {kind: 'mobile_money', phone});
}

export interface Collection {
  payment: Payment;
  state: 'pending' | 'failed' | 'completed' | 'refunding' | 'refunded';
}

export async function readCollection(db: Db, paymentId: string): Promise<Collection | undefined> {
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('action', '=', 'hosted_payment')
    .where('reference', 'is not', null)
    .executeTakeFirst();
  if (!payment) return undefined;
  if (payment.status !== 'reversed') return {payment, state: payment.status};

  const refunds = await db
    .selectFrom('providerRequests')
    .select('state')
    .where('paymentId', '=', paymentId)
    .where('kind', '=', 'refund')
    .execute();
  // With no refund, it was reversed because the provider never had the money.
  if (refunds.length === 0) return {payment, state: 'failed'};
  return {
    payment,
    state: refunds.some(({state}) => state === 'completed') ? 'refunded' : 'refunding',
  };
}
