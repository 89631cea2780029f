import {nameOf, peopleIn, textOf, type Bill, type Message, type OrderMessage} from './messages';
import type {Answered, Model} from './model';
import type {Race} from './races';
import type {World} from './world';

/** Gives each message to both the model and the server, and notes where they disagree. */
export class Referee {
  readonly tally: Record<string, number> = {};
  readonly faults: string[] = [];
  private readonly lastRequestOf = new Map<string, Promise<void>>();

  constructor(
    private readonly model: Model,
    private readonly world: World,
  ) {}

  count(event: string) {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
  }

  /**
   * The model answers at once. The server gets the message when the earlier ones that touch the
   * same people are answered, so requests overlap and yet each has one right outcome.
   */
  deliver(message: Message, withTwin = false) {
    const expected = this.model.answer(message);
    this.countAnswer({message, outcome: expected});
    this.enqueue(peopleIn(message), textOf(message), expected, async () => {
      const copies = Array.from({length: withTwin ? 2 : 1}, () => this.world.send(message));
      return [...new Set(await Promise.all(copies))].join(' and ');
    });
  }

  issue(bill: Bill) {
    this.enqueue([bill.ownerId, bill.payerId], 'invoice', 'done', () => this.world.issue(bill));
  }

  async finish() {
    await Promise.all(this.lastRequestOf.values());
  }

  /** Sends everything at once. A request that the server never answers has no outcome. */
  start({messages}: Race) {
    return Promise.all(messages.map(message => this.world.send(message).catch(() => undefined)));
  }

  /** Here the server answers first, and the model must find an order that agrees. */
  judge({name, messages}: Race, outcomes: (string | undefined)[]) {
    const race = messages.map((message, index) => ({
      message,
      outcome: outcomes[index] ?? 'nothing',
    }));
    for (const answered of race) this.countAnswer(answered);
    if (this.model.explain(race)) return;
    const replies = race.map(({message, outcome}) => `${textOf(message)} got ${outcome}`);
    this.faults.push(`some order explains each race: ${name}, ${replies.join(', ')}`);
  }

  /** Asks what became of each unanswered request. Returns those that left no trace. */
  async judgeAfterCrash(race: Race, replies: (string | undefined)[]) {
    const lost: OrderMessage[] = [];
    const messages: Message[] = [];
    const outcomes: string[] = [];
    for (const [index, message] of (race.messages as OrderMessage[]).entries()) {
      const reply = replies[index];
      const outcome = reply ?? (await this.world.send({kind: 'lookUp', order: message.order}));
      const isLost = !reply && outcome === 'not_found';
      this.count(`crash: ${reply ? 'answered' : isLost ? 'request_lost' : 'reply_lost'}`);
      if (isLost) lost.push(message);
      else {
        messages.push(message);
        outcomes.push(outcome);
      }
    }
    if (messages.length > 0) this.judge({...race, messages}, outcomes);
    return lost;
  }

  private countAnswer({message, outcome}: Answered) {
    this.count(`${nameOf(message)}: ${outcome}`);
    if (message.kind === 'submit' && message.proof === 'pin' && outcome === 'completed') {
      this.count('approved: by PIN');
    }
  }

  private enqueue(people: string[], name: string, expected: string, send: () => Promise<string>) {
    const answered = Promise.all(people.map(id => this.lastRequestOf.get(id)))
      .then(send)
      .catch(String)
      .then(found => {
        if (found === expected) return;
        this.faults.push(`replies match the model's: ${name} got ${found}, not ${expected}`);
      });
    for (const id of people) this.lastRequestOf.set(id, answered);
  }
}
