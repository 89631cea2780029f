import type {Conversation, MessageSeen} from '@amps/core';
import {socket} from '@api';
import {currentUser} from '@store/session';
import {afterStatus} from '../domain/conversation';
import {changeConversation} from './cache';

/** A report that is lost is made again after the next fetch, so none is queued. */
export function reportSeen(seen: MessageSeen): void {
  if (socket.connected) socket.emit('message:seen', seen);
}

export function markRead(conversationId: string, seq: number): void {
  const seen = {conversationId, status: 'read', seq} as const;
  const userId = currentUser()?.id ?? '';
  changeConversation(conversationId, saved => afterStatus(saved, {...seen, userId}));
  reportSeen(seen);
}

/** Tells the server what was read on this phone while it was offline. */
export function reportMissedRead(fresh: Conversation, saved?: Conversation): void {
  if (saved && saved.progress.readSeq > fresh.progress.readSeq) {
    reportSeen({conversationId: fresh.id, status: 'read', seq: saved.progress.readSeq});
  }
}
