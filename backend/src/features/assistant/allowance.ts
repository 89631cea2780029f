import {ASSISTANT_DAILY_LIMIT} from '@amps/core';
import {dateInZone, endOfDay} from '../../platform/calendar';
import type {Db, Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';

interface Usage {
  used: number;
  resetsAt: Date;
}

/** Midnight is fixed by the day's first request, so changing country brings no fresh allowance. */
export async function readUsage(
  db: Db,
  userId: string,
  now: Date,
  timeZone: string,
): Promise<Usage> {
  const usage = await db
    .selectFrom('assistantUsage')
    .select(['used', 'resetsAt'])
    .where('userId', '=', userId)
    .where('resetsAt', '>', now)
    .executeTakeFirst();
  return usage ?? {used: 0, resetsAt: endOfDay(dateInZone(now, timeZone), timeZone)};
}

export function requireAllowance({used, resetsAt}: Usage): void {
  if (used >= ASSISTANT_DAILY_LIMIT)
    throw new Problem('assistant_limit', {retryAt: resetsAt.toISOString()});
}

/** Returns how many requests are left. The caller holds the user's lock. */
export async function spendAllowance(tx: Tx, userId: string, usage: Usage): Promise<number> {
  requireAllowance(usage);
  const spent = {...usage, used: usage.used + 1};
  await tx
    .insertInto('assistantUsage')
    .values({userId, ...spent})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(spent))
    .execute();
  return ASSISTANT_DAILY_LIMIT - spent.used;
}
