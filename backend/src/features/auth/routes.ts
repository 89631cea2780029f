import {
  authStartedSchema,
  authStartSchema,
  authVerifySchema,
  doneSchema,
  noticesSeenSchema,
  pageSchema,
  passkeyVerifySchema,
  refreshRequestSchema,
  revokeRequestSchema,
  securityNoticeSchema,
  signInSchema,
  tokensSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {sendCode} from './codes';
import {signOut} from './devices';
import {readIdentifier} from './identifier';
import {dismissNotices, listNotices} from './notices';
import {passkeyRequestOptions} from './passkeys';
import {refreshSession} from './refresh';
import {signIn} from './sign-in';
import {readToken} from './tokens';

export function authRoutes(api: Api, ctx: Context): void {
  const config = {access: 'public'} as const;

  api.post(
    '/auth/start',
    {
      config,
      schema: {
        summary: 'Ask for a code, or for a passkey challenge',
        body: authStartSchema,
        response: {200: authStartedSchema},
      },
    },
    async ({body, ip}) => {
      const identifier = readIdentifier(body.identifier, body.country);
      if (body.method === 'passkey')
        return {passkeyOptions: passkeyRequestOptions(ctx, identifier)};
      await sendCode(ctx, identifier, body, ip);
      return {};
    },
  );

  api.post(
    '/auth/verify',
    {
      config,
      schema: {
        summary: 'Sign in with the code or a passkey',
        body: authVerifySchema.or(passkeyVerifySchema),
        response: {200: signInSchema},
      },
    },
    ({body}) => signIn(ctx, body),
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: {
        summary: 'Rotate the tokens',
        body: refreshRequestSchema,
        response: {200: tokensSchema},
      },
    },
    ({body}) => refreshSession(ctx, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {
      config: {access: 'before-profile'},
      schema: {summary: 'Sign this device out', response: {200: doneSchema}},
    },
    async ({caller}) => {
      await signOut(ctx, caller.sessionId);
      return {};
    },
  );

  api.post(
    '/auth/revoke',
    {
      config,
      schema: {
        summary: 'Sign out a device that has already dropped its other tokens',
        body: revokeRequestSchema,
        response: {200: doneSchema},
      },
    },
    async ({body}) => {
      await signOut(ctx, readToken(ctx, 'device', body.deviceToken).sid);
      return {};
    },
  );

  api.get(
    '/me/notices',
    {
      schema: {
        summary: 'What your other devices did, newest first',
        response: {200: pageSchema(securityNoticeSchema)},
      },
    },
    async ({caller}) => ({items: await listNotices(ctx.db, caller.sessionId), nextCursor: null}),
  );

  api.post(
    '/me/notices/seen',
    {
      schema: {
        summary: 'Dismiss notices on this device',
        body: noticesSeenSchema,
        response: {200: doneSchema},
      },
    },
    async ({caller, body}) => {
      await dismissNotices(ctx.db, caller.sessionId, body.ids);
      return {};
    },
  );
}
