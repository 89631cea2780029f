import {sql} from 'kysely';
import {after} from './clock';
import type {Context} from './context';
import type {Db} from './database';
import {Problem} from './problem';
import {sha256} from './random';

declare module './database/tables' {
  interface Tables {
    rateLimits: {bucket: string; used: number; resetsAt: Date};
  }
}

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use across all processes, and throws `rate_limited` past the limit. */
export async function spendRateLimit(
  ctx: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = ctx.clock.now();
  const fresh = {used: 1, resetsAt: after(now, limit.windowMs)};
  const expired = sql`rate_limits.resets_at <= ${now}`;
  const {used, resetsAt} = await ctx.db
    .insertInto('rateLimits')
    .values({bucket: `${limit.name}:${sha256(subject)}`, ...fresh})
    .onConflict(conflict =>
      conflict.column('bucket').doUpdateSet({
        used: sql`case when ${expired} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${expired} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (used > limit.max) throw new Problem('rate_limited', {retryAt: resetsAt.toISOString()});
}

export async function sweepRateLimits(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now).execute();
}
