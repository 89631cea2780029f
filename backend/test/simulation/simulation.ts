import {sql} from 'kysely';
import {onPostgres} from '../postgres';
import type {TestServer} from '../server';
import {checkAtRest, checkBalances, checkBooks, checkReviews, readAwaited} from './checks';
import {Dice} from './dice';
import {Incidents} from './incidents';
import {isOperators, submit, type Message} from './messages';
import {Model} from './model';
import {AMOUNT_LIMIT, DAY, HOUR, LOCKOUT} from './model/rules';
import {Network} from './network';
import {Orders} from './orders';
import {Races, wasContested, type Race} from './races';
import {Referee} from './referee';
import {World} from './world';
import {Power} from './world/power';

const OPERATIONS_PER_PERSON_IN_A_ROUND = 4;
const OPERATIONS_BETWEEN_SAFEGUARDS = 24;
// Together they last less than a day, so only a payment that stalls is ever stuck.
const ROUNDS_BETWEEN_AUDITS = 8;
const STATEMENTS_PER_TRANSACTION = 10;
const LONGEST_POLL_WAIT = HOUR / 2;
const PAUSES = [600, LOCKOUT - 1, LOCKOUT, HOUR - 1, HOUR, HOUR];
const PROVIDER_FAULTS = ['down', 'lose_request', 'lose_reply'] as const;
/** Round by round. */
const UPSETS = [
  'none',
  'crash in requests',
  'crash in settling',
  'crash in requests',
  'restart',
] as const;

type Tally = Record<string, number>;

interface Options {
  seed: string;
  operations: number;
  onAudit?(operationsDone: number): void;
  /** Asked after each audit. */
  stopWhen?(tally: Tally): boolean;
}

/** Only then can it be learnt afterwards whether a request that was never answered took effect. */
function leavesTrace(message: Message) {
  if (message.kind !== 'submit') return message.kind === 'cancel';
  return message.proof === 'signature' && !isOperators(message.order);
}

class Simulation {
  private readonly dice;
  private readonly model;
  private readonly world;
  private readonly power;
  private readonly referee;
  private readonly orders;
  private readonly races;
  private readonly network;
  private readonly incidents;
  private readonly population;
  private done = 0;

  constructor(
    private readonly server: TestServer,
    private readonly options: Options,
  ) {
    const dice = (this.dice = new Dice(options.seed));
    const model = (this.model = new Model(server.clock));
    const world = (this.world = new World(server));
    const referee = (this.referee = new Referee(model, world));
    this.population = 12 * Math.min(20, Math.ceil(options.operations / 5000));
    this.power = new Power(server);
    this.orders = new Orders(dice.for('orders'), model, world.town, bill => referee.issue(bill));
    this.races = new Races(dice.for('races'), model, world.town, this.orders);
    this.network = new Network(dice.for('network'), referee, 20 * this.population);
    this.incidents = new Incidents(dice.for('incidents'), model, world, referee);
  }

  async run() {
    const {operations, onAudit, stopWhen} = this.options;
    const {tally} = this.referee;
    await this.open();
    for (let round = 0; this.done < operations;) {
      await this.playRound(UPSETS[round++ % UPSETS.length]!);
      if (round % ROUNDS_BETWEEN_AUDITS > 0 && this.done < operations) continue;
      await this.comeToRestAndAudit();
      onAudit?.(this.done);
      if (stopWhen?.(tally)) break;
    }
    return tally;
  }

  private async open() {
    const {server, orders} = this;
    if (onPostgres) {
      // The database never crashes here, so waiting for its disk would show nothing.
      const name = new URL(server.postgres!.url).pathname.slice(1);
      await sql`alter database ${sql.id(name)} set synchronous_commit = off`.execute(server.ctx.db);
    }
    await server.restart();
    await this.world.town.populate(this.population);
    for (const person of this.world.town.people) {
      const topUp = orders.throughProvider('topup', person, 2 * AMOUNT_LIMIT, 'completes');
      this.referee.deliver(submit(topUp));
    }
    await this.finishRequests();
    await this.pause(LONGEST_POLL_WAIT);
    await this.world.town.refreshTokens();
  }

  private async playRound(upset: (typeof UPSETS)[number]) {
    await this.sendOrders();
    if (upset === 'restart') {
      this.referee.count('server: restarted');
      await this.server.restart();
    }
    await this.letTimePass(upset === 'crash in settling');

    this.world.provider.suffer();
    await this.incidents.contradict();
    await this.server.tick();
    await this.decideReviews(50);

    await this.world.town.refreshTokens();
    await this.runRaces(upset === 'crash in requests');
  }

  private async sendOrders() {
    this.troubleProvider();
    const size = this.population * OPERATIONS_PER_PERSON_IN_A_ROUND;
    const end = Math.min(this.options.operations, this.done + size);
    while (this.done < end) {
      this.network.send(this.orders.next());
      if (++this.done % OPERATIONS_BETWEEN_SAFEGUARDS === 0) this.incidents.changeSafeguard();
    }
    await this.finishRequests();
  }

  private async letTimePass(withCrash: boolean) {
    this.troubleProvider();
    const milliseconds = this.dice.pick(PAUSES);
    if (!withCrash) return this.pause(milliseconds);
    const {size} = this.model.money.awaited;
    await this.crash('settling', size, () => this.server.tick(milliseconds));
    await this.pause(0);
  }

  private async runRaces(withCrash: boolean) {
    const races = this.races.plan();
    await this.finishRequests();
    await (withCrash ? this.raceIntoCrash(races) : this.race(races));
    await this.finishRequests();
  }

  private start(races: Race[]) {
    this.done += races.flatMap(race => race.messages).filter(({kind}) => kind === 'submit').length;
    return Promise.all(races.map(race => this.referee.start(race)));
  }

  private async race(races: Race[]) {
    const outcomes = await this.start(races);
    for (const [index, race] of races.entries()) {
      this.referee.judge(race, outcomes[index]!);
      this.referee.count(
        `race: ${wasContested(race.name, outcomes[index]!) ? race.name : 'uncontested'}`,
      );
    }
  }

  private async raceIntoCrash(planned: Race[]) {
    const races = planned.map(race => ({...race, messages: race.messages.filter(leavesTrace)}));
    const replies = await this.crash('requests', 2 * races.length, () => this.start(races));
    for (const [index, race] of races.entries()) {
      const lost = await this.referee.judgeAfterCrash(race, replies[index]!);
      for (const message of lost) this.network.delay(message);
    }
  }

  /** `transactions` is about how many the work will commit. */
  private async crash<Result>(what: string, transactions: number, work: () => Promise<Result>) {
    const count = 1 + this.dice.below(Math.max(1, transactions) * STATEMENTS_PER_TRANSACTION);
    const moment = this.dice.pick([
      {statement: /./, count},
      {statement: /commit$/, count: Math.ceil(count / STATEMENTS_PER_TRANSACTION)},
    ]);
    const {result, interrupted} = await this.power.cutDuring(moment, work);
    this.referee.count(`server: crashed ${interrupted ? 'during' : 'after'} ${what}`);
    this.world.provider.suffer();
    return result;
  }

  private troubleProvider() {
    const {dice, referee} = this;
    const fault = dice.chance(40) ? dice.pick(PROVIDER_FAULTS) : undefined;
    if (fault) referee.count(`provider: ${fault}`);
    this.world.provider.suffer({
      fault,
      methods: dice.pick([['POST'], ['GET'], ['POST', 'GET']]),
      salt: dice.uuid(),
      count: event => referee.count(event),
    });
  }

  private async finishRequests() {
    await this.referee.finish();
    await this.server.ctx.background.idle();
    await this.stopOn([]);
  }

  /** The server decides when a verdict arrives, and the model what it must be. */
  private async pause(milliseconds: number) {
    await this.server.tick(milliseconds);
    const awaited = await readAwaited(this.server);
    for (const order of [...this.model.money.awaited.keys()]) {
      const isStuck = order.verdict === 'stalls' && milliseconds === DAY;
      if (isStuck || !awaited.has(this.world.labelOf(order))) this.incidents.hear(order);
    }
    await this.stopOn(await checkBalances(this.server, this.model));
  }

  private async decideReviews(percent: number) {
    await this.stopOn(await checkReviews(this.server, this.model, this.world));
    await this.incidents.workReviewQueue(percent);
    await this.finishRequests();
  }

  private async comeToRestAndAudit() {
    this.network.flush();
    await this.finishRequests();
    // At worst: send again, learn the verdict and ask for a refund, then learn of the refund.
    for (let step = 0; step < 3; step += 1) await this.pause(LONGEST_POLL_WAIT);
    await this.pause(DAY);
    await this.decideReviews(100);
    await this.world.provider.finishRefunds();
    await this.pause(LONGEST_POLL_WAIT);
    await this.world.town.refreshTokens();
    await sql`analyze`.execute(this.server.ctx.db);
    await this.stopOn(await checkAtRest(this.server));
    await this.stopOn(await checkBooks(this.server, this.model, this.world));
  }

  private async stopOn(found: string[]) {
    const faults = [...this.referee.faults.slice(0, 5), ...found];
    if (faults.length === 0) return;
    const all = new Set([...faults, ...(await checkBooks(this.server, this.model, this.world))]);
    throw new Error([`After ${this.done} operations, these rules broke:`, ...all].join('\n'));
  }
}

/** Returns how often each thing happened. A failure says how to run it again. */
export async function simulate(server: TestServer, options: Options) {
  try {
    return await new Simulation(server, options).run();
  } catch (cause) {
    const again = `SIMULATION_SEED=${options.seed} SIMULATION_OPERATIONS=${options.operations}`;
    throw new Error(`The simulation failed with ${again}\n${String(cause)}`, {cause});
  }
}
