import {
  blockRequestSchema,
  conversationSchema,
  idParamsSchema,
  messageParamsSchema,
  messageSchema,
  messageSeenSchema,
  messagesQuerySchema,
  openConversationSchema,
  pageQuerySchema,
  pageSchema,
  sendMessageSchema,
} from '@amps/core';
import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {onSocketRequest, type UserSocket} from '../../platform/sockets';
import {deleteForMe, openConversation, setBlocked} from './changes';
import {listConversations, listMessages, readConversation} from './reading';
import {markSeen} from './seen';
import {sendMessage} from './sending';

export function chatRoutes(api: Api, ctx: Context): void {
  const response = {200: conversationSchema};

  api.post(
    '/conversations',
    {
      schema: {
        summary: 'Open the conversation with a user',
        body: openConversationSchema,
        response,
      },
    },
    async ({caller: {userId}, body}) =>
      readConversation(ctx.db, await openConversation(ctx, userId, body.userId), userId),
  );

  api.get(
    '/conversations',
    {
      schema: {
        summary: 'Your conversations, latest first',
        querystring: pageQuerySchema,
        response: {200: pageSchema(conversationSchema)},
      },
    },
    ({caller, query}) => listConversations(ctx.db, caller.userId, query),
  );

  api.get(
    '/conversations/:id',
    {schema: {summary: 'One conversation', params: idParamsSchema, response}},
    ({caller, params}) => readConversation(ctx.db, params.id, caller.userId),
  );

  api.get(
    '/conversations/:id/messages',
    {
      schema: {
        summary: "A conversation's messages",
        params: idParamsSchema,
        querystring: messagesQuerySchema,
        response: {200: pageSchema(messageSchema)},
      },
    },
    ({caller, params, query}) => listMessages(ctx.db, params.id, caller.userId, query),
  );

  api.delete(
    '/conversations/:id/messages/:seq',
    {schema: {summary: 'Delete a message for yourself', params: messageParamsSchema, response}},
    async ({caller: {userId}, params: {id, seq}}) => {
      await deleteForMe(ctx, id, userId, seq);
      return readConversation(ctx.db, id, userId);
    },
  );

  api.put(
    '/conversations/:id/block',
    {
      schema: {
        summary: 'Block or unblock the other member',
        params: idParamsSchema,
        body: blockRequestSchema,
        response,
      },
    },
    async ({caller: {userId}, params: {id}, body}) => {
      await setBlocked(ctx, id, userId, body.blocked);
      return readConversation(ctx.db, id, userId);
    },
  );
}

export function chatEvents(socket: UserSocket, ctx: Context): void {
  const {userId, sessionId} = socket.data;
  onSocketRequest(ctx, socket, 'message:send', sendMessageSchema, async request => ({
    message: await sendMessage(ctx, {senderId: userId, sessionId, request}),
  }));
  onSocketRequest(ctx, socket, 'message:seen', messageSeenSchema, async seen => {
    await markSeen(ctx, {...seen, userId});
    return {};
  });
}
