import {hasKey, type Message, type Order, type Proof} from '../messages';
import {Guards} from './guards';
import {isIncoming, Money} from './money';
import {Notebook} from './notebook';
import {AMOUNT_LIMIT, HOUR, HOURLY_LIMIT} from './rules';

const COUNTERS: Partial<Record<Order['action'], string>> = {
  transfer: 'transfers',
  invoice_payment: 'transfers',
  withdrawal: 'withdrawals',
};

export interface Answered {
  message: Message;
  outcome: string;
}

/** What the money system should do, one message at a time. An outcome is a status or a code. */
export class Model {
  private readonly notebook = new Notebook();
  readonly money = new Money(this.notebook);
  readonly guards = new Guards(this.notebook);
  private readonly keys = this.notebook.page<string, {order?: Order; refusal?: string}>();
  private readonly uses = this.notebook.page<string, number[]>();

  constructor(private readonly clock: {now(): Date}) {}

  answer(message: Message): string {
    switch (message.kind) {
      case 'submit':
        return hasKey(message.order)
          ? this.submitWithKey(message.order, message.proof)
          : this.submitWithoutKey(message.order);
      case 'lookUp':
        return this.lookUp(message.order.key);
      case 'cancel':
        if (!this.keys.has(message.order.key)) {
          this.keys.set(message.order.key, {refusal: 'key_cancelled'});
        }
        return this.lookUp(message.order.key);
      case 'decide':
        return this.money.decide(message.order, message.decision);
      default:
        return this.guards.apply(message.kind, message.userId, this.now);
    }
  }

  /** Takes the messages in an order that gives these outcomes. False if there is none. */
  explain(race: Answered[]): boolean {
    if (race.length === 0) return true;
    return race.some(({message, outcome}, index) =>
      this.notebook.keepIf(
        () => this.answer(message) === outcome && this.explain(race.toSpliced(index, 1)),
      ),
    );
  }

  private get now() {
    return this.clock.now().getTime();
  }

  private submitWithKey(order: Order, proof: Proof) {
    const earlier = this.keys.get(order.key);
    if (earlier?.order && earlier.order !== order) return 'key_reused';
    if (!earlier) {
      const shown = order.action === 'topup' ? undefined : proof;
      const unproven = this.guards.refuseProof(order.userId, shown, this.now);
      if (unproven) return unproven;
      this.keys.set(order.key, {order, refusal: this.carryOut(order)});
    }
    return this.lookUp(order.key);
  }

  /** The hosted page keeps only what it accepts, and the operator's commands keep nothing. */
  private submitWithoutKey(order: Order) {
    if (order.action !== 'hosted_payment') return this.carryOut(order) ?? 'done';
    return this.money.payments.has(order) ? 'accepted' : (this.carryOut(order) ?? 'accepted');
  }

  private lookUp(key: string) {
    const used = this.keys.get(key);
    return used ? (used.refusal ?? this.money.statusOf(used.order!)!) : 'not_found';
  }

  /** Returns the refusal, if there is one. */
  private carryOut(order: Order) {
    const refusal = this.refusalOf(order);
    if (refusal) return refusal;
    const counter = COUNTERS[order.action];
    if (counter) this.uses.set(order.userId + counter, [...this.usesInLastHour(order), this.now]);
    this.money.accept(order);
    return undefined;
  }

  private refusalOf(order: Order) {
    const {action, userId, currency, amountMinor, original, bill} = order;
    const balance = this.money.available(userId, currency);
    if (bill && this.money.paidBills.has(bill)) return 'invoice_paid';
    if (isIncoming(order)) return undefined;
    if (action === 'payout') {
      if (balance === 0) return 'insufficient_balance';
      return this.money.amountOf(order) === 0 ? 'amount_below_minimum' : undefined;
    }
    if (original && this.money.statusOf(original) !== 'completed') return 'not_returnable';
    if (order.payeeId === userId) return 'self_transfer';
    const stopped = action !== 'reversal' && this.guards.refuseOutgoing(userId, this.now);
    if (stopped) return stopped;
    if (COUNTERS[action]) {
      if (amountMinor > AMOUNT_LIMIT) return 'amount_limit';
      if (this.usesInLastHour(order).length >= HOURLY_LIMIT) return 'hourly_limit';
    }
    return order.atOperatorsCost || balance >= amountMinor ? undefined : 'insufficient_balance';
  }

  private usesInLastHour({userId, action}: Order) {
    return (this.uses.get(userId + COUNTERS[action]) ?? []).filter(time => time > this.now - HOUR);
  }
}
