import {sql} from 'kysely';
import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {Books} from '../../src/ledger/books';
import {TestServer} from '../server';
import {RACE_NAMES} from './races';
import {simulate} from './simulation';

const USUAL = {seed: '1', operations: 5000};
// After a race, chance decides which rule a fault breaks first. This seed meets each fault sooner.
const BEFORE_ANY_RACE = {seed: '8', operations: 48};
const {SIMULATION_SEED, SIMULATION_OPERATIONS} = process.env;
const seed = SIMULATION_SEED ?? USUAL.seed;
const operations = Number(SIMULATION_OPERATIONS ?? USUAL.operations);
const isChosenRun = Boolean(SIMULATION_SEED ?? SIMULATION_OPERATIONS);

const SETTLED = ['completed', 'failed', 'mismatch'];
const MUST_HAPPEN = Object.entries({
  transfer: [
    ...['completed', 'insufficient_balance', 'amount_limit', 'hourly_limit', 'key_reused'],
    ...['wrong_pin', 'pin_locked', 'bad_signature', 'frozen', 'security_hold'],
  ],
  approved: ['by PIN'],
  cancel: ['key_cancelled', 'completed'],
  return: ['completed', 'not_returnable'],
  reversal: ['done', 'not_returnable'],
  invoice_payment: ['completed', 'invoice_paid'],
  'topup settled': SETTLED,
  'withdrawal settled': ['completed', 'failed'],
  'hosted_payment settled': [...SETTLED, 'reversed'],
  'payout settled': ['completed'],
  'mismatch decided': ['failed', 'refund'],
  'contradiction decided': ['completed', 'failed', 'dismiss'],
  'stuck decided': ['completed', 'failed'],
  freeze: ['done'],
  unfreeze: ['done'],
  operator_freeze: ['done'],
  operator_unfreeze: ['done'],
  reset_pin: ['done'],
  race: RACE_NAMES,
  network: ['repeated', 'late', 'request_lost', 'reply_lost'],
  provider: ['down', 'lose_request', 'lose_reply'],
  callback: ['lost', 'repeated'],
  server: ['restarted', 'crashed during requests', 'crashed during settling'],
  crash: ['answered', 'request_lost', 'reply_lost'],
}).flatMap(([subject, events]) => events.map(event => `${subject}: ${event}`));

const missingFrom = (tally: object) => MUST_HAPPEN.filter(event => !(event in tally));

// A busy machine can take many times longer than a quiet one.
vi.setConfig({testTimeout: 600_000});

let server: TestServer;
beforeEach(async () => {
  server = await new TestServer({env: {AMPS_LOG_LEVEL: 'error'}}).start();
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.close();
});

test.runIf(isChosenRun)('a chosen run keeps every rule', {timeout: 0}, async () => {
  expect(operations).toBeGreaterThan(0);
  const started = performance.now();
  const onAudit = (done: number) => {
    const seconds = Math.round((performance.now() - started) / 1000);
    console.log(`Every rule holds after ${done} operations and ${seconds} s`);
  };
  const tally = await simulate(server, {seed, operations, onAudit});
  console.table(Object.fromEntries(Object.entries(tally).sort()));
});

test.skipIf(isChosenRun)('every money action keeps every rule under every fault', async () => {
  // Who wins a race changes what follows, so the run lasts until everything has happened.
  const tally = await simulate(server, {
    ...USUAL,
    stopWhen: seen => missingFrom(seen).length === 0,
  });
  expect(missingFrom(tally)).toEqual([]);
});

describe.skipIf(isChosenRun)('it catches a ledger that', () => {
  async function spoilNewPayments(assignment: string) {
    const {db} = server.ctx;
    await sql
      .raw(
        `create function spoil() returns trigger language plpgsql as $$
         begin ${assignment}; return new; end $$`,
      )
      .execute(db);
    await sql`create trigger spoil before insert on payments for each row
      when (new.action = 'transfer') execute function spoil()`.execute(db);
  }

  async function expectToBreak(rule: string) {
    const failure = await simulate(server, BEFORE_ANY_RACE).then(() => 'It passed', String);
    expect(failure).toContain(`SIMULATION_SEED=${BEFORE_ANY_RACE.seed} `);
    expect(Number(/After (\d+)/.exec(failure)![1])).toBeLessThanOrEqual(BEFORE_ANY_RACE.operations);
    expect(failure).toContain(`\n${rule}: `);
  }

  test("forgets a transfer's key", async () => {
    await spoilNewPayments('new.idempotency_key = gen_random_uuid()');
    await expectToBreak('each key has at most one effect');
  });

  test('dates transfers too early for the hourly limit to see them', async () => {
    await spoilNewPayments(`new.created_at = new.created_at - interval '1 hour'`);
    await expectToBreak('no limit is passed');
  });

  test('credits one minor unit more than the provider collected', async () => {
    const {move} = Books.prototype;
    vi.spyOn(Books.prototype, 'move').mockImplementation(function (this: Books, step, movement) {
      const extra = movement.from.kind === 'clearing' ? 1 : 0;
      move.call(this, step, {...movement, amountMinor: movement.amountMinor + extra});
    });
    await expectToBreak("the provider's books match ours");
  });
});
