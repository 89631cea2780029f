import {
  idSchema,
  instantSchema,
  previewOf,
  statusAt,
  type Conversation,
  type Message,
  type MessagesQuery,
  type Page,
  type PageQuery,
  type Person,
  type Progress,
} from '@amps/core';
import {sql} from 'kysely';
import {z} from 'zod';
import type {Db} from '../../platform/database';
import {pageOf, readCursor} from '../../platform/paging';
import {readPeople} from '../people';
import {requireSide} from './pairs';
import type {MessageRow, Side} from './tables';
import {paymentIdOf, readPayments, toMessage} from './views';

const positionSchema = z.tuple([instantSchema, idSchema]);

function progressOf(side: Side, userId: string): Progress {
  return userId === side.userId
    ? {deliveredSeq: side.deliveredSeq, readSeq: side.readSeq}
    : {deliveredSeq: side.peerDeliveredSeq, readSeq: side.peerReadSeq};
}

/** Reads the rows' payments, and returns a function that turns a row into its message. */
async function presenterOf(
  db: Db,
  rows: MessageRow[],
): Promise<(row: MessageRow, side: Side) => Message> {
  const payments = await readPayments(db, rows.map(paymentIdOf));
  return (row, side) => {
    const recipientId = row.senderId === side.userId ? side.peerId : side.userId;
    return toMessage(
      row,
      statusAt(row.seq, progressOf(side, recipientId)),
      payments.get(paymentIdOf(row)),
    );
  };
}

async function toConversations(db: Db, userId: string, sides: Side[]): Promise<Conversation[]> {
  const {rows} = await sql<MessageRow>`
    select last.* from unnest(
      ${sides.map(side => side.id)}::uuid[], ${sides.map(side => side.lastSeq)}::integer[]
    ) as listed (id, last_seq), lateral (
      select * from messages
      where conversation_id = listed.id and seq <= last_seq and ${userId}::uuid <> all(hidden_from)
      order by seq desc limit 1
    ) as last`.execute(db);
  const lastRows = new Map(rows.map(row => [row.conversationId, row]));
  const present = await presenterOf(db, rows);
  const people = await readPeople(
    db,
    sides.map(side => side.peerId),
  );

  return sides.map(side => {
    const {id, peerId, lastSeq, unreadCount, deletedCount, blocked} = side;
    const lastRow = lastRows.get(id);
    const lastMessage = lastRow ? present(lastRow, side) : null;
    return {
      id,
      memberIds: [userId, peerId].sort(),
      peer: people.get(peerId) as Person,
      lastSeq,
      lastMessage,
      lastMessageAt: side.lastMessageAt?.toISOString() ?? null,
      lastMessagePreview: previewOf(lastMessage),
      unreadCount,
      deletedCount,
      blocked,
      progress: progressOf(side, userId),
      peerProgress: progressOf(side, peerId),
    };
  });
}

export async function readConversation(db: Db, id: string, userId: string): Promise<Conversation> {
  const [conversation] = await toConversations(db, userId, [await requireSide(db, id, userId)]);
  return conversation as Conversation;
}

/** A conversation is listed from its first message on. */
export async function listConversations(
  db: Db,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Conversation>> {
  const position = readCursor(cursor, positionSchema);
  let query = db
    .selectFrom('conversationSides')
    .selectAll()
    .where('userId', '=', userId)
    .where('lastMessageAt', 'is not', null);
  if (position)
    query = query.where(
      sql<boolean>`(last_message_at, id) < (${position[0]}::timestamptz, ${position[1]}::uuid)`,
    );
  const sides = await query
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const {items, nextCursor} = pageOf(
    sides,
    limit,
    side => [side.lastMessageAt, side.id],
    side => side,
  );
  return {items: await toConversations(db, userId, items), nextCursor};
}

export async function listMessages(
  db: Db,
  id: string,
  userId: string,
  {after, cursor, limit}: MessagesQuery,
): Promise<Page<Message>> {
  const side = await requireSide(db, id, userId);
  const all = db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where(sql<boolean>`${userId}::uuid <> all(hidden_from)`);
  const ordered =
    after === undefined
      ? all
          .where('seq', '<=', cursor === undefined ? side.lastSeq : cursor - 1)
          .orderBy('seq', 'desc')
      : all.where('seq', '>', Math.max(after, cursor ?? 0)).orderBy('seq');
  const rows = await ordered.limit(limit + 1).execute();
  const shown = rows.slice(0, limit);
  const present = await presenterOf(db, shown);
  return {
    items: shown.map(row => present(row, side)),
    nextCursor: rows.length > limit ? String(shown.at(-1)?.seq) : null,
  };
}
