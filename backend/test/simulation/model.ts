import type {PaymentAction} from '@amps/core';

// The rules are restated here, so that the model shares no code with what it judges.
export const AMOUNT_LIMIT = 500_000;
export const HOURLY_LIMIT = 5;
export const HOUR = 3_600_000;

export interface Bill {
  ownerId: string;
  payerId: string;
  totalMinor: number;
  currency: string;
}

export interface Order {
  action: Exclude<PaymentAction, 'payout'>;
  key: string;
  /** Who asks. For the hosted page, the shop's owner. */
  userId: string;
  payeeId?: string;
  amountMinor: number;
  currency: string;
  original?: Order;
  bill?: Bill;
  phone?: string;
  providerDeclines?: boolean;
  coverShortfall?: boolean;
}

const COUNTERS: Partial<Record<Order['action'], string>> = {
  transfer: 'transfers',
  invoice_payment: 'transfers',
  withdrawal: 'withdrawals',
};

/** What the money system should do, one request at a time. An outcome is a status or a code. */
export class Model {
  /** By `user/currency/kind`. */
  readonly balances = new Map<string, number>();
  /** The status of each accepted order. */
  readonly statuses = new Map<Order, string>();
  readonly pending = new Set<Order>();
  readonly paidBills = new Set<Bill>();
  private readonly keys = new Map<string, {order?: Order; refusal?: string}>();
  private readonly uses = new Map<string, number[]>();

  available(userId: string, currency: string) {
    return this.balances.get(`${userId}/${currency}/available`) ?? 0;
  }

  submit(order: Order, now: number): string {
    const earlier = this.keys.get(order.key);
    if (earlier?.order && earlier.order !== order) return 'key_reused';
    if (earlier) return this.lookUp(order.key);

    const refusal = this.refusalOf(order, now);
    if (!refusal) this.accept(order, now);
    // The operator's command has no key, and the hosted page keeps only what it accepts.
    const keepsKey = order.action === 'hosted_payment' ? !refusal : order.action !== 'reversal';
    if (keepsKey) this.keys.set(order.key, {order, refusal});
    return refusal ?? this.statuses.get(order)!;
  }

  lookUp(key: string) {
    const used = this.keys.get(key);
    return used ? (used.refusal ?? this.statuses.get(used.order!)!) : 'not_found';
  }

  cancel(key: string) {
    if (!this.keys.has(key)) this.keys.set(key, {refusal: 'key_cancelled'});
    return this.lookUp(key);
  }

  /** The provider's verdict on a pending order has arrived. Returns the new status. */
  settle(order: Order) {
    const {action, userId, currency, amountMinor, bill} = order;
    let status = order.providerDeclines ? 'failed' : 'completed';
    if (status === 'completed' && bill) {
      if (this.paidBills.has(bill)) status = 'reversed';
      this.paidBills.add(bill);
    }
    if (action === 'withdrawal') this.add(userId, currency, 'held', -amountMinor);
    if (status === (action === 'withdrawal' ? 'failed' : 'completed')) {
      this.add(userId, currency, 'available', amountMinor);
    }
    this.pending.delete(order);
    this.statuses.set(order, status);
    return status;
  }

  private refusalOf(order: Order, now: number) {
    const {action, userId, currency, amountMinor, original, bill} = order;
    if (bill && this.paidBills.has(bill)) return 'invoice_paid';
    if (action === 'topup' || action === 'hosted_payment') return undefined;
    if (original && this.statuses.get(original) !== 'completed') return 'not_returnable';
    if (order.payeeId === userId) return 'self_transfer';
    if (COUNTERS[action]) {
      if (amountMinor > AMOUNT_LIMIT) return 'amount_limit';
      if (this.usesInLastHour(order, now).length >= HOURLY_LIMIT) return 'hourly_limit';
    }
    const affordable = order.coverShortfall || this.available(userId, currency) >= amountMinor;
    return affordable ? undefined : 'insufficient_balance';
  }

  private accept(order: Order, now: number) {
    const {action, userId, payeeId, currency, amountMinor, original, bill} = order;
    if (COUNTERS[action]) {
      this.uses.set(userId + COUNTERS[action], [...this.usesInLastHour(order, now), now]);
    }
    this.statuses.set(order, payeeId ? 'completed' : 'pending');
    if (payeeId) {
      const taken = Math.min(amountMinor, this.available(userId, currency));
      this.add(userId, currency, 'available', -taken);
      this.add('operator', currency, 'losses', taken - amountMinor);
      this.add(payeeId, currency, 'available', amountMinor);
      if (original) this.statuses.set(original, 'reversed');
      if (bill) this.paidBills.add(bill);
      return;
    }
    this.pending.add(order);
    if (action === 'withdrawal') {
      this.add(userId, currency, 'available', -amountMinor);
      this.add(userId, currency, 'held', amountMinor);
    }
  }

  private usesInLastHour({userId, action}: Order, now: number) {
    return (this.uses.get(userId + COUNTERS[action]) ?? []).filter(time => time > now - HOUR);
  }

  private add(owner: string, currency: string, kind: string, amountMinor: number) {
    const name = `${owner}/${currency}/${kind}`;
    this.balances.set(name, (this.balances.get(name) ?? 0) + amountMinor);
  }
}
