import type {Conversation, Message, WalletUpdate} from '@amps/core';
import {queryClient} from '@api';
import {afterMessage} from '../domain/conversation';
import {trimmed, withMessages, withPaymentStatus} from '../domain/thread';
import {changeConversation, changeThread, chatKey, CHATS_KEY, savedChat, type Chat} from './cache';
import {syncChat} from './chats';
import {reportSeen} from './seen';

/** How much of a conversation is kept for offline reading once it is off the screen. */
const KEPT_MESSAGES = 60;

let beingRead: string | null = null;

/** Notes that a conversation is in front of the user, until the returned function is called. */
export function showChat(id: string): () => void {
  beingRead = id;
  return () => {
    if (beingRead === id) beingRead = null;
  };
}

export function isBeingRead(id: string): boolean {
  return beingRead === id;
}

/** Cuts the saved copy down, unless a screen still holds its place in it. */
export function trimChat(id: string): void {
  if (
    queryClient
      .getQueryCache()
      .find({queryKey: chatKey(id)})
      ?.isActive()
  )
    return;
  changeThread(id, thread => trimmed(thread, KEPT_MESSAGES));
}

/** Returns whether the saved copy now holds everything up to this message. */
export function storeMessage(message: Message): boolean {
  const id = message.conversationId;
  changeConversation(id, saved => afterMessage(saved, message));
  changeThread(id, thread => withMessages(thread, [message]));
  return (savedChat(id)?.thread.syncedSeq ?? 0) >= message.seq;
}

export async function receiveMessage(message: Message): Promise<Conversation | undefined> {
  const {conversationId: id, senderId, seq} = message;
  // A fetch that was already under way may not reach this message, so a second is allowed.
  let whole = storeMessage(message);
  for (let fetches = 0; !whole && fetches < 2; fetches++) {
    await syncChat(id);
    whole = storeMessage(message);
  }
  trimChat(id);
  const conversation = savedChat(id)?.conversation;
  if (whole && senderId === conversation?.peer.id) {
    reportSeen({conversationId: id, status: 'delivered', seq});
  }
  return conversation;
}

export function followPayment({transaction: {id, status}}: WalletUpdate): void {
  for (const [, chat] of queryClient.getQueriesData<Chat>({queryKey: CHATS_KEY})) {
    if (chat?.thread.messages.some(message => message.refId === id)) {
      changeThread(chat.conversation.id, thread => withPaymentStatus(thread, id, status));
    }
  }
}
