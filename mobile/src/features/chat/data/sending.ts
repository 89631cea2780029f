import type {Message, ProblemDocument, SendMessageRequest} from '@amps/core';
import {ApiError, socket} from '@api';
import {discardPhoto, uploadPhoto} from '@features/media';
import {newId} from '@services/ids';
import {outbox, type OutboxKind, type OutboxSender} from '@services/outbox';
import {outgoingSchema, type Outgoing} from '../domain/outgoing';
import {storeMessage} from './incoming';

const CONNECT_TIMEOUT_MS = 10_000;
const ACK_TIMEOUT_MS = 10_000;

export const outgoingMessage: OutboxKind<Outgoing> = {
  name: 'message.send',
  schema: outgoingSchema,
  release: ({photo}) => photo && discardPhoto(photo),
};

export function queueMessage(
  conversationId: string,
  content: Pick<Outgoing, 'body' | 'refId' | 'photo'>,
): Promise<void> {
  const clientId = newId();
  return outbox.add(outgoingMessage, {
    id: clientId,
    lane: `conversation:${conversationId}`,
    payload: {...content, clientId, conversationId},
  });
}

/** Socket.IO would buffer an emit made while disconnected, and send it behind the outbox's back. */
function untilConnected(): Promise<void> {
  if (socket.connected) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      socket.off('connect', onConnect);
      reject(new ApiError());
    }, CONNECT_TIMEOUT_MS);
    function onConnect(): void {
      clearTimeout(timer);
      resolve();
    }
    socket.once('connect', onConnect);
  });
}

export const deliverMessage: OutboxSender<Outgoing> = async (outgoing, {checkpoint}) => {
  const {clientId, conversationId, body = '', refId, photo} = outgoing;
  const mediaId = outgoing.mediaId ?? (photo && (await uploadPhoto(photo)).id);
  await untilConnected();
  // This also stops a message that was deleted, or whose writer signed out, during the wait.
  await checkpoint({...outgoing, mediaId});

  const request: SendMessageRequest = mediaId
    ? {clientId, conversationId, kind: 'image', mediaId}
    : {clientId, conversationId, kind: 'text', body, refId};
  const reply: {message: Message} | {error: ProblemDocument} = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', request);

  if ('message' in reply) return void storeMessage(reply.message);
  // An upload that waited too long has been swept away, so Retry must upload it again.
  if (reply.error.code === 'image_unavailable') await checkpoint({...outgoing, mediaId: undefined});
  throw new ApiError(reply.error.status, reply.error);
};
