import type {Dice} from './dice';
import type {Bill, Order, Verdict} from './messages';
import type {Model} from './model';
import {AMOUNT_LIMIT, onRail} from './model/rules';
import type {Person, Town} from './world/town';

const MIX = {
  transfer: 58,
  reused_key: 3,
  topup: 9,
  withdrawal: 7,
  payout: 2,
  return: 8,
  reversal: 4,
  invoice_payment: 5,
  hosted_payment: 4,
};
const RECENT = 60;

const VERDICTS: Record<Verdict, number> = {completes: 14, declines: 3, overstates: 2, stalls: 1};

/** The sandbox's test numbers. A payment that completes calls back once, never or three times. */
const ENDINGS: Record<Verdict, string[]> = {
  completes: ['5678', '5678', '5678', '0002', '0004'],
  declines: ['0001'],
  overstates: ['0005'],
  stalls: ['0006'],
};

/** Invents what people ask for, leaning towards the edges of each rule. */
export class Orders {
  private transfers: Order[] = [];
  private lastBill?: Bill;
  private readonly onPage = new WeakSet<Bill>();
  private phones = 0;

  constructor(
    private readonly dice: Dice,
    private readonly model: Model,
    private readonly town: Town,
    private readonly issue: (bill: Bill) => void,
  ) {}

  next(): Order {
    const {dice} = this;
    const action = dice.weighted(MIX);
    if (action === 'invoice_payment' || action === 'hosted_payment') {
      return this.forBill(action, this.billFor(action));
    }
    const person = this.person();
    const currency = dice.chance(85) ? person.currency : dice.pick(this.town.people).currency;
    const wallet = {id: person.id, currency};
    const amountMinor = this.amount(wallet);
    if (action === 'topup' || action === 'withdrawal' || action === 'payout') {
      return this.throughProvider(action, wallet, amountMinor);
    }
    const original = action !== 'transfer' && this.recentTransfer();
    if (!original) return this.transfer(wallet, dice.pick(this.town.people), amountMinor);
    if (action === 'reused_key') return {...original, amountMinor: original.amountMinor + 1};
    return this.undoing(action, original);
  }

  transfer({id, currency}: Person, payee: Person, amountMinor: number): Order {
    const terms = {key: this.dice.uuid(), userId: id, amountMinor, currency};
    const order: Order = {action: 'transfer', ...terms, payeeId: payee.id};
    this.transfers = [...this.transfers.slice(-RECENT), order];
    return order;
  }

  /** One that has a receipt, and so can be returned or reversed. */
  recentTransfer(): Order | undefined {
    return this.dice.pick(this.transfers.filter(order => this.model.money.payments.has(order)));
  }

  undoing(action: 'return' | 'reversal', original: Order): Order {
    return {
      ...original,
      action,
      key: this.dice.uuid(),
      original,
      userId: original.payeeId!,
      payeeId: original.userId,
      atOperatorsCost: action === 'reversal' && this.dice.chance(50),
    };
  }

  throughProvider(
    action: Order['action'],
    {id, currency}: Person,
    amountMinor: number,
    verdict = this.dice.weighted(VERDICTS),
  ): Order {
    const middle = String(this.phones++ % 1000).padStart(3, '0');
    return {
      action,
      key: this.dice.uuid(),
      userId: id,
      amountMinor: onRail(amountMinor, currency),
      currency,
      phone: `+25471${middle}${this.dice.pick(ENDINGS[verdict])}`,
      verdict,
      atOperatorsCost: action === 'payout' && this.dice.chance(50),
    };
  }

  forBill(action: 'invoice_payment' | 'hosted_payment', bill: Bill): Order {
    const {ownerId, payerId, totalMinor: amountMinor, currency} = bill;
    if (action === 'hosted_payment') {
      this.onPage.add(bill);
      return {...this.throughProvider(action, {id: ownerId, currency}, amountMinor), bill};
    }
    const terms = {key: this.dice.uuid(), userId: payerId, amountMinor, currency};
    return {action, ...terms, payeeId: ownerId, bill};
  }

  newBill(totalMinor?: number): Bill {
    const {id: ownerId, currency} = this.dice.pick(this.town.owners);
    const payer = this.dice.pick(
      this.town.people.filter(person => person.currency === currency && person.id !== ownerId),
    );
    const bill = {
      ownerId,
      payerId: payer.id,
      currency,
      totalMinor: totalMinor ?? this.amount(payer),
    };
    this.issue(bill);
    return bill;
  }

  /** Often a bill that someone has begun to pay, so that the wallet and the page collide. */
  private billFor(action: Order['action']) {
    const last = this.lastBill;
    const isOnPage = last && this.onPage.has(last);
    const reuse = isOnPage
      ? action === 'invoice_payment' && this.dice.chance(80)
      : this.dice.chance(40);
    return (this.lastBill = last && reuse ? last : this.newBill());
  }

  /** A few people are busy enough to meet the hourly limits. */
  private person() {
    const {people} = this.town;
    return this.dice.pick(this.dice.chance(10) ? people.slice(-people.length / 12) : people);
  }

  private amount({id, currency}: Person) {
    const balance = this.model.money.available(id, currency);
    const edges = [1, balance, balance + 1, AMOUNT_LIMIT, AMOUNT_LIMIT + 1];
    return Math.max(1, this.dice.chance(20) ? this.dice.pick(edges) : this.dice.below(60_000));
  }
}
