import type {MessageDetails, MessageKind} from '@amps/core';

export interface MessageRow {
  conversationId: string;
  seq: number;
  id: string;
  senderId: string;
  clientId: string;
  kind: MessageKind;
  body: string | null;
  mediaId: string | null;
  refId: string | null;
  details: MessageDetails | null;
  silent: boolean;
  createdAt: Date;
}

/** A conversation as one member sees it. */
export interface Side {
  id: string;
  userId: string;
  peerId: string;
  lastSeq: number;
  lastMessageAt: Date | null;
  unreadCount: number;
  deletedCount: number;
  blocked: boolean;
  deliveredSeq: number;
  readSeq: number;
  peerDeliveredSeq: number;
  peerReadSeq: number;
}

type PerMember<Name extends string, Value> = Record<`${'low' | 'high'}${Name}`, Value>;

export type ConversationRow = Pick<Side, 'id' | 'lastSeq' | 'lastMessageAt'> &
  PerMember<'Id', string> &
  PerMember<'Unread' | 'Delivered' | 'Read' | 'Deleted', number> &
  PerMember<'Blocks', boolean>;

declare module '../../platform/database/tables' {
  interface Tables {
    conversations: ConversationRow;
    conversationSides: Side;
    messages: MessageRow & {hiddenFrom: string[]};
  }
}
