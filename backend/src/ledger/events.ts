import {perContext, type Context} from '../platform/context';
import {account} from './accounts';
import type {Books} from './books';
import type {Payment} from './tables';
import {transactionSeenBy} from './view';

export interface PaymentChange {
  payment: Payment;
  /** Each party's available balance just after the change, where it was read under lock. */
  parties: {userId: string; availableMinor: number | undefined}[];
}

export function changeOf(payment: Payment, books: Books): PaymentChange {
  const parties = [payment.senderId, payment.recipientId]
    .filter(userId => userId !== null)
    .map(userId => ({
      userId,
      availableMinor: books.knownBalanceOf(account.available(userId, payment.currency)),
    }));
  return {payment, parties};
}

function isBetweenUsers({senderId, recipientId}: Partial<Payment>): boolean {
  return Boolean(senderId && recipientId);
}

const followUpListeners = perContext<(() => void)[]>(() => []);

/** Tells the reader of `payment_follow_ups` that rows were just committed. */
export function onFollowUps(ctx: Context, listener: () => void): void {
  followUpListeners(ctx).push(listener);
}

export function announce(ctx: Context, changes: PaymentChange[]): void {
  for (const {payment, parties} of changes) {
    for (const {userId, availableMinor} of parties) {
      if (!ctx.sockets.mayReach(userId)) continue;
      ctx.sockets.send(userId, 'wallet:update', {
        transaction: transactionSeenBy(ctx, payment, userId),
        balance: availableMinor === undefined ? null : {currency: payment.currency, availableMinor},
      });
    }
  }
  if (changes.some(({payment}) => isBetweenUsers(payment))) {
    for (const listener of followUpListeners(ctx)) listener();
  }
}
