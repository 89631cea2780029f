import {DEFAULT_AMOUNT_LIMIT_MINOR, paymentActionSchema, type Allowance} from '@amps/core';
import {after, HOUR} from '../platform/clock';
import type {Config} from '../platform/config';
import type {Context} from '../platform/context';
import {prepare, type Db} from '../platform/database';
import {ACTIONS, type Counter} from './orders';

export type Limits = Pick<Config, 'amountLimits' | 'hourlyLimit'>;

/** A user's accepted payments in the last hour. */
export interface HourlyUse {
  transfers: number;
  withdrawals: number;
  oldestTransfers: Date | null;
  oldestWithdrawals: Date | null;
}

function countedAs(counter: Counter): string {
  const actions = paymentActionSchema.options.filter(action => ACTIONS[action].counter === counter);
  return `filter (where action in ('${actions.join("', '")}'))`;
}

const countSince = prepare<HourlyUse & {userId: string}>(`
  select user_id, used.* from unnest($1::uuid[]) as user_id, lateral (
    select count(*) ${countedAs('transfers')}::integer as transfers,
           count(*) ${countedAs('withdrawals')}::integer as withdrawals,
           min(created_at) ${countedAs('transfers')} as oldest_transfers,
           min(created_at) ${countedAs('withdrawals')} as oldest_withdrawals
    from payments where sender_id = user_id.user_id and created_at > $2
  ) as used`);

export async function readHourlyUse(
  db: Db,
  userIds: string[],
  now: Date,
): Promise<Map<string, HourlyUse>> {
  const rows = await countSince(db, userIds, after(now, -HOUR));
  return new Map(rows.map(row => [row.userId, row]));
}

export function amountLimitOf(limits: Limits, currency: string): number {
  return limits.amountLimits[currency] ?? DEFAULT_AMOUNT_LIMIT_MINOR;
}

export function allowanceOf(
  limits: Limits,
  use: HourlyUse,
  counter: Counter,
  now: Date,
): Allowance {
  const left = Math.max(0, limits.hourlyLimit - use[counter]);
  const oldest = counter === 'transfers' ? use.oldestTransfers : use.oldestWithdrawals;
  const nextAt = left > 0 ? null : after(oldest ?? now, HOUR).toISOString();
  return {perHour: limits.hourlyLimit, left, nextAt};
}

export async function readAllowances(
  ctx: Context,
  userId: string,
): Promise<Record<Counter, Allowance>> {
  const now = ctx.clock.now();
  const use = (await readHourlyUse(ctx.db, [userId], now)).get(userId) as HourlyUse;
  return {
    transfers: allowanceOf(ctx.config, use, 'transfers', now),
    withdrawals: allowanceOf(ctx.config, use, 'withdrawals', now),
  };
}
