import type {Message, MessageDetails, PaymentCard} from '@amps/core';
import type {Context} from '../../platform/context';
import {columnsOf, prepare, type Tx} from '../../platform/database';
import {newId} from '../../platform/random';
import {conversationIdOf, inOrder} from './pairs';
import type {ConversationRow, MessageRow} from './tables';
import {toMessage} from './views';

export interface Draft extends Omit<MessageRow, 'seq' | 'createdAt'> {
  recipientId: string;
  payment?: PaymentCard;
}

export interface PostedMessage {
  message: Message;
  recipientId: string;
}

type Growth = Pick<
  ConversationRow,
  'id' | 'lowId' | 'highId' | 'lastSeq' | 'lowUnread' | 'highUnread'
>;

/** Opens or locks each conversation, and takes its next numbers. */
const grow = prepare<{id: string; lastSeq: number}>(`
  insert into conversations as old (id, low_id, high_id, last_seq, low_unread, high_unread, last_message_at)
  select *, $1::timestamptz from unnest(
    $2::uuid[], $3::uuid[], $4::uuid[], $5::integer[], $6::integer[], $7::integer[])
  order by 1
  on conflict (id) do update set
    last_seq = old.last_seq + excluded.last_seq,
    low_unread = old.low_unread + excluded.low_unread,
    high_unread = old.high_unread + excluded.high_unread,
    last_message_at = greatest(old.last_message_at, excluded.last_message_at)
  returning id, last_seq`);

const insertMessages = prepare(`
  insert into messages (
    conversation_id, seq, id, sender_id, client_id, kind, body, media_id, ref_id, silent, details, created_at)
  select conversation_id, seq, id, sender_id, client_id, kind, body, media_id, ref_id, silent,
    details::jsonb, $1::timestamptz
  from unnest(
    $2::uuid[], $3::integer[], $4::uuid[], $5::uuid[], $6::uuid[], $7::text[], $8::text[],
    $9::uuid[], $10::uuid[], $11::boolean[], $12::text[]
  ) as added (conversation_id, seq, id, sender_id, client_id, kind, body, media_id, ref_id, silent, details)`);

function growthOf(drafts: Draft[]): Map<string, Growth> {
  const growths = new Map<string, Growth>();
  for (const {conversationId: id, senderId, recipientId, silent} of drafts) {
    const growth = growths.get(id) ?? {
      id,
      ...inOrder(senderId, recipientId),
      lastSeq: 0,
      lowUnread: 0,
      highUnread: 0,
    };
    growth.lastSeq += 1;
    if (!silent) growth[recipientId === growth.lowId ? 'lowUnread' : 'highUnread'] += 1;
    growths.set(id, growth);
  }
  return growths;
}

/** The only writer of new messages. It takes two statements, however many there are. */
export async function appendMessages(tx: Tx, now: Date, drafts: Draft[]): Promise<PostedMessage[]> {
  if (drafts.length === 0) return [];
  const growths = growthOf(drafts);
  const grown = await grow(
    tx,
    now,
    ...columnsOf(
      [...growths.values()],
      ['id', 'lowId', 'highId', 'lastSeq', 'lowUnread', 'highUnread'],
    ),
  );

  const taken = new Map(
    grown.map(({id, lastSeq}) => [id, lastSeq - (growths.get(id)?.lastSeq ?? 0)]),
  );
  const rows = drafts.map(draft => {
    const seq = (taken.get(draft.conversationId) ?? 0) + 1;
    taken.set(draft.conversationId, seq);
    return {...draft, seq, createdAt: now};
  });
  await insertMessages(
    tx,
    now,
    ...columnsOf(rows, [
      'conversationId',
      'seq',
      'id',
      'senderId',
      'clientId',
      'kind',
      'body',
      'mediaId',
      'refId',
      'silent',
    ]),
    rows.map(({details}) => details && JSON.stringify(details)),
  );
  return rows.map(row => ({
    message: toMessage(row, 'sent', row.payment),
    recipientId: row.recipientId,
  }));
}

/** Tells both members' devices. Call it only after the commit. */
export function announceMessages({sockets}: Context, posted: PostedMessage[]): void {
  for (const {message, recipientId} of posted) {
    sockets.send(recipientId, 'message:new', message);
    sockets.send(message.senderId, 'message:new', message);
  }
}

interface ServerMessage {
  senderId: string;
  recipientId: string;
  kind: 'invoice' | 'call';
  refId: string;
  body?: string | null;
  details?: MessageDetails;
  silent?: boolean;
}

/** Adds a card or a call entry in the caller's transaction, as its last lock. Blocks are not checked. */
export async function postServerMessage(
  ctx: Context,
  tx: Tx,
  {body = null, details, silent = false, ...message}: ServerMessage,
): Promise<PostedMessage> {
  const id = newId();
  const conversationId = conversationIdOf(message.senderId, message.recipientId);
  const draft = {
    ...message,
    id,
    clientId: id,
    conversationId,
    body,
    details: details ?? null,
    silent,
    mediaId: null,
  };
  const [posted] = await appendMessages(tx, ctx.clock.now(), [draft]);
  return posted as PostedMessage;
}
