import {deviceKeyRequestSchema, doneSchema, isWeakPin, PIN_TRIES, pinRequestSchema, recoveryCodeSchema, referenceToText, securityStatusSchema} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {Problem} from '../../platform/problem';
import {randomCode, sha256} from '../../platform/random';
import {readUser} from '../people';
import {checkPin} from './check-pin';
import {assertUsableKey} from './device-keys';
import {hashPin} from './pin-hash';

export function approvalRoutes(api: Api, ctx: Context): void {
  api.get('/me/security', {schema: {summary: 'Your PIN, freeze and hold', response: {200: securityStatusSchema}}}, async ({caller}) => {
    const user = await readUser(ctx.db, caller.userId);
    const pin = await ctx.db.selectFrom('pins').selectAll().where('userId', '=', caller.userId).executeTakeFirst();
    const key = await ctx.db.selectFrom('deviceKeys').select('sessionId').where('sessionId', '=', caller.sessionId).executeTakeFirst();
    const ifAhead = (time?: Date | null): string | null => (time && time > ctx.clock.now() ? time.toISOString() : null);
    return {
      hasPin: pin !== undefined,
      triesLeft: PIN_TRIES - (pin?.strikes ?? 0),
      lockedUntil: ifAhead(pin?.lockedUntil),
      recoveryCodeSaved: pin?.recoveryCodeSaved ?? false,
      hasDeviceKey: key !== undefined,
      frozen: user.frozenAt !== null,
      frozenByOperator: false,
      holdUntil: ifAhead(user.holdUntil),
      canCancelHold: false,
      recoveryRequired: false,
    };
  });

  api.post('/me/pin', {schema: {summary: 'Set your first PIN', body: pinRequestSchema, response: {200: recoveryCodeSchema}}}, async ({caller, body}) => {
    if (isWeakPin(body.pin)) throw new Problem('weak_pin');
    const code = randomCode(16);
    await ctx.db
      .insertInto('pins')
      .values({userId: caller.userId, pinHash: await hashPin(ctx, body.pin), recoveryHash: sha256(code)})
      .onConflict(conflict => conflict.doNothing())
      .returning('userId')
      .executeTakeFirstOrThrow(() => new Problem('pin_already_set'));
    return {recoveryCode: referenceToText(code)};
  });

  api.post('/me/recovery-code/saved', {schema: {summary: 'Say that the recovery code is saved', response: {200: doneSchema}}}, async ({caller}) => {
    await ctx.db.updateTable('pins').set({recoveryCodeSaved: true}).where('userId', '=', caller.userId).execute();
    return {};
  });

  api.post('/me/device-key', {schema: {summary: "Enrol this device's biometric key", body: deviceKeyRequestSchema, response: {200: doneSchema}}}, async ({caller, body}) => {
    assertUsableKey(body.publicKey);
    await checkPin(ctx, caller, body.pin);
    const key = {publicKey: body.publicKey, createdAt: ctx.clock.now()};
    await ctx.db
      .insertInto('deviceKeys')
      .values({sessionId: caller.sessionId, ...key})
      .onConflict(conflict => conflict.column('sessionId').doUpdateSet(key))
      .execute();
    return {};
  });
}
