import {PIN_TRIES, type SecurityStatus} from '@amps/core';
import type {Caller} from '../../platform/caller';
import type {Context} from '../../platform/context';
import {readUser} from '../people';
import {readPin} from './check-pin';
import {isFrozenByOperator} from './freeze';
import {needsRecoveryCode} from './guesses';
import {canCancelHold} from './holds';

export async function securityStatus(
  ctx: Context,
  {userId, sessionId}: Caller,
): Promise<SecurityStatus> {
  const {frozenAt, holdUntil} = await readUser(ctx.db, userId);
  const pin = await readPin(ctx.db, userId);
  const {proven, publicKey} = await ctx.db
    .selectFrom('sessions')
    .leftJoin('deviceKeys', 'deviceKeys.sessionId', 'sessions.id')
    .select(['proven', 'publicKey'])
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const ifAhead = (time?: Date | null): string | null =>
    time && time > ctx.clock.now() ? time.toISOString() : null;
  const lockedUntil = ifAhead(pin?.lockedUntil);
  return {
    hasPin: pin !== undefined,
    triesLeft: lockedUntil ? 0 : PIN_TRIES - (pin?.strikes ?? 0),
    lockedUntil,
    recoveryCodeSaved: pin?.recoveryCodeSaved ?? false,
    hasDeviceKey: publicKey !== null,
    frozen: frozenAt !== null,
    frozenByOperator: frozenAt !== null && (await isFrozenByOperator(ctx.db, userId)),
    holdUntil: ifAhead(holdUntil),
    canCancelHold: canCancelHold(ctx, pin, sessionId),
    recoveryRequired: await needsRecoveryCode(ctx.db, {userId, proven}),
  };
}
