import type {Bill, Decision, Order} from '../messages';
import type {Notebook} from './notebook';
import {onRail} from './rules';

/** Where the money is, and how each accepted order moves it. */
export class Money {
  /** By `user/currency/kind`. */
  readonly balances;
  readonly payments;
  readonly paidBills;
  /** The orders that the provider has yet to answer. */
  readonly awaited;
  /** The review queue, with each order's cause. */
  readonly reviews;

  constructor(notebook: Notebook) {
    this.balances = notebook.page<string, number>();
    this.payments = notebook.page<Order, {status: string; amountMinor: number}>();
    this.paidBills = notebook.page<Bill, true>();
    this.awaited = notebook.page<Order, true>();
    this.reviews = notebook.page<Order, 'mismatch' | 'contradiction' | 'stuck'>();
  }

  available(userId: string, currency: string) {
    return this.balances.get(`${userId}/${currency}/available`) ?? 0;
  }

  statusOf(order: Order) {
    return this.payments.get(order)?.status;
  }

  amountOf({action, userId, currency, amountMinor, atOperatorsCost}: Order) {
    if (action !== 'payout') return amountMinor;
    const round = atOperatorsCost ? Math.ceil : Math.floor;
    return onRail(this.available(userId, currency), currency, round);
  }

  accept(order: Order) {
    const {userId, payeeId, currency, original, bill} = order;
    const amountMinor = this.amountOf(order);
    this.payments.set(order, {status: payeeId ? 'completed' : 'pending', amountMinor});
    if (!isIncoming(order)) this.take(order, amountMinor);
    if (payeeId) {
      this.add(payeeId, currency, 'available', amountMinor);
      if (original) this.mark(original, 'reversed');
      if (bill) this.paidBills.set(bill, true);
    } else {
      this.awaited.set(order, true);
      if (!isIncoming(order)) this.add(userId, currency, 'held', amountMinor);
    }
  }

  /** The provider has answered, or has had its day and not answered. */
  hear(order: Order) {
    this.awaited.delete(order);
    if (order.verdict === 'overstates') this.reviews.set(order, 'mismatch');
    else if (order.verdict === 'stalls') this.reviews.set(order, 'stuck');
    else this.book(order, order.verdict === 'completes');
    return this.reviews.get(order) ?? this.statusOf(order);
  }

  decide(order: Order, decision: Decision) {
    const isWrongAmount = this.reviews.get(order) === 'mismatch';
    if (decision === 'completed' && isWrongAmount && isIncoming(order)) return 'invalid_request';
    this.reviews.delete(order);
    if (decision === 'refund') this.mark(order, order.bill ? 'reversed' : 'failed');
    else if (decision !== 'dismiss') this.book(order, decision === 'completed');
    return 'done';
  }

  private book(order: Order, paid: boolean) {
    const {userId, currency, bill} = order;
    const {status: was, amountMinor} = this.payments.get(order)!;
    this.mark(order, paid ? 'completed' : 'failed');
    if (!isIncoming(order)) {
      if (was === 'pending') this.add(userId, currency, 'held', -amountMinor);
      if (!paid) this.add(userId, currency, 'available', amountMinor);
      else if (was === 'failed') this.take(order, amountMinor);
    } else if (paid && bill && this.paidBills.has(bill)) {
      this.mark(order, 'reversed');
    } else if (paid) {
      this.add(userId, currency, 'available', amountMinor);
      if (bill) this.paidBills.set(bill, true);
    } else if (was === 'completed') {
      this.take(order, amountMinor);
      this.mark(order, 'reversed');
    }
  }

  private mark(order: Order, status: string) {
    this.payments.set(order, {...this.payments.get(order)!, status});
  }

  /** What the wallet lacks is the operator's loss. */
  private take({userId, currency}: Order, amountMinor: number) {
    const taken = Math.min(amountMinor, this.available(userId, currency));
    this.add(userId, currency, 'available', -taken);
    this.add('operator', currency, 'losses', taken - amountMinor);
  }

  private add(owner: string, currency: string, kind: string, amountMinor: number) {
    const name = `${owner}/${currency}/${kind}`;
    this.balances.set(name, (this.balances.get(name) ?? 0) + amountMinor);
  }
}

export function isIncoming({action}: Order) {
  return action === 'topup' || action === 'hosted_payment';
}
