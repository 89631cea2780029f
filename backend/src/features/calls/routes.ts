import {
  callSchema,
  callSyncRequestSchema,
  callSyncSchema,
  currentCallSchema,
  idParamsSchema,
  placeCallSchema,
} from '@amps/core';
import {z} from 'zod';
import type {Context} from '../../platform/context';
import {sendPage, type Api} from '../../platform/http';
import {notFound} from '../../platform/problem';
import {ROOM_PAGE, ROOM_POLICY} from './room/page';
import {answerCall, currentCall, hangUp, placeCall, syncCall} from './service';

const tags = ['Calls'];
const oneCall = {tags, params: idParamsSchema, response: {200: callSchema}};

export function callRoutes(api: Api, ctx: Context): void {
  api.post(
    '/calls',
    {
      schema: {
        tags,
        summary: 'Ring the other member',
        body: placeCallSchema,
        response: {200: callSchema},
      },
    },
    ({caller, body}) => placeCall(ctx, caller, body.conversationId),
  );

  api.get(
    '/calls/current',
    {
      schema: {
        tags,
        summary: 'The call that this device is on or could answer',
        response: {200: currentCallSchema},
      },
    },
    async ({caller}) => ({call: await currentCall(ctx, caller)}),
  );

  api.post('/calls/:id/answer', {schema: {...oneCall, summary: 'Answer'}}, ({caller, params}) =>
    answerCall(ctx, caller, params.id),
  );

  api.post(
    '/calls/:id/hang-up',
    {schema: {...oneCall, summary: 'Cancel, decline or end'}},
    ({caller, params}) => hangUp(ctx, caller, params.id),
  );

  api.post(
    '/calls/:id/sync',
    {
      schema: {
        ...oneCall,
        summary: 'Read the call, keep it alive and swap WebRTC signals',
        body: callSyncRequestSchema,
        response: {200: callSyncSchema},
      },
    },
    ({caller, params, body}) => syncCall(ctx, caller, params.id, body),
  );

  api.get(
    '/calls/room/:ticket',
    {
      config: {access: 'public'},
      schema: {
        tags,
        summary: "The page at a party's roomUrl",
        params: z.object({ticket: z.string()}),
      },
    },
    async ({params}, reply) => {
      const seat = await ctx.db
        .selectFrom('callSeats')
        .select('callId')
        .where('ticket', '=', params.ticket)
        .executeTakeFirst();
      if (!seat) throw notFound();
      return sendPage(reply, ROOM_PAGE, ROOM_POLICY);
    },
  );
}
