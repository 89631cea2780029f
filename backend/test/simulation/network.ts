import type {Dice} from './dice';
import {hasKey, submit, type Order, type OrderMessage, type Proof} from './messages';
import type {Referee} from './referee';

const FATES = {delivered: 80, repeated: 5, late: 5, request_lost: 5, reply_lost: 5};

// Hashing a PIN costs as much as several whole payments.
const PROOFS: Record<Proof, number> = {signature: 93, bad_signature: 1, pin: 4, wrong_pin: 2};

/** Loses, repeats and holds back people's requests, and plays what they do about it. */
export class Network {
  private delayed: {message: OrderMessage; dueAt: number}[] = [];
  private sent = 0;

  constructor(
    private readonly dice: Dice,
    private readonly referee: Referee,
    /** Counted in orders. */
    private readonly longestDelay: number,
  ) {}

  /** One new order, and whatever has been kept back until now. */
  send(order: Order) {
    this.sent += 1;
    const message = submit(order, this.dice.weighted(PROOFS));
    // A payout that was repeated would be another payout.
    if (order.action === 'payout') this.referee.deliver(message);
    else this.transmit(message);
    const due = this.delayed.filter(({dueAt}) => dueAt <= this.sent);
    this.delayed = this.delayed.filter(({dueAt}) => dueAt > this.sent);
    for (const each of due) this.transmit(each.message);
  }

  delay(message: OrderMessage) {
    const wait = this.dice.below(this.dice.pick([5, this.longestDelay]));
    this.delayed.push({message, dueAt: this.sent + wait});
  }

  flush() {
    for (const {message} of this.delayed.splice(0)) this.referee.deliver(message);
  }

  private transmit(message: OrderMessage) {
    const {order} = message;
    const proof = message.kind === 'submit' ? message.proof : undefined;
    const fate = this.dice.weighted(FATES);
    this.referee.count(`network: ${fate}`);
    if (fate === 'late') this.delay(message);
    else if (fate !== 'request_lost') {
      // Each copy of a wrong PIN is a strike, so twins would not be answered alike.
      this.referee.deliver(message, fate === 'repeated' && hasKey(order) && proof !== 'wrong_pin');
    }

    if (fate === 'repeated') this.delay(message);
    else if (proof === 'wrong_pin' || proof === 'bad_signature') this.delay(submit(order, 'pin'));
    else if (fate !== 'delivered') {
      // Having heard nothing, the person sends it again, cancels it or asks about it.
      const kind = hasKey(order)
        ? this.dice.pick(['submit', 'cancel', 'lookUp'] as const)
        : 'submit';
      this.delay(kind === 'submit' ? submit(order) : {kind, order});
    }
  }
}
