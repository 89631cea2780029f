import {v5} from 'uuid';
import type {Db} from '../../platform/database';
import {notFound, Problem} from '../../platform/problem';
import {readPeople} from '../people';
import type {Side} from './tables';

const NAMESPACE = 'b3c9a1d6-5f0e-4c27-9a44-7d1e8f6b2c05';

export function inOrder(userA: string, userB: string): {lowId: string; highId: string} {
  return userA < userB ? {lowId: userA, highId: userB} : {lowId: userB, highId: userA};
}

/** A pair has one conversation, whose id needs no look-up. The id is no secret and grants nothing. */
export function conversationIdOf(userA: string, userB: string): string {
  const {lowId, highId} = inOrder(userA, userB);
  return v5(lowId + highId, NAMESPACE);
}

/** Which half of the conversation's row is this member's. */
export function halfOf({userId, peerId}: Side): 'low' | 'high' {
  return userId < peerId ? 'low' : 'high';
}

export function requireSide(db: Db, conversationId: string, userId: string): Promise<Side> {
  return db
    .selectFrom('conversationSides')
    .selectAll()
    .where('id', '=', conversationId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
}

export async function requirePeer(db: Db, conversationId: string, userId: string): Promise<string> {
  return (await requireSide(db, conversationId, userId)).peerId;
}

export async function requireOtherUser(db: Db, fromId: string, toId: string): Promise<void> {
  if (fromId === toId) throw new Problem('self_chat');
  const person = (await readPeople(db, [toId])).get(toId);
  if (!person) throw notFound();
  if (person.deleted) throw new Problem('chat_closed');
}

/** Throws unless one user may write to or call the other. A block by either stops both. */
export async function requireContact(db: Db, fromId: string, toId: string): Promise<void> {
  await requireOtherUser(db, fromId, toId);
  const pair = await db
    .selectFrom('conversations')
    .select(['lowBlocks', 'highBlocks'])
    .where('id', '=', conversationIdOf(fromId, toId))
    .executeTakeFirst();
  if (pair?.lowBlocks || pair?.highBlocks) throw new Problem('chat_blocked');
}
