import {sql} from 'kysely';
import type {TestServer} from '../server';
import type {Model} from './model';
import {AMOUNT_LIMIT, HOURLY_LIMIT} from './model/rules';
import type {World} from './world';

/** Matches `World.labelOf`. */
const LABEL = `case when action in ('reversal', 'hosted_payment') then action || ' of ' || related_id
  when action = 'payout' then reference else idempotency_key::text end`;

/** Each query lists the things that break one rule. */
const QUERIES = {
  'money is conserved': `
    select currency from accounts group by currency having sum(balance_minor) <> 0`,

  'no balance is negative': `
    select name from accounts left join entries on account_id = id
    where user_id is not null group by name
    having least(min(balance_minor), min(balance_after_minor)) < 0`,

  'each key has at most one effect': `
    select case when action = 'transfer' then note else ${LABEL} end from payments
    where status <> 'refused' group by 1 having count(*) > 1`,

  'no limit is passed': `
    select reference from (
      select reference, amount_minor, lag(created_at, ${HOURLY_LIMIT}) over (
        partition by user_id, action = 'withdrawal' order by created_at
      ) > created_at - interval '1 hour' as too_soon
      from payments
      where status <> 'refused' and action in ('transfer', 'invoice_payment', 'withdrawal')
    ) as counted where too_soon or amount_minor > ${AMOUNT_LIMIT}`,
};

const UNDECIDED = `
  select reference from provider_requests where state = 'open'
  union all select reference from provider_reviews join provider_requests on id = request_id
    where closed_at is null`;

const LEFT_OVER = `
  select reference from payments where status = 'pending'
  union all ${UNDECIDED}
  union all select name from accounts where kind in ('held', 'suspense') and balance_minor <> 0`;

async function rowsOf(server: TestServer, query: string) {
  const {rows} = await sql.raw<object>(query).execute(server.ctx.db);
  return rows.map(row => Object.values(row));
}

async function mapOf<Value>(server: TestServer, query: string) {
  return new Map((await rowsOf(server, query)) as [string, Value][]);
}

function differences<Value>(ours: Map<string, Value>, theirs: Map<string, Value>, absent: Value) {
  return [...new Set([...ours.keys(), ...theirs.keys()])]
    .map(name => [name, ours.get(name) ?? absent, theirs.get(name) ?? absent])
    .filter(([, found, expected]) => found !== expected)
    .map(([name, found, expected]) => `${name} is ${found}, not ${expected}`);
}

function broken(rule: string, examples: unknown[]) {
  return examples.length > 0 ? [`${rule}: ${examples.slice(0, 3).join('; ')}`] : [];
}

/** Payment by payment, leaving out those that are still undecided. */
async function providerDifferences(server: TestServer, world: World) {
  const ours = await mapOf<number>(
    server,
    `select reference, -sum(entries.amount_minor)::bigint as taken from entries
     join accounts on accounts.id = account_id and kind = 'clearing'
     join payments on payments.id = payment_id group by reference`,
  );
  const theirs = world.provider.takings();
  const open = await rowsOf(server, UNDECIDED);
  for (const [reference] of open) for (const books of [ours, theirs]) books.delete(reference);
  return differences(ours, theirs, 0);
}

/** The labels of the payments that await the provider. */
export async function readAwaited(server: TestServer) {
  const query = `select ${LABEL} from payments where id in (
    select payment_id from provider_requests where state = 'open') and status = 'pending'`;
  return new Set<string>((await rowsOf(server, query)).flat());
}

export async function checkBalances(server: TestServer, model: Model) {
  const balances = await mapOf<number>(
    server,
    `select name, balance_minor from accounts where kind in ('available', 'held', 'losses')`,
  );
  return broken("balances match the model's", differences(balances, model.money.balances, 0));
}

export async function checkReviews(server: TestServer, model: Model, world: World) {
  const queue = (await server.operate('reviews')).report as {reference: string; cause: string}[];
  const causes = new Map<string, string>();
  for (const {reference, cause} of queue) {
    causes.set(reference, causes.has(reference) ? 'listed twice' : cause);
  }
  const expected = new Map<string, string>();
  for (const [order, cause] of model.money.reviews) expected.set(world.referenceOf(order), cause);
  return broken("the review queue matches the model's", differences(causes, expected, 'absent'));
}

export async function checkBooks(server: TestServer, model: Model, world: World) {
  const faults = await checkBalances(server, model);
  for (const [rule, query] of Object.entries(QUERIES)) {
    faults.push(...broken(rule, await rowsOf(server, query)));
  }
  // The difference that rounds a payout up is a payment of its own, and shows in the losses.
  const payments = await mapOf<string>(
    server,
    `select ${LABEL}, concat_ws(' ', status, amount_minor, currency) as summary
     from payments where status <> 'refused' and target <> 'rounding'`,
  );
  const expected = [...model.money.payments].map(
    ([order, {status, amountMinor}]) =>
      [world.labelOf(order), `${status} ${amountMinor} ${order.currency}`] as const,
  );
  const invoices = await mapOf<string>(
    server,
    `select id, status from invoices where status = 'paid'`,
  );
  const paid = [...model.money.paidBills.keys()].map(
    bill => [world.invoiceIdOf(bill)!, 'paid'] as const,
  );
  const audit = (await server.ledgerFaults()).map(({rule}) => rule);
  return [
    ...faults,
    ...broken("payments match the model's", differences(payments, new Map(expected), 'absent')),
    ...broken("invoices match the model's", differences(invoices, new Map(paid), 'unpaid')),
    ...broken("the provider's books match ours", await providerDifferences(server, world)),
    ...broken("the ledger's own audit passes", audit),
  ];
}

export async function checkAtRest(server: TestServer) {
  return broken('nothing is left waiting', await rowsOf(server, LEFT_OVER));
}
