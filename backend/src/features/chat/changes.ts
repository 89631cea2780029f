import {sql} from 'kysely';
import type {Context} from '../../platform/context';
import {inTransaction, type Tx} from '../../platform/database';
import {notFound} from '../../platform/problem';
import {spendRateLimit} from '../../platform/rate-limit';
import {lockConversations} from './locks';
import {NEW_CONVERSATIONS} from './limits';
import {conversationIdOf, halfOf, inOrder, requireOtherUser, requireSide} from './pairs';
import {unreadCountSql} from './seen';

export async function openConversation(
  ctx: Context,
  userId: string,
  peerId: string,
): Promise<string> {
  const id = conversationIdOf(userId, peerId);
  if (await ctx.db.selectFrom('conversations').select('id').where('id', '=', id).executeTakeFirst())
    return id;
  await requireOtherUser(ctx.db, userId, peerId);
  await spendRateLimit(ctx, NEW_CONVERSATIONS, userId);
  const {lowId, highId} = inOrder(userId, peerId);
  await sql`insert into conversations (id, low_id, high_id) values (${id}, ${lowId}, ${highId})
    on conflict do nothing`.execute(ctx.db);
  return id;
}

export async function setBlocked(
  ctx: Context,
  conversationId: string,
  userId: string,
  blocked: boolean,
): Promise<void> {
  const half = halfOf(await requireSide(ctx.db, conversationId, userId));
  await ctx.db
    .updateTable('conversations')
    .set(`${half}Blocks`, blocked)
    .where('id', '=', conversationId)
    .execute();
  ctx.sockets.send(userId, 'conversation:changed', {conversationId});
}

/** Notes that messages have left this member's view, so that her devices fetch theirs again. */
async function noteDeletion(tx: Tx, ids: string[], half: 'low' | 'high'): Promise<void> {
  await tx
    .updateTable('conversations')
    .set(`${half}Deleted`, row => row(`${half}Deleted`, '+', 1))
    .set(`${half}Unread`, sql.raw<number>(unreadCountSql(half)))
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}

export async function deleteForMe(
  ctx: Context,
  conversationId: string,
  userId: string,
  seq: number,
): Promise<void> {
  const side = await requireSide(ctx.db, conversationId, userId);
  if (seq < 1 || seq > side.lastSeq) throw notFound();
  await inTransaction(ctx.db, async tx => {
    await lockConversations(tx, [conversationId]);
    const {rows} = await sql`update messages set hidden_from = hidden_from || ${userId}::uuid
      where conversation_id = ${conversationId} and seq = ${seq} and ${userId}::uuid <> all(hidden_from)
      returning seq`.execute(tx);
    if (rows.length > 0) await noteDeletion(tx, [conversationId], halfOf(side));
  });
  ctx.sockets.send(userId, 'conversation:changed', {conversationId});
}

/** The other member keeps her copy, without the photos. A conversation with nobody left goes. */
export async function eraseChats(_ctx: Context, tx: Tx, userId: string): Promise<void> {
  const sides = await tx
    .selectFrom('conversationSides as side')
    .innerJoin('users as peer', 'peer.id', 'side.peerId')
    .select(['side.id', 'peer.deletedAt'])
    .where('side.userId', '=', userId)
    .execute();
  await lockConversations(
    tx,
    sides.map(side => side.id),
  );

  const abandoned = sides.filter(side => side.deletedAt).map(side => side.id);
  await sql`delete from messages where conversation_id = any(${abandoned}::uuid[])`.execute(tx);
  await sql`delete from conversations where id = any(${abandoned}::uuid[])`.execute(tx);

  const photos = await tx
    .deleteFrom('messages')
    .where('senderId', '=', userId)
    .where('kind', '=', sql.lit('image' as const))
    .returning('conversationId')
    .execute();
  const ids = [...new Set(photos.map(photo => photo.conversationId))];
  await noteDeletion(tx, ids, 'low');
  await noteDeletion(tx, ids, 'high');
}
