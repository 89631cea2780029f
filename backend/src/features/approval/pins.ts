import {isWeakPin} from '@amps/core';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {inTransaction} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {endSessions, lockAccount, notifyOtherDevices} from '../auth';
import {readPin, withPin} from './check-pin';
import {removeDeviceKeys} from './device-keys';
import {markProven} from './guesses';
import {assertPinUndisputed, isFunded, startHold} from './holds';
import {pinHashOf} from './pin-hash';
import {checkRecoveryCode, issuerOf, newRecoveryCode} from './recovery-codes';
import {inSingleFile} from './single-file';

interface Issued {
  recoveryCode: string;
}

function assertStrong(pin: string): void {
  if (isWeakPin(pin)) throw new Problem('weak_pin');
}

export async function setFirstPin(ctx: Context, caller: Caller, pin: string): Promise<Issued> {
  const {userId} = caller;
  if (await readPin(ctx.db, userId)) throw new Problem('pin_already_set');
  assertStrong(pin);
  const pinHash = await inSingleFile(userId, () => pinHashOf(ctx, pin));
  const {recoveryCode, recoveryHash} = newRecoveryCode();

  await inTransaction(ctx.db, async tx => {
    const session = await lockAccount(tx, caller);
    // Whoever holds the SIM can sign in, and could otherwise set a PIN and empty the wallet.
    const suspect = !session.createdAccount && (await isFunded(tx, userId));
    const claim = suspect
      ? {claimedBy: session.id, claimEndsAt: await startHold(ctx, tx, userId)}
      : {};
    await tx
      .insertInto('pins')
      .values({userId, pinHash, recoveryHash, ...claim})
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Problem('pin_already_set'));
    await markProven(tx, session.id);
    await notifyOtherDevices(ctx, tx, session, suspect ? 'first_pin_hold' : 'pin_changed');
  });
  return {recoveryCode};
}

export async function changePin(
  ctx: Context,
  caller: Caller,
  pin: string,
  newPin: string,
): Promise<void> {
  assertStrong(newPin);
  const pinHash = await inSingleFile(caller.userId, () => pinHashOf(ctx, newPin));
  await withPin(ctx, caller, pin, async (tx, session) => {
    await tx.updateTable('pins').set({pinHash}).where('userId', '=', caller.userId).execute();
    await notifyOtherDevices(ctx, tx, session, 'pin_changed');
  });
}

export function replaceRecoveryCode(ctx: Context, caller: Caller, pin: string): Promise<Issued> {
  return withPin(ctx, caller, pin, async tx => {
    const {recoveryCode, recoveryHash} = newRecoveryCode();
    await tx
      .updateTable('pins')
      .set({recoveryHash, recoveryCodeSaved: false})
      .where('userId', '=', caller.userId)
      .execute();
    return {recoveryCode};
  });
}

/** Works during a lockout, and leaves this device as the only way in. */
export async function resetPin(
  ctx: Context,
  caller: Caller,
  typedCode: string,
  pin: string,
): Promise<Issued> {
  const {userId, sessionId} = caller;
  assertStrong(pin);
  await checkRecoveryCode(ctx, caller, typedCode);
  const pinHash = await inSingleFile(userId, () => pinHashOf(ctx, pin));
  const {recoveryCode, recoveryHash} = newRecoveryCode();

  await inTransaction(ctx.db, async tx => {
    await lockAccount(tx, caller);
    // Read again under the lock, so that one code resets once.
    const current = await readPin(tx, userId);
    const issuer = issuerOf(ctx, current, typedCode);
    if (!issuer) throw new Problem('wrong_recovery_code');
    if (issuer === 'user') assertPinUndisputed(ctx, current);

    await tx.deleteFrom('pins').where('userId', '=', userId).execute();
    await tx.insertInto('pins').values({userId, pinHash, recoveryHash}).execute();
    await tx.deleteFrom('passkeys').where('userId', '=', userId).execute();
    await removeDeviceKeys(tx, userId);
    await endSessions(ctx, tx, userId, ['!=', sessionId]);
    await startHold(ctx, tx, userId);
  });
  return {recoveryCode};
}
