import {prepare, type Tx} from '../../platform/database';
import type {ConversationRow} from './tables';

export interface LockedConversation extends Omit<
  ConversationRow,
  'lastMessageAt' | `${string}${'Unread' | 'Deleted' | 'Blocks'}`
> {
  blocked: boolean;
  closed: boolean;
}

const lockRows = prepare<LockedConversation>(`
  select id, low_id, high_id, last_seq, low_delivered, high_delivered, low_read, high_read,
    low_blocks or high_blocks as blocked,
    exists (select from users where users.id in (low_id, high_id) and deleted_at is not null) as closed
  from conversations where id = any($1::uuid[])
  order by id for no key update`);

/** Every writer locks conversations in id order, and before their messages. */
export async function lockConversations(
  tx: Tx,
  ids: string[],
): Promise<Map<string, LockedConversation>> {
  return new Map((await lockRows(tx, [...new Set(ids)])).map(row => [row.id, row]));
}

/** The other member, or undefined if the user is not one. */
export function peerIn(conversation: LockedConversation, userId: string): string | undefined {
  if (userId === conversation.lowId) return conversation.highId;
  return userId === conversation.highId ? conversation.lowId : undefined;
}
