import type {UserRow} from '../platform/database';
import {Problem} from '../platform/problem';
import type {Books, Movement} from './books';
import {allowanceOf, amountLimitOf, type HourlyUse, type Limits} from './limits';
import {ACTIONS, type PaymentOrder} from './orders';

export type Payer = Pick<UserRow, 'id' | 'displayName' | 'frozenAt' | 'holdUntil' | 'deletedAt'>;
export type Payee = Pick<UserRow, 'id' | 'displayName'>;

/** Everything that an order is judged by, as read under the locks. */
export interface Situation {
  now: Date;
  limits: Limits;
  books: Books;
  payer: Payer;
  /** Absent if there is no such user, or her account is closed. */
  payee: Payee | undefined;
  use: HourlyUse;
}

function refuseSender({payer, now}: Situation, isOutgoing: boolean): Problem | undefined {
  if (payer.deletedAt) return new Problem('account_closed');
  if (!isOutgoing) return undefined;
  if (payer.frozenAt) return new Problem('frozen');
  if (payer.holdUntil && payer.holdUntil > now) {
    return new Problem('security_hold', {retryAt: payer.holdUntil.toISOString()});
  }
  return undefined;
}

function refuseByLimits(order: PaymentOrder, {limits, use, now}: Situation): Problem | undefined {
  const {counter} = ACTIONS[order.action];
  if (!counter) return undefined;
  const limitMinor = amountLimitOf(limits, order.currency);
  if (order.amountMinor > limitMinor)
    return new Problem('amount_limit', {limitMinor, currency: order.currency});
  const {nextAt} = allowanceOf(limits, use, counter, now);
  return nextAt ? new Problem('hourly_limit', {retryAt: nextAt}) : undefined;
}

export function refuseMovement(books: Books, movement: Movement): Problem | undefined {
  const {from, to, amountMinor} = movement;
  if (!books.canAfford(movement)) {
    return new Problem('insufficient_balance', {
      availableMinor: books.balanceOf(from),
      currency: from.currency,
    });
  }
  return Number.isSafeInteger(books.balanceOf(to) + amountMinor)
    ? undefined
    : new Problem('balance_limit');
}

export function refusalOf(
  order: PaymentOrder,
  movement: Movement | undefined,
  situation: Situation,
): Problem | undefined {
  const {flow, byOperator} = ACTIONS[order.action];
  if (flow === 'across' && order.recipientId === order.senderId)
    return new Problem('self_transfer');
  if (flow === 'across' && !situation.payee) return new Problem('recipient_not_found');
  return (
    (byOperator ? undefined : refuseSender(situation, flow !== 'in')) ??
    refuseByLimits(order, situation) ??
    (movement && refuseMovement(situation.books, movement))
  );
}
