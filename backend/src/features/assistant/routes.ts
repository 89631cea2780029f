import {
  assistantHistorySchema,
  assistantReplySchema,
  assistantRequestSchema,
  pageQuerySchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {ask} from './ask';
import {listMessages} from './history';

export function assistantRoutes(api: Api, ctx: Context): void {
  api.post(
    '/assistant',
    {
      schema: {
        summary: 'Ask the assistant',
        body: assistantRequestSchema,
        response: {200: assistantReplySchema},
      },
    },
    ({caller, body}) => ask(ctx, caller.userId, body),
  );

  api.get(
    '/assistant/messages',
    {
      schema: {
        summary: 'Your chat with the assistant, newest first',
        querystring: pageQuerySchema,
        response: {200: assistantHistorySchema},
      },
    },
    ({caller, query}) => listMessages(ctx.db, caller.userId, query),
  );
}
