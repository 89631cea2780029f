import {PIN_TRIES} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {after, MINUTE} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {pinMatches} from './pin-hash';
import './tables';

const LOCKOUT = 30 * MINUTE;

export function assertNotLocked(ctx: Context, lockedUntil: Date | null): void {
  if (lockedUntil && lockedUntil > ctx.clock.now()) {
    throw new Problem('pin_locked', {lockedUntil: lockedUntil.toISOString()});
  }
}

/**
 * The hash is computed outside any lock. Its verdict, right or wrong, then waits for the same row
 * lock and counts only if the account is still unlocked, so parallel guesses get five tries.
 */
export async function checkPin(ctx: Context, {userId}: Caller, pin: string): Promise<void> {
  const before = await ctx.db
    .selectFrom('pins')
    .select(['pinHash', 'lockedUntil'])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => new Problem('pin_not_set'));
  assertNotLocked(ctx, before.lockedUntil);
  const isRight = await pinMatches(ctx, before.pinHash, pin);

  const refusal = await inTransaction(ctx.db, async tx => {
    const row = await tx.selectFrom('pins').selectAll().where('userId', '=', userId).forUpdate().executeTakeFirst();
    if (row?.pinHash !== before.pinHash) throw new Problem('busy', {detail: 'The PIN has just changed'});
    assertNotLocked(ctx, row.lockedUntil);
    if (isRight && row.strikes === 0) return undefined;
    const strikes = isRight ? 0 : row.strikes + 1;
    const lockedUntil = strikes >= PIN_TRIES ? after(ctx.clock.now(), LOCKOUT) : null;
    await tx.updateTable('pins').set({strikes: lockedUntil ? 0 : strikes, lockedUntil}).where('userId', '=', userId).execute();
    return isRight ? undefined : new Problem('wrong_pin', {triesLeft: PIN_TRIES - strikes, lockedUntil: lockedUntil?.toISOString()});
  });
  if (refusal) throw refusal;
}
