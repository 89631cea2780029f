import type {Context} from '../platform/context';
import {afterCommit, prepare, together, type Tx} from '../platform/database';
import {Problem} from '../platform/problem';
import {lockOpenAccounts, openAndLockAccounts} from './accounts';
import {accountsOf, Books} from './books';
import {decideGroup, type Decision, type GroupState} from './decide';
import {announce} from './events';
import {readKeys} from './keys';
import {readHourlyUse} from './limits';
import {movementOf, type LedgerRequest, type PaymentOrder} from './orders';
import type {Payee, Payer} from './refusals';
import type {Payment} from './tables';
import {writeBooks} from './write';

const lockPayers = prepare<Payer>(`
  select id, display_name, frozen_at, hold_until, deleted_at from users
  where id = any($1::uuid[]) order by id for no key update`);

const findEndedSessions = prepare<{id: string}>(`
  select id from sessions where id = any($1::uuid[]) and ended_at is not null`);

const findPayees = prepare<Payee>(`
  select id, display_name from users
  where id = any($1::uuid[]) and deleted_at is null and handle is not null`);

function byId<Row extends {id: string}>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map(row => [row.id, row]));
}

/** Payees are read after the locks, so that an account which closed meanwhile is seen. */
async function lockBooks(
  tx: Tx,
  orders: PaymentOrder[],
): Promise<Pick<GroupState, 'books' | 'payees'>> {
  const refs = orders.flatMap(order => movementOf(order) ?? []).flatMap(accountsOf);
  const payeeIds = orders.flatMap(order => order.recipientId ?? []);
  const [locked, payees] = await together(lockOpenAccounts(tx, refs), findPayees(tx, payeeIds));
  if (locked) return {books: new Books(locked), payees: byId(payees)};
  const books = new Books(await openAndLockAccounts(tx, refs));
  return {books, payees: byId(await findPayees(tx, payeeIds))};
}

/** The one posting path. It locks paying users and then accounts, each in id order. */
export async function postGroup(
  ctx: Context,
  tx: Tx,
  requests: LedgerRequest[],
): Promise<Decision[]> {
  const orders = requests.filter(request => request.kind === 'pay').map(({key}) => key);
  const userIds = requests.map(({key}) => key.senderId);
  const keys = requests.map(({key}) => key.idempotencyKey);
  const sessionIds = orders.flatMap(order => order.sessionId ?? []);
  const [payers, endedSessions, usedKeys, hourlyUse, {books, payees}] = await together(
    lockPayers(tx, userIds).then(byId),
    // Whatever lifted a hold or a freeze while this waited may also have signed the device out.
    findEndedSessions(tx, sessionIds).then(rows => new Set(rows.map(({id}) => id))),
    // Only the holder of a payer's lock can use her keys or her allowance. Reading them before the
    // accounts are locked keeps a busy recipient's lock short.
    readKeys(tx, userIds, keys),
    readHourlyUse(tx, [...new Set(userIds)], ctx.clock.now()),
    lockBooks(tx, orders),
  );
  // After the locks, so that an account's entries are in time order.
  const now = ctx.clock.now();

  const limits = ctx.config;
  const state = {now, limits, books, payers, payees, endedSessions, hourlyUse, usedKeys};
  const {decisions, records, changes} = decideGroup(requests, state);
  await writeBooks(tx, now, books, records);
  afterCommit(tx, () => announce(ctx, changes));
  return decisions;
}

/**
 * Posts inside the caller's transaction, which has already locked its own rows. A refusal is
 * thrown and so rolled back: it is not final until `refusePayment` has stored it.
 */
export async function postPayment(
  ctx: Context,
  tx: Tx,
  order: PaymentOrder,
): Promise<{payment: Payment; isNew: boolean}> {
  const [{outcome, isNew}] = (await postGroup(ctx, tx, [{kind: 'pay', key: order}])) as [Decision];
  if (!(outcome instanceof Problem)) return {payment: outcome, isNew};
  throw isNew ? new Problem(outcome.code, {...outcome.facts, final: undefined}) : outcome;
}
