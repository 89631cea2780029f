import type {Dice} from './dice';
import {AMOUNT_LIMIT, type Bill, type Model, type Order} from './model';
import type {Person, World} from './world';

const MIX = {
  transfer: 64,
  reusedKey: 3,
  topup: 8,
  withdrawal: 7,
  return: 8,
  reversal: 4,
  invoice_payment: 3,
  hosted_payment: 3,
};
const RECENT = 40;

/** The sandbox's test numbers: usual, declined, with no callback, and with three. */
const ENDINGS = ['5678', '5678', '5678', '0001', '0002', '0004'];
const DECLINED = '0001';

/** Invents what people ask for, leaning towards the edges of each rule. */
export class Orders {
  private readonly transfers: Order[] = [];
  private readonly bills: Bill[] = [];
  private readonly onPage = new Set<Bill>();
  private phones = 0;

  constructor(
    private readonly dice: Dice,
    private readonly model: Model,
    private readonly world: World,
    private readonly issue: (bill: Bill) => void,
  ) {}

  /** A transfer with a receipt can be returned or reversed. */
  noteTransfer(order: Order) {
    this.transfers.push(order);
  }

  openingTopUp({id, currency}: Person): Order {
    const terms = {key: this.dice.uuid(), userId: id, amountMinor: 2 * AMOUNT_LIMIT, currency};
    return {action: 'topup', ...terms, ...this.outsideAccount('5678')};
  }

  next(): Order {
    const {dice} = this;
    const action = dice.weighted(MIX);
    const key = dice.uuid();
    if (action === 'invoice_payment' || action === 'hosted_payment') {
      return this.forBill(action, key);
    }
    const person = this.person();
    const currency = dice.chance(85) ? person.currency : dice.pick(this.world.people).currency;
    const amountMinor = this.amount(person.id, currency);
    const terms = {key, userId: person.id, amountMinor, currency};
    if (action === 'topup' || action === 'withdrawal') {
      const carried = onRail(amountMinor, currency);
      return {action, ...terms, amountMinor: carried, ...this.outsideAccount()};
    }
    const original = dice.pick(this.transfers.slice(-RECENT)) as Order | undefined;
    if (action === 'transfer' || !original) {
      return {action: 'transfer', ...terms, payeeId: dice.pick(this.world.people).id};
    }
    if (action === 'reusedKey') return {...original, amountMinor: original.amountMinor + 1};
    return {
      ...original,
      action,
      key,
      original,
      userId: original.payeeId!,
      payeeId: original.userId,
      coverShortfall: action === 'reversal' && dice.chance(50),
    };
  }

  /** A few people are busy enough to meet the hourly limits. */
  private person() {
    const {people} = this.world;
    return this.dice.pick(this.dice.chance(10) ? people.slice(-people.length / 12) : people);
  }

  private amount(userId: string, currency: string) {
    const balance = this.model.available(userId, currency);
    const edges = [1, balance, balance + 1, AMOUNT_LIMIT, AMOUNT_LIMIT + 1];
    return Math.max(1, this.dice.chance(20) ? this.dice.pick(edges) : this.dice.below(60_000));
  }

  private outsideAccount(ending = this.dice.pick(ENDINGS)) {
    const middle = String(this.phones++ % 1000).padStart(3, '0');
    return {phone: `+25471${middle}${ending}`, providerDeclines: ending === DECLINED};
  }

  /** Often a bill that someone has begun to pay, so that the wallet and the page collide. */
  private forBill(action: 'invoice_payment' | 'hosted_payment', key: string): Order {
    const last = this.bills.at(-1);
    const mayReuse = last && (action === 'invoice_payment' || !this.onPage.has(last));
    const bill = mayReuse && this.dice.chance(50) ? last : this.newBill();
    const {ownerId, payerId, totalMinor, currency} = bill;
    const terms = {action, key, bill, currency};
    if (action === 'invoice_payment') {
      return {...terms, userId: payerId, payeeId: ownerId, amountMinor: totalMinor};
    }
    this.onPage.add(bill);
    const amountMinor = onRail(totalMinor, currency);
    return {...terms, userId: ownerId, amountMinor, ...this.outsideAccount()};
  }

  private newBill() {
    const {id: ownerId, currency} = this.dice.pick(this.world.owners);
    const locals = this.world.people.filter(
      person => person.currency === currency && person.id !== ownerId,
    );
    const payerId = this.dice.pick(locals).id;
    const bill = {ownerId, payerId, currency, totalMinor: this.amount(payerId, currency)};
    this.bills.push(bill);
    this.issue(bill);
    return bill;
  }
}

function onRail(amountMinor: number, currency: string) {
  return currency === 'KES' ? Math.ceil(amountMinor / 100) * 100 : amountMinor;
}
