import type {MessageStatusEvent} from '@amps/core';
import {BatchQueue} from '../../platform/batch-queue';
import {perContext, type Context} from '../../platform/context';
import {afterCommit, columnsOf, inBatch, prepare, type Tx} from '../../platform/database';
import {notFound} from '../../platform/problem';
import {lockConversations, peerIn, type LockedConversation} from './locks';

/** SQL for how many messages a member has yet to read, beyond the number `readSeq`. */
export function unreadCountSql(
  half: 'low' | 'high',
  readSeq = `conversations.${half}_read`,
): string {
  return `(select count(*) from messages
    where conversation_id = conversations.id and seq > ${readSeq} and not silent
      and sender_id <> conversations.${half}_id and conversations.${half}_id <> all(hidden_from))`;
}

const raised = (half: 'low' | 'high'): string => `
  ${half}_delivered = excluded.${half}_delivered,
  ${half}_read = excluded.${half}_read,
  ${half}_unread = case when excluded.${half}_read = conversations.${half}_read
    then conversations.${half}_unread else ${unreadCountSql(half, `excluded.${half}_read`)} end`;

// The rows exist, and are locked. Unlike an update's join, a conflict is always found by its key.
const writeMarks = prepare(`
  insert into conversations (id, low_id, high_id, low_delivered, high_delivered, low_read, high_read)
  select * from unnest(
    $1::uuid[], $2::uuid[], $3::uuid[], $4::integer[], $5::integer[], $6::integer[], $7::integer[])
  on conflict (id) do update set ${raised('low')}, ${raised('high')}`);

/** Returns, for each report, whether its sender is a member. */
async function raiseMarks(ctx: Context, tx: Tx, reports: MessageStatusEvent[]): Promise<boolean[]> {
  const chats = await lockConversations(
    tx,
    reports.map(report => report.conversationId),
  );
  const changed = new Set<LockedConversation>();

  const accepted = reports.map(report => {
    const {userId, status} = report;
    const chat = chats.get(report.conversationId);
    const peerId = chat && peerIn(chat, userId);
    if (!chat || !peerId) return false;

    const half = userId === chat.lowId ? 'low' : 'high';
    const mark = status === 'read' ? (`${half}Read` as const) : (`${half}Delivered` as const);
    const seq = Math.min(report.seq, chat.lastSeq);
    if (seq <= chat[mark]) return true;
    chat[mark] = seq;
    chat[`${half}Delivered`] = Math.max(chat[`${half}Delivered`], seq);
    changed.add(chat);
    afterCommit(tx, () => {
      ctx.sockets.send(peerId, 'message:status', {...report, seq});
      // The reader's other devices clear their unread count.
      if (status === 'read') ctx.sockets.send(userId, 'message:status', {...report, seq});
    });
    return true;
  });

  if (changed.size > 0) {
    await writeMarks(
      tx,
      ...columnsOf([...changed], ['id', 'lowId', 'highId']),
      ...columnsOf([...changed], ['lowDelivered', 'highDelivered', 'lowRead', 'highRead']),
    );
  }
  return accepted;
}

const queueOf = perContext(
  ctx =>
    new BatchQueue<MessageStatusEvent, boolean>(reports =>
      inBatch(ctx.db, tx => raiseMarks(ctx, tx, reports)),
    ),
);

/** A mark only rises, and never past the last message. */
export async function markSeen(ctx: Context, report: MessageStatusEvent): Promise<void> {
  if (!(await queueOf(ctx).add(report))) throw notFound();
}
