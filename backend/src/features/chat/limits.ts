import {MESSAGES_PER_MINUTE} from '@amps/core';
import {LRUCache} from 'lru-cache';
import {after, HOUR, MINUTE} from '../../platform/clock';
import {perContext, type Context} from '../../platform/context';
import {Problem} from '../../platform/problem';
import type {RateLimit} from '../../platform/rate-limit';

export const NEW_CONVERSATIONS: RateLimit = {name: 'new-conversation', max: 300, windowMs: HOUR};

const windowsOf = perContext(
  () => new LRUCache<string, {used: number; resetsAt: Date}>({max: 50_000}),
);

/** Counted in each process: a shared count would cost more than the message that it guards. */
export function spendMessageAllowance(ctx: Context, userId: string): void {
  const now = ctx.clock.now();
  let window = windowsOf(ctx).get(userId);
  if (!window || window.resetsAt <= now) {
    window = {used: 0, resetsAt: after(now, MINUTE)};
    windowsOf(ctx).set(userId, window);
  }
  window.used += 1;
  if (window.used > MESSAGES_PER_MINUTE)
    throw new Problem('rate_limited', {retryAt: window.resetsAt.toISOString()});
}
