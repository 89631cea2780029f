import {
  changePinSchema,
  deviceKeyRequestSchema,
  doneSchema,
  optionalPinSchema,
  pinRequestSchema,
  recoveryCodeSchema,
  recoveryRequestSchema,
  resetPinSchema,
  securityStatusSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {enrolDeviceKey} from './device-keys';
import {freeze, unfreeze} from './freeze';
import {cancelHold} from './holds';
import {changePin, replaceRecoveryCode, resetPin, setFirstPin} from './pins';
import {checkRecoveryCode} from './recovery-codes';
import {securityStatus} from './status';

const nothing = {200: doneSchema};
const newCode = {200: recoveryCodeSchema};
const done = (): Record<string, never> => ({});

export function approvalRoutes(api: Api, ctx: Context): void {
  api.get(
    '/me/security',
    {schema: {summary: 'Your PIN, freeze and hold', response: {200: securityStatusSchema}}},
    ({caller}) => securityStatus(ctx, caller),
  );

  api.post(
    '/me/pin',
    {schema: {summary: 'Set your first PIN', body: pinRequestSchema, response: newCode}},
    ({caller, body}) => setFirstPin(ctx, caller, body.pin),
  );

  api.post(
    '/me/pin/change',
    {schema: {summary: 'Change your PIN', body: changePinSchema, response: nothing}},
    ({caller, body}) => changePin(ctx, caller, body.pin, body.newPin).then(done),
  );

  api.post(
    '/me/pin/reset',
    {schema: {summary: 'Replace a forgotten PIN', body: resetPinSchema, response: newCode}},
    ({caller, body}) => resetPin(ctx, caller, body.recoveryCode, body.pin),
  );

  api.post(
    '/me/recovery-code',
    {schema: {summary: 'Replace your recovery code', body: pinRequestSchema, response: newCode}},
    ({caller, body}) => replaceRecoveryCode(ctx, caller, body.pin),
  );

  api.post(
    '/me/recovery-code/check',
    {
      schema: {
        summary: 'Prove this sign-in with the recovery code',
        body: recoveryRequestSchema,
        response: nothing,
      },
    },
    ({caller, body}) => checkRecoveryCode(ctx, caller, body.recoveryCode).then(done),
  );

  api.post(
    '/me/recovery-code/saved',
    {schema: {summary: 'Say that the recovery code is saved', response: nothing}},
    ({caller}) =>
      ctx.db
        .updateTable('pins')
        .set({recoveryCodeSaved: true})
        .where('userId', '=', caller.userId)
        .execute()
        .then(done),
  );

  api.post(
    '/me/device-key',
    {
      schema: {
        summary: "Enrol this device's biometric key",
        body: deviceKeyRequestSchema,
        response: nothing,
      },
    },
    ({caller, body}) => enrolDeviceKey(ctx, caller, body.publicKey, body.pin).then(done),
  );

  api.delete(
    '/me/device-key',
    {schema: {summary: "Remove this device's biometric key", response: nothing}},
    ({caller}) =>
      ctx.db
        .deleteFrom('deviceKeys')
        .where('sessionId', '=', caller.sessionId)
        .execute()
        .then(done),
  );

  api.post(
    '/me/freeze',
    {schema: {summary: 'Freeze outgoing money', response: nothing}},
    ({caller}) => freeze(ctx, caller).then(done),
  );

  api.post(
    '/me/unfreeze',
    {schema: {summary: 'Lift your freeze', body: optionalPinSchema, response: nothing}},
    ({caller, body}) => unfreeze(ctx, caller, body.pin).then(done),
  );

  api.post(
    '/me/hold/cancel',
    {schema: {summary: 'Undo a first PIN that a newer device set', response: nothing}},
    ({caller}) => cancelHold(ctx, caller).then(done),
  );
}
