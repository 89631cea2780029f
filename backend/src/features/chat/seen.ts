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
      and sender_id <> ${half}_id and ${half}_id <> all(hidden_from))`;
}

const raised = (half: 'low' | 'high'): string => `
  ${half}_delivered = marks.${half}_delivered,
  ${half}_read = marks.${half}_read,
  ${half}_unread = case when marks.${half}_read = conversations.${half}_read then ${half}_unread
    else ${unreadCountSql(half, `marks.${half}_read`)} end`;

const writeMarks = prepare(`
  update conversations set ${raised('low')}, ${raised('high')}
  from unnest($1::uuid[], $2::integer[], $3::integer[], $4::integer[], $5::integer[])
    as marks (id, low_delivered, high_delivered, low_read, high_read)
  where conversations.id = marks.id`);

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
      ...columnsOf([...changed], ['id', 'lowDelivered', 'highDelivered', 'lowRead', 'highRead']),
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
