import type {Dice} from './dice';
import {peopleIn, submit, type Message} from './messages';
import type {Model} from './model';
import {AMOUNT_LIMIT, HOURLY_LIMIT, PIN_TRIES} from './model/rules';
import type {Orders} from './orders';
import type {Person, Town} from './world/town';

/** Messages that touch one wallet and are sent at the same moment. */
export interface Race {
  name: string;
  messages: Message[];
}

interface Setting {
  orders: Orders;
  one: Person;
  other: Person;
  /** An amount that the person can afford once, and where the limit allows, not twice. */
  overHalf(person: Person): number;
}

function times<Item>(length: number, make: () => Item) {
  return Array.from({length}, make);
}

/** In each, the outcomes fix the balances, whichever order explains them. */
const RACES: Record<string, (setting: Setting) => Message[]> = {
  // These two choose their own people, so they come first.
  'to undo one transfer'({orders}) {
    const original = orders.recentTransfer();
    const actions = ['reversal', 'return', 'return'] as const;
    return original ? actions.map(action => submit(orders.undoing(action, original))) : [];
  },
  'to pay one invoice'({orders}) {
    const bill = orders.newBill(100);
    const actions = ['invoice_payment', 'invoice_payment', 'hosted_payment'] as const;
    return actions.map(action => submit(orders.forBill(action, bill)));
  },
  'for one balance': ({orders, one, other, overHalf}) => [
    ...times(2, () => submit(orders.transfer(one, other, overHalf(one)))),
    submit(orders.throughProvider('withdrawal', one, overHalf(one))),
    submit(orders.throughProvider('topup', other, overHalf(one))),
  ],
  'with a payout': ({orders, one, other, overHalf}) => [
    submit(orders.throughProvider('payout', one, 0)),
    submit(orders.transfer(one, other, overHalf(one))),
  ],
  'in both directions': ({orders, one, other, overHalf}) => [
    ...times(2, () => submit(orders.transfer(one, other, overHalf(one)))),
    submit(orders.transfer({...other, currency: one.currency}, one, overHalf(one))),
  ],
  'for the hourly limit': ({orders, one, other}) =>
    times(HOURLY_LIMIT + 1, () => submit(orders.transfer(one, other, 1))),
  'with a cancel': ({orders, one, other}) =>
    [orders.transfer(one, other, 1), orders.throughProvider('withdrawal', one, 1)].flatMap(
      order => [submit(order), {kind: 'cancel', order}],
    ),
  'with a freeze': ({orders, one, other}) => [
    submit(orders.transfer(one, other, 1)),
    {kind: 'freeze', userId: one.id},
  ],
  'of wrong PINs': ({orders, one, other}) =>
    times(PIN_TRIES + 1, () => submit(orders.transfer(one, other, 1), 'wrong_pin')),
};

export const RACE_NAMES = Object.keys(RACES);

const WINNER = ['completed', 'done', 'key_cancelled', 'wrong_pin'];
const LOSER: Record<string, string> = {
  'for one balance': 'insufficient_balance',
  'for the hourly limit': 'hourly_limit',
  'of wrong PINs': 'pin_locked',
  'to undo one transfer': 'not_returnable',
  'to pay one invoice': 'invoice_paid',
};

/** False if something else, such as a freeze or an empty wallet, left nothing to race for. */
export function wasContested(name: string, outcomes: (string | undefined)[]) {
  const hasWinner = outcomes.some(outcome => WINNER.includes(outcome!));
  return hasWinner && (!LOSER[name] || outcomes.includes(LOSER[name]));
}

/** Plans each kind of race in turn. */
export class Races {
  private planned = 0;

  constructor(
    private readonly dice: Dice,
    private readonly model: Model,
    private readonly town: Town,
    private readonly orders: Orders,
  ) {}

  /** They share no person, so that each can be judged by itself. */
  plan(): Race[] {
    const {dice, town, orders} = this;
    const overHalf = ({id, currency}: Person) =>
      Math.min(AMOUNT_LIMIT, Math.floor(this.model.money.available(id, currency) / 2) + 1);
    const taken = new Set<string>();
    const turns = times(
      3 + Math.floor(town.people.length / 8),
      () => this.planned++ % RACE_NAMES.length,
    );
    return turns
      .sort((a, b) => a - b)
      .flatMap(turn => {
        const free = town.people.filter(({id}) => !taken.has(id));
        const one = dice.pick(free);
        const other = dice.pick(free.filter(person => person !== one));
        const name = RACE_NAMES[turn]!;
        const messages = RACES[name]!({orders, one, other, overHalf});
        const people = messages.flatMap(peopleIn);
        if (people.length === 0 || people.some(id => taken.has(id))) return [];
        for (const id of people) taken.add(id);
        return [{name, messages}];
      });
  }
}
