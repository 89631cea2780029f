import type {Dice} from './dice';
import type {Decision, Order} from './messages';
import type {Model} from './model';
import {isIncoming} from './model/money';
import type {Referee} from './referee';
import type {World} from './world';

const SAFEGUARDS = {freeze: 1, operator_freeze: 1, reset_pin: 1};

/** What befalls accounts and finished payments, and what people and the operator do about it. */
export class Incidents {
  /** Payments that the provider has answered once, and can change its story about. */
  private readonly finished: Order[] = [];

  constructor(
    private readonly dice: Dice,
    private readonly model: Model,
    private readonly world: World,
    private readonly referee: Referee,
  ) {}

  /** Freezes a wallet or resets a PIN, or tries to lift a freeze. */
  changeSafeguard() {
    const {dice, referee} = this;
    const frozen = [...this.model.guards.frozenBy.keys()];
    if (frozen.length > 0 && dice.chance(80)) {
      const kind = dice.pick(['unfreeze', 'unfreeze', 'operator_unfreeze'] as const);
      referee.deliver({kind, userId: dice.pick(frozen)});
    } else {
      const userId = dice.pick(this.world.town.people).id;
      referee.deliver({kind: dice.weighted(SAFEGUARDS), userId});
    }
  }

  hear(order: Order) {
    const result = this.model.money.hear(order);
    this.referee.count(`${order.action} settled: ${result}`);
    if (result === 'completed' || result === 'failed') this.finished.push(order);
  }

  /** The provider says that some payments which failed were paid, and the reverse. */
  async contradict() {
    const {money} = this.model;
    for (const order of this.finished.splice(0)) {
      const failed = money.statusOf(order) === 'failed';
      if (!this.dice.chance(failed ? 40 : 10)) continue;
      money.reviews.set(order, 'contradiction');
      await this.world.provider.announce(
        this.world.referenceOf(order),
        failed ? 'completed' : 'failed',
      );
    }
  }

  /** The operator decides this share of the queue. The provider's records then agree with her. */
  async workReviewQueue(percent: number) {
    const {money} = this.model;
    for (const [order, cause] of [...money.reviews]) {
      if (!this.dice.chance(percent)) continue;
      if (cause === 'mismatch' && isIncoming(order)) {
        // She is refused: nothing is credited on the word of another amount.
        this.referee.deliver({kind: 'decide', order, decision: 'completed'});
      }
      const decision = this.dice.pick(this.choices(order, cause));
      this.referee.count(`${cause} decided: ${decision}`);
      if (decision !== 'refund') {
        const result = decision === 'dismiss' ? money.statusOf(order) : decision;
        await this.world.provider.correct(this.world.referenceOf(order), {
          result: result === 'completed' ? 'completed' : 'failed',
          amountMinor: money.payments.get(order)!.amountMinor,
        });
      }
      this.referee.deliver({kind: 'decide', order, decision});
    }
  }

  private choices(order: Order, cause: string): Decision[] {
    if (cause === 'stuck') return ['completed', 'failed'];
    if (cause === 'mismatch') return [isIncoming(order) ? 'refund' : 'completed', 'failed'];
    if (this.model.money.statusOf(order) === 'completed') return ['failed', 'failed', 'dismiss'];
    return ['completed', 'dismiss', isIncoming(order) ? 'refund' : 'completed'];
  }
}
