import {statusAt, type Message, type SendMessageRequest} from '@amps/core';
import {BatchQueue} from '../../platform/batch-queue';
import {perContext, type Context} from '../../platform/context';
import {afterCommit, inBatch, prepare, together, type Tx} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {newId} from '../../platform/random';
import {setAttachments} from '../media';
import {appendMessages, type Draft} from './append';
import {lockConversations, peerIn, type LockedConversation} from './locks';
import {spendMessageAllowance} from './limits';
import type {MessageRow} from './tables';
import {readPayments, toMessage, type CardedPayment} from './views';

interface Sending {
  senderId: string;
  sessionId: string;
  request: SendMessageRequest;
}

const readEarlier = prepare<MessageRow>(`
  select found.* from unnest($1::uuid[], $2::uuid[]) as asked (sender_id, client_id), lateral (
    select * from messages
    where sender_id = asked.sender_id and client_id = asked.client_id and kind in ('text', 'image') limit 1
  ) as found`);

const keyOf = (senderId: string, clientId: string): string => senderId + clientId;

function refIdOf({request}: Sending): string | null {
  return (request.kind === 'text' && request.refId) || null;
}

async function draftOf(
  tx: Tx,
  now: Date,
  sending: Sending,
  recipientId: string,
  payment: CardedPayment | undefined,
): Promise<Draft | Problem> {
  const {senderId, request} = sending;
  const {clientId, conversationId, kind, body} = request;
  const refId = refIdOf(sending);
  const mayAskBack =
    payment?.action === 'transfer' &&
    payment.senderId === senderId &&
    payment.recipientId === recipientId;
  if (refId && !mayAskBack) return notFound();

  const id = newId();
  const draft: Draft = {
    id,
    clientId,
    conversationId,
    senderId,
    recipientId,
    kind,
    refId,
    payment,
    body: body || null,
    mediaId: null,
    details: null,
    silent: false,
  };
  if (request.kind === 'text') return draft;

  const {mediaId} = request;
  try {
    const [image] = await setAttachments(tx, {
      ownerId: senderId,
      subject: `message:${id}`,
      mediaIds: [mediaId],
      audience: {withUserId: recipientId},
      now,
    });
    return {...draft, mediaId, details: image ? {width: image.width, height: image.height} : null};
  } catch (error) {
    // Thrown on, one user's refusal would make the whole group start again.
    if (error instanceof Problem) return error;
    throw error;
  }
}

function replayOf(row: MessageRow, chat: LockedConversation, payment?: CardedPayment): Message {
  const half = row.senderId === chat.lowId ? 'high' : 'low';
  const status = statusAt(row.seq, {
    deliveredSeq: chat[`${half}Delivered`],
    readSeq: chat[`${half}Read`],
  });
  return toMessage(row, status, payment);
}

/** Decides each request in turn, then stores all the new messages together. */
async function storeGroup(ctx: Context, tx: Tx, group: Sending[]): Promise<(Message | Problem)[]> {
  const now = ctx.clock.now();
  const [chats, stored] = await together(
    lockConversations(
      tx,
      group.map(({request}) => request.conversationId),
    ),
    // Read after the locks, so that a repeat sent to another process is seen.
    readEarlier(
      tx,
      group.map(({senderId}) => senderId),
      group.map(({request}) => request.clientId),
    ),
  );
  const payments = await readPayments(tx, group.map(refIdOf));
  const known = new Map<string, MessageRow | Draft>(
    stored.map(row => [keyOf(row.senderId, row.clientId), row]),
  );
  const fresh = new Map<Draft, Sending>();

  async function decide(sending: Sending): Promise<Message | Draft | Problem> {
    const {senderId, request} = sending;
    const chat = chats.get(request.conversationId);
    const recipientId = chat && peerIn(chat, senderId);
    if (!chat || !recipientId) return notFound();

    // A repeat gets its first answer, even if the conversation has been blocked since.
    const key = keyOf(senderId, request.clientId);
    const earlier = known.get(key);
    if (earlier) {
      const same =
        earlier.conversationId === chat.id &&
        earlier.kind === request.kind &&
        earlier.body === (request.body || null);
      if (!same) return new Problem('client_id_reused');
      return 'seq' in earlier ? replayOf(earlier, chat, payments.get(earlier.refId)) : earlier;
    }
    if (chat.closed) return new Problem('chat_closed');
    if (chat.blocked) return new Problem('chat_blocked');

    const draft = await draftOf(tx, now, sending, recipientId, payments.get(refIdOf(sending)));
    if (draft instanceof Problem) return draft;
    known.set(key, draft);
    fresh.set(draft, sending);
    return draft;
  }

  const decisions = [];
  for (const sending of group) decisions.push(await decide(sending));
  const posted = await appendMessages(tx, now, [...fresh.keys()]);

  const sessions = [...fresh.values()].map(({sessionId}) => sessionId);
  afterCommit(tx, () =>
    posted.forEach(({message, recipientId}, index) => {
      ctx.sockets.send(recipientId, 'message:new', message);
      // The device that sent it has the acknowledgement.
      ctx.sockets.send(message.senderId, 'message:new', message, sessions[index]);
    }),
  );

  const byId = new Map(posted.map(({message}) => [message.id, message]));
  return decisions.map(decision =>
    decision instanceof Problem || 'seq' in decision
      ? decision
      : (byId.get(decision.id) as Message),
  );
}

const queueOf = perContext(
  ctx =>
    new BatchQueue<Sending, Message | Problem>(group =>
      inBatch(ctx.db, tx => storeGroup(ctx, tx, group)),
    ),
);

/** Stores a user's message with the next group. It is on disk before this returns. */
export async function sendMessage(ctx: Context, sending: Sending): Promise<Message> {
  spendMessageAllowance(ctx, sending.senderId);
  const outcome = await queueOf(ctx).add(sending);
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}
