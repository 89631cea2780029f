import {
  furthestProgress,
  previewOf,
  type Conversation,
  type Message,
  type MessageStatusEvent,
} from '@amps/core';

export function afterMessage(conversation: Conversation, message: Message): Conversation {
  if (message.seq <= conversation.lastSeq) return conversation;
  const unread = message.senderId === conversation.peer.id && !message.silent;
  return {
    ...conversation,
    lastMessage: message,
    lastMessagePreview: previewOf(message),
    lastSeq: message.seq,
    lastMessageAt: message.createdAt,
    unreadCount: conversation.unreadCount + Number(unread),
  };
}

function withUnreadSettled(conversation: Conversation): Conversation {
  const allRead = conversation.progress.readSeq >= conversation.lastSeq;
  return allRead ? {...conversation, unreadCount: 0} : conversation;
}

export function afterStatus(
  conversation: Conversation,
  {userId, status, seq}: Omit<MessageStatusEvent, 'conversationId'>,
): Conversation {
  const whose = userId === conversation.peer.id ? 'peerProgress' : 'progress';
  const reached = {deliveredSeq: seq, readSeq: status === 'read' ? seq : 0};
  return withUnreadSettled({
    ...conversation,
    [whose]: furthestProgress(conversation[whose], reached),
  });
}

/** Takes the server's reply without undoing the events that overtook it on the way. */
export function mergeConversation(fresh: Conversation, saved?: Conversation): Conversation {
  if (!saved) return fresh;
  const {peer, blocked, deletedCount} = fresh;
  return withUnreadSettled({
    ...(saved.lastSeq > fresh.lastSeq ? {...saved, peer, blocked, deletedCount} : fresh),
    progress: furthestProgress(fresh.progress, saved.progress),
    peerProgress: furthestProgress(fresh.peerProgress, saved.peerProgress),
  });
}

/** Merges conversations into a list, latest first. One without any message is left out. */
export function mergeIntoList(list: Conversation[], fresh: Conversation[]): Conversation[] {
  const byId = new Map(list.map(conversation => [conversation.id, conversation]));
  for (const conversation of fresh) {
    byId.set(conversation.id, mergeConversation(conversation, byId.get(conversation.id)));
  }
  const timeOf = ({lastMessageAt}: Conversation): number => Date.parse(lastMessageAt ?? '');
  return [...byId.values()]
    .filter(conversation => conversation.lastMessageAt !== null)
    .sort((a, b) => timeOf(b) - timeOf(a));
}
