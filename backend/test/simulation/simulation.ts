import {sql} from 'kysely';
import {onPostgres} from '../postgres';
import type {TestServer} from '../server';
import {checkAtRest, checkBalances, checkBooks, readPending} from './checks';
import {Dice} from './dice';
import {HOUR, Model, type Order} from './model';
import {Orders} from './orders';
import {World} from './world';

const OPERATIONS_PER_PERSON_IN_A_ROUND = 4;
const OPERATIONS_BETWEEN_AUDITS = 5_000;
const ROUNDS_BETWEEN_RESTARTS = 7;
const LONGEST_POLL_WAIT = HOUR / 2;
const PAUSES = [600, LONGEST_POLL_WAIT, HOUR - 1, HOUR, HOUR];
const FATES = {delivered: 80, repeated: 5, late: 5, request_lost: 5, reply_lost: 5};
const PROVIDER_FAULTS = ['down', 'lose_request', 'lose_reply'] as const;

interface Message {
  kind: 'submit' | 'cancel' | 'lookUp';
  order: Order;
}

export interface Options {
  seed: string;
  operations: number;
  onAudit?(operationsDone: number): void;
}

/**
 * The model answers each request as it is planned. The server gets it once the earlier requests
 * that touch the same people are answered, so requests overlap and yet a seed fixes every outcome.
 */
class Simulation {
  readonly tally: Record<string, number> = {};
  private readonly dice: Dice;
  private readonly model = new Model();
  private readonly world: World;
  private readonly orders: Orders;
  private readonly lastRequestOf = new Map<string, Promise<void>>();
  private readonly faults: string[] = [];
  private delayed: {message: Message; dueAt: number}[] = [];
  private done = 0;

  constructor(
    private readonly server: TestServer,
    private readonly options: Options,
  ) {
    this.dice = new Dice(options.seed);
    this.world = new World(server);
    this.orders = new Orders(this.dice, this.model, this.world, bill =>
      this.enqueue([bill.ownerId, bill.payerId], 'invoice', 'issued', () => this.world.issue(bill)),
    );
  }

  async run() {
    const {operations, onAudit} = this.options;
    await this.world.populate(Math.min(120, Math.max(12, operations / 200)));
    for (const person of this.world.people) {
      this.deliver({kind: 'submit', order: this.orders.openingTopUp(person)});
    }
    await this.finishRequests();
    await this.pause(LONGEST_POLL_WAIT, false);

    let auditedAt = 0;
    for (let round = 1; this.done < operations; round += 1) {
      this.troubleProvider(true);
      const size = this.world.people.length * OPERATIONS_PER_PERSON_IN_A_ROUND;
      const end = Math.min(operations, this.done + size);
      while (this.done < end) this.operate();
      await this.finishRequests();
      if (round % ROUNDS_BETWEEN_RESTARTS === 0) await this.restart();
      await this.pause(this.dice.pick(PAUSES));
      if (this.done < Math.min(operations, auditedAt + OPERATIONS_BETWEEN_AUDITS)) continue;
      await this.comeToRestAndAudit();
      auditedAt += OPERATIONS_BETWEEN_AUDITS;
      onAudit?.(this.done);
    }
  }

  private count(event: string) {
    this.tally[event] = (this.tally[event] ?? 0) + 1;
  }

  /** One new order, and whatever the network has kept back until now. */
  private operate() {
    this.done += 1;
    this.transmit({kind: 'submit', order: this.orders.next()});
    const due = this.delayed.filter(({dueAt}) => dueAt <= this.done);
    this.delayed = this.delayed.filter(({dueAt}) => dueAt > this.done);
    for (const {message} of due) this.transmit(message);
  }

  private delay(message: Message) {
    const wait = this.dice.below(this.dice.pick([5, 20 * this.world.people.length]));
    this.delayed.push({message, dueAt: this.done + wait});
  }

  private transmit(message: Message) {
    const {order} = message;
    const hasKey = order.action !== 'reversal' && order.action !== 'hosted_payment';
    const fate = this.dice.weighted(FATES);
    this.count(`network: ${fate}`);
    if (fate === 'late') this.delay(message);
    else if (fate !== 'request_lost') this.deliver(message, fate === 'repeated' && hasKey);
    if (fate === 'repeated') this.delay(message);
    else if (fate !== 'delivered') {
      // Having heard nothing, the person sends it again, cancels it or asks about it.
      const kind = hasKey ? this.dice.pick(['submit', 'cancel', 'lookUp'] as const) : 'submit';
      this.delay({kind, order});
    }
  }

  private predict({kind, order}: Message) {
    if (kind !== 'submit') return this.model[kind](order.key);
    const isNew = !this.model.statuses.has(order);
    const outcome = this.model.submit(order, this.server.clock.now().getTime());
    const accepted = this.model.statuses.has(order);
    if (isNew && accepted && order.action === 'transfer') this.orders.noteTransfer(order);
    return order.action === 'hosted_payment' && accepted ? 'accepted' : outcome;
  }

  private deliver(message: Message, withTwin = false) {
    const {kind, order} = message;
    const name = kind === 'submit' ? order.action : kind;
    const expected = this.predict(message);
    this.count(`${name}: ${expected}`);
    const people = [order.userId, order.payeeId ?? order.userId];
    this.enqueue(people, `${name} with key ${order.key}`, expected, async () => {
      const copies = Array.from({length: withTwin ? 2 : 1}, () => this.world[kind](order));
      return [...new Set(await Promise.all(copies))].join(' and ');
    });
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

  private async finishRequests() {
    await Promise.all(this.lastRequestOf.values());
    await this.server.ctx.background.idle();
    await this.stopIfFaulty();
  }

  /** Calls race each other, so a fault lasts for a spell and does not depend on their order. */
  private troubleProvider(troubled: boolean) {
    const fault = troubled && this.dice.chance(40) ? this.dice.pick(PROVIDER_FAULTS) : undefined;
    const methods = this.dice.pick([['POST'], ['GET'], ['POST', 'GET']]);
    const salt = this.dice.uuid();
    if (fault) this.count(`provider: ${fault}`);
    this.server.app.sandbox!.provider!.faults = {
      call: ({method}) => (methods.includes(method) ? fault : undefined),
      callback: ({amount, callbackUrl}, times) => {
        // The port of a server that has since restarted may now be another program's.
        if (!callbackUrl?.startsWith(`${this.server.url}/`)) return 0;
        const copies = troubled ? new Dice(salt + amount).pick([0, 1, 1, 2]) : 1;
        if (copies !== 1) this.count(copies ? 'callback: repeated' : 'callback: lost');
        return copies * times;
      },
    };
  }

  private async restart() {
    this.count('server: restarted');
    await this.server.restart();
  }

  /** The server decides when a verdict arrives, and the model what it must be. */
  private async pause(milliseconds: number, troubled = true) {
    this.troubleProvider(troubled);
    await this.server.tick(milliseconds);
    const waiting = await readPending(this.server);
    for (const order of this.model.pending) {
      if (waiting.has(this.world.labelOf(order))) continue;
      this.count(`${order.action} settled: ${this.model.settle(order)}`);
    }
    this.faults.push(...(await checkBalances(this.server, this.model)));
    await this.stopIfFaulty();
    await this.world.refreshTokens();
  }

  private async comeToRestAndAudit() {
    this.troubleProvider(false);
    for (const {message} of this.delayed.splice(0)) this.deliver(message);
    await this.finishRequests();
    // At worst: send again, learn the verdict and ask for a refund, then learn of the refund.
    for (let step = 0; step < 3; step += 1) await this.pause(LONGEST_POLL_WAIT, false);
    this.faults.push(...(await checkAtRest(this.server)));
    this.faults.push(...(await checkBooks(this.server, this.model, this.world)));
    await this.stopIfFaulty();
    await sql`analyze`.execute(this.server.ctx.db);
  }

  private async stopIfFaulty() {
    if (this.faults.length === 0) return;
    const books = await checkBooks(this.server, this.model, this.world);
    const faults = new Set([...this.faults.slice(0, 5), ...books]);
    throw new Error([`After ${this.done} operations, these rules broke:`, ...faults].join('\n'));
  }
}

/** Returns how often each thing happened. A failure says how to run it again. */
export async function simulate(server: TestServer, options: Options) {
  const simulation = new Simulation(server, options);
  try {
    if (onPostgres) {
      // The database never crashes here, so waiting for its disk would show nothing.
      const name = new URL(server.postgres!.url).pathname.slice(1);
      await sql`alter database ${sql.id(name)} set synchronous_commit = off`.execute(server.ctx.db);
      await server.restart();
    }
    await simulation.run();
    return simulation.tally;
  } catch (cause) {
    const again = `SIMULATION_SEED=${options.seed} SIMULATION_OPERATIONS=${options.operations}`;
    throw new Error(`The simulation failed with ${again}\n${String(cause)}`, {cause});
  }
}
