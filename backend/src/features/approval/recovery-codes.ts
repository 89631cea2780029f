import {cleanTyped, referenceToText} from '@amps/core';
import type {Caller} from '../../platform/caller';
import {after, DAY, HOUR} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {Problem} from '../../platform/problem';
import {randomCode, sha256} from '../../platform/random';
import {lockAccount} from '../auth';
import {readPin} from './check-pin';
import {markProven} from './guesses';
import type {PinRow} from './tables';

/** At five bits a character, 80 bits. */
const LENGTH = 16;
const WRONG_TRIES_PER_HOUR = 5;

/** Case, spacing and the look-alikes of 0 and 1 make no difference. */
function hashOf(typed: string): string {
  return sha256(
    cleanTyped(typed)
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}

export function newRecoveryCode(): {recoveryCode: string; recoveryHash: string} {
  const recoveryCode = referenceToText(randomCode(LENGTH));
  return {recoveryCode, recoveryHash: hashOf(recoveryCode)};
}

/** Who issued this code, if it is one of the account's. */
export function issuerOf(
  ctx: Context,
  pin: PinRow | undefined,
  typed: string,
): 'user' | 'operator' | undefined {
  const hash = hashOf(typed);
  if (hash === pin?.recoveryHash) return 'user';
  const unexpired = pin?.operatorCodeExpiresAt && pin.operatorCodeExpiresAt > ctx.clock.now();
  return unexpired && hash === pin.operatorCodeHash ? 'operator' : undefined;
}

/** Tries are counted per sign-in, so a thief cannot use up the owner's. */
export async function checkRecoveryCode(
  ctx: Context,
  caller: Caller,
  typed: string,
): Promise<void> {
  const refusal = await inTransaction(ctx.db, async tx => {
    const {id, wrongRecoveryCodes, recoveryTriesResetAt} = await lockAccount(tx, caller);
    const pin = await readPin(tx, caller.userId);
    if (!pin) throw new Problem('pin_not_set');

    const now = ctx.clock.now();
    const running = recoveryTriesResetAt !== null && recoveryTriesResetAt > now;
    const used = running ? wrongRecoveryCodes : 0;
    const resetAt = running ? recoveryTriesResetAt : after(now, HOUR);
    if (used >= WRONG_TRIES_PER_HOUR)
      throw new Problem('rate_limited', {retryAt: resetAt.toISOString()});
    if (issuerOf(ctx, pin, typed)) return markProven(tx, id);

    await tx
      .updateTable('sessions')
      .set({wrongRecoveryCodes: used + 1, recoveryTriesResetAt: resetAt})
      .where('id', '=', id)
      .execute();
    return new Problem('wrong_recovery_code', {triesLeft: WRONG_TRIES_PER_HOUR - used - 1});
  });
  if (refusal) throw refusal;
}

/** A code, not a switch: a switch would let in whichever sign-in came first, a thief's included. */
export async function issueOperatorCode(ctx: Context, tx: Tx, userId: string): Promise<string> {
  const {recoveryCode, recoveryHash} = newRecoveryCode();
  await tx
    .updateTable('pins')
    .set({operatorCodeHash: recoveryHash, operatorCodeExpiresAt: after(ctx.clock.now(), DAY)})
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new Problem('pin_not_set', {detail: 'That account has no PIN'}));
  return recoveryCode;
}
