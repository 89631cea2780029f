import type {FundingFailure} from '@amps/core';
import type {Updateable} from 'kysely';
import {account, advancePayment, lockPayment, type Movement, type Payment} from '../../ledger';
import type {Context} from '../../platform/context';
import type {Tables, Tx} from '../../platform/database';
import {rememberDestination} from './destinations';
import {hostedHooksOf} from './hosted';
import {addRequest} from './requests';
import {openReview} from './reviews';
import {secondLookAt} from './schedule';
import type {RequestRow} from './tables';

/** A request and its payment, both locked. */
export interface Settling {
  ctx: Context;
  tx: Tx;
  request: RequestRow;
  payment: Payment;
}

export async function beginSettling(ctx: Context, tx: Tx, request: RequestRow): Promise<Settling> {
  return {ctx, tx, request, payment: (await lockPayment(tx, request.paymentId)) as Payment};
}

export async function updateRequest(
  tx: Tx,
  id: string,
  changes: Updateable<Tables['providerRequests']>,
): Promise<void> {
  await tx.updateTable('providerRequests').set(changes).where('id', '=', id).execute();
}

function finish({ctx, tx, request}: Settling, state: 'completed' | 'failed'): Promise<void> {
  const now = ctx.clock.now();
  const nextPollAt = state === 'failed' ? secondLookAt(now, now) : null;
  return updateRequest(tx, request.id, {state, finishedAt: now, nextPollAt});
}

type Place = 'available' | 'held' | 'clearing' | 'suspense';

function movement(
  {request, payment}: Settling,
  from: Place,
  to: Place,
  amountMinor = request.amountMinor,
): Movement {
  const {currency, provider} = request;
  const accounts = {
    available: account.available(payment.userId, currency),
    held: account.held(payment.userId, currency),
    clearing: account.clearing(provider, currency),
    suspense: account.suspense(currency),
  };
  // Money is taken from a wallet only to correct it, and by then it may have been spent.
  return {
    from: accounts[from],
    to: accounts[to],
    amountMinor,
    coverShortfall: from === 'available',
  };
}

/** Parks a collection in suspense, and asks the provider to give it back. */
export async function refundCollection(settling: Settling, amountMinor: number): Promise<void> {
  const {ctx, tx, request, payment} = settling;
  const {provider, party, providerRef} = request;
  await advancePayment(ctx, tx, payment, {
    ...(payment.action === 'topup'
      ? {status: 'failed', failureReason: 'refunded'}
      : {status: 'reversed', failureReason: null}),
    providerRef,
    movements: [movement(settling, 'clearing', 'suspense', amountMinor)],
  });
  await addRequest(ctx, tx, payment, {
    kind: 'refund',
    provider,
    amountMinor,
    party,
    refundOf: providerRef,
  });
  await finish(settling, 'completed');
  await updateRequest(tx, request.id, {amountMinor});
}

/** Books a request as carried out, whether it was open or had been booked as failed. */
export async function complete(settling: Settling): Promise<void> {
  const {ctx, tx, request, payment} = settling;
  const done = {
    status: 'completed',
    providerRef: request.providerRef,
    failureReason: null,
  } as const;

  if (request.kind === 'refund') {
    await advancePayment(ctx, tx, payment, {
      movements: [movement(settling, 'suspense', 'clearing')],
    });
  } else if (request.kind === 'payout') {
    const source = payment.status === 'pending' ? 'held' : 'available';
    await advancePayment(ctx, tx, payment, {
      ...done,
      movements: [movement(settling, source, 'clearing')],
    });
  } else if (
    payment.action === 'topup' ||
    (await hostedHooksOf(ctx).arrived(tx, payment)) === 'credit'
  ) {
    const movements = [movement(settling, 'clearing', 'available')];
    await advancePayment(ctx, tx, payment, {...done, recipientId: payment.userId, movements});
  } else {
    return refundCollection(settling, request.amountMinor);
  }

  if (payment.status === 'pending' && ['topup', 'withdrawal'].includes(payment.action)) {
    await rememberDestination(tx, payment.userId, request.party, ctx.clock.now());
  }
  await finish(settling, 'completed');
}

/** Books a request as not carried out, whether it was open or had been booked as completed. */
export async function fail(settling: Settling, failureReason: FundingFailure): Promise<void> {
  const {ctx, tx, request, payment} = settling;
  const failed = {status: 'failed', providerRef: request.providerRef, failureReason} as const;

  if (request.kind === 'refund') {
    if (request.state === 'completed') {
      await advancePayment(ctx, tx, payment, {
        movements: [movement(settling, 'clearing', 'suspense')],
      });
    }
    await openReview(
      ctx,
      tx,
      request,
      'refund_failed',
      `The money is still in suspense: ${failureReason}`,
    );
  } else if (request.kind === 'payout') {
    const source = payment.status === 'pending' ? 'held' : 'clearing';
    await advancePayment(ctx, tx, payment, {
      ...failed,
      movements: [movement(settling, source, 'available')],
    });
  } else if (payment.status === 'completed') {
    const movements = [movement(settling, 'available', 'clearing')];
    await advancePayment(ctx, tx, payment, {...failed, status: 'reversed', movements});
  } else {
    if (payment.action === 'hosted_payment') await hostedHooksOf(ctx).failed?.(tx, payment);
    await advancePayment(ctx, tx, payment, failed);
  }
  await finish(settling, 'failed');
}
