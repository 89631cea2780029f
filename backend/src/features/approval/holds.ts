import {readBalances} from '../../ledger';
import type {Caller} from '../../platform/caller';
import {after, DAY} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction, type Db, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {endSessions, lockAccount} from '../auth';
import {readPin} from './check-pin';
import {removeDeviceKeys} from './device-keys';
import type {PinRow} from './tables';

export async function isFunded(db: Db, userId: string): Promise<boolean> {
  return (await readBalances(db, userId)).some(
    ({availableMinor, heldMinor}) => availableMinor + heldMinor > 0,
  );
}

/** Stops outgoing money for 24 hours, and says until when. */
export async function startHold(ctx: Context, tx: Tx, userId: string): Promise<Date> {
  const holdUntil = after(ctx.clock.now(), DAY);
  await tx.updateTable('users').set({holdUntil}).where('id', '=', userId).execute();
  return holdUntil;
}

function claimEnd(ctx: Context, pin: PinRow | undefined): Date | undefined {
  return pin?.claimEndsAt && pin.claimEndsAt > ctx.clock.now() ? pin.claimEndsAt : undefined;
}

/** A first PIN that can still be undone shuts nobody out, whichever sign-in presents it. */
export function assertPinUndisputed(ctx: Context, pin: PinRow | undefined): void {
  const end = claimEnd(ctx, pin);
  if (end) throw new Problem('first_pin_hold', {retryAt: end.toISOString()});
}

export function canCancelHold(ctx: Context, pin: PinRow | undefined, sessionId: string): boolean {
  return claimEnd(ctx, pin) !== undefined && sessionId < (pin?.claimedBy ?? '');
}

/** Undoes a later sign-in's first PIN, and all that newer sign-ins could use to come back. */
export function cancelHold(ctx: Context, caller: Caller): Promise<void> {
  const {userId, sessionId} = caller;
  return inTransaction(ctx.db, async tx => {
    await lockAccount(tx, caller);
    if (!canCancelHold(ctx, await readPin(tx, userId), sessionId))
      throw new Problem('hold_not_cancellable');
    await tx.deleteFrom('pins').where('userId', '=', userId).execute();
    await tx.updateTable('users').set({holdUntil: null}).where('id', '=', userId).execute();
    await tx
      .updateTable('sessions')
      .set({proven: false, wrongPins: 0})
      .where('userId', '=', userId)
      .execute();
    await tx
      .deleteFrom('passkeys')
      .where('userId', '=', userId)
      .where('sessionId', '>', sessionId)
      .execute();
    await removeDeviceKeys(tx, userId);
    await endSessions(ctx, tx, userId, ['>', sessionId]);
  });
}
