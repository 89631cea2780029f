import {
  accountHolderSchema,
  doneSchema,
  holderRequestSchema,
  idParamsSchema,
  pageSchema,
  railParamsSchema,
  railSchema,
  savedDestinationSchema,
  topupRequestSchema,
  transactionSchema,
  withdrawalRequestSchema,
} from '@amps/core';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {forgetDestination, holderOf, listDestinations} from './destinations';
import {topUp, withdraw} from './payments';
import {CALLBACK_PATH} from './poller';
import {railOf} from './rails';
import {promptPoll} from './requests';

function callbackRoute(api: Api, ctx: Context): void {
  // A callback is unsigned, so its body is never read, whatever it claims to be.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, _body, done) => done(null));
  api.put(
    `${CALLBACK_PATH}/:secret`,
    {
      config: {access: 'public'},
      schema: {
        summary: 'A provider has news, so we ask it',
        params: z.object({secret: z.string().regex(/^\w+$/)}),
      },
    },
    async ({params}, reply) => {
      await promptPoll(ctx, 'callbackSecret', params.secret);
      return reply.code(204).send();
    },
  );
}

export async function fundingRoutes(api: Api, ctx: Context): Promise<void> {
  const response = {200: transactionSchema};

  api.post(
    '/topups',
    {
      schema: {
        summary: 'Add money from a mobile-money account',
        body: topupRequestSchema,
        response,
      },
    },
    ({caller, body}) => topUp(ctx, caller, body),
  );

  api.post(
    '/withdrawals',
    {
      schema: {
        summary: 'Withdraw to mobile money or a bank',
        body: withdrawalRequestSchema,
        response,
      },
    },
    ({caller, body}) => withdraw(ctx, caller, body),
  );

  api.get(
    '/rails/:currency',
    {
      schema: {
        summary: 'Whether, and in what amounts, a currency can enter and leave',
        params: railParamsSchema,
        response: {200: railSchema},
      },
    },
    async ({params}) => railOf(ctx, params.currency),
  );

  api.post(
    '/destinations/holder',
    {
      schema: {
        summary: 'The name on an outside account',
        body: holderRequestSchema,
        response: {200: accountHolderSchema},
      },
    },
    ({caller, body}) => holderOf(ctx, caller.userId, body),
  );

  api.get(
    '/destinations',
    {
      schema: {
        summary: 'The outside accounts used most recently',
        response: {200: pageSchema(savedDestinationSchema)},
      },
    },
    async ({caller}) => ({items: await listDestinations(ctx.db, caller.userId), nextCursor: null}),
  );

  api.delete(
    '/destinations/:id',
    {
      schema: {
        summary: 'Forget an outside account',
        params: idParamsSchema,
        response: {200: doneSchema},
      },
    },
    async ({caller, params}) => {
      await forgetDestination(ctx.db, caller.userId, params.id);
      return {};
    },
  );

  await api.register(async scope => callbackRoute(scope as unknown as Api, ctx));
}
