import {
  addPasskeySchema,
  deviceSchema,
  doneSchema,
  idParamsSchema,
  optionalPinSchema,
  pageSchema,
  passkeyCreationOptionsSchema,
  passkeySchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {withPin} from '../approval';
import {addPasskey, listDevices, listPasskeys, passkeyCreationOptions} from '../auth';
import {deleteAccount} from './deletion';
import {signOutDevice} from './sign-out';

export function accountRoutes(api: Api, ctx: Context): void {
  const guarded = {body: optionalPinSchema, response: {200: doneSchema}};

  api.get(
    '/me/devices',
    {schema: {summary: 'Where you are signed in', response: {200: pageSchema(deviceSchema)}}},
    async ({caller}) => ({
      items: await listDevices(ctx, caller),
      nextCursor: null,
    }),
  );

  api.post(
    '/me/devices/:id/sign-out',
    {schema: {summary: 'Sign a device out', params: idParamsSchema, ...guarded}},
    async ({caller, params, body}) => {
      await signOutDevice(ctx, caller, params.id, body.pin);
      return {};
    },
  );

  api.get(
    '/me/passkeys',
    {schema: {summary: 'Your passkeys', response: {200: pageSchema(passkeySchema)}}},
    async ({caller}) => ({
      items: await listPasskeys(ctx.db, caller.userId),
      nextCursor: null,
    }),
  );

  api.post(
    '/me/passkeys/options',
    {
      schema: {
        summary: 'Begin adding a passkey',
        body: optionalPinSchema,
        response: {200: passkeyCreationOptionsSchema},
      },
    },
    ({caller, body}) =>
      withPin(ctx, caller, body.pin, tx => passkeyCreationOptions(ctx, tx, caller)),
  );

  api.post(
    '/me/passkeys',
    {
      schema: {
        summary: 'Finish adding a passkey',
        body: addPasskeySchema,
        response: {200: doneSchema},
      },
    },
    async ({caller, body}) => {
      await addPasskey(ctx, caller, body.passkey);
      return {};
    },
  );

  api.post(
    '/me/passkeys/:id/remove',
    {schema: {summary: 'Remove a passkey', params: idParamsSchema, ...guarded}},
    async ({caller, params, body}) => {
      await withPin(ctx, caller, body.pin, tx =>
        tx
          .deleteFrom('passkeys')
          .where('id', '=', params.id)
          .where('userId', '=', caller.userId)
          .returning('id')
          .executeTakeFirstOrThrow(notFound),
      );
      return {};
    },
  );

  api.post(
    '/me/delete',
    {schema: {summary: 'Delete your account', ...guarded}},
    async ({caller, body}) => {
      await deleteAccount(ctx, caller, body.pin);
      return {};
    },
  );
}
