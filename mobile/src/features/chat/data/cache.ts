import type {Conversation, Page} from '@amps/core';
import {queryClient} from '@api';
import type {QueryKey} from '@tanstack/react-query';
import {mergeIntoList} from '../domain/conversation';
import type {Thread} from '../domain/thread';

/** A conversation as the phone keeps it. */
export interface Chat {
  conversation: Conversation;
  thread: Thread;
}

export const LIST_KEY = ['chat', 'list'];
export const CHATS_KEY = ['chat', 'conversation'];

export function chatKey(id: string): QueryKey {
  return [...CHATS_KEY, id];
}

export function savedList(): Page<Conversation> | undefined {
  return queryClient.getQueryData(LIST_KEY);
}

export function savedChat(id: string): Chat | undefined {
  return queryClient.getQueryData(chatKey(id));
}

export function savedConversation(id: string): Conversation | undefined {
  return savedList()?.items.find(item => item.id === id) ?? savedChat(id)?.conversation;
}

export function addToList(conversations: Conversation[]): void {
  queryClient.setQueryData<Page<Conversation>>(
    LIST_KEY,
    list => list && {...list, items: mergeIntoList(list.items, conversations)},
  );
}

/** Applies a change both to the list's copy of a conversation and to its own. */
export function changeConversation(
  id: string,
  change: (saved: Conversation) => Conversation,
): void {
  const chat = queryClient.setQueryData<Chat>(
    chatKey(id),
    saved => saved && {...saved, conversation: change(saved.conversation)},
  );
  const listed = savedList()?.items.find(item => item.id === id);
  const changed = listed ? change(listed) : chat?.conversation;
  if (changed) addToList([changed]);
}

export function changeThread(id: string, change: (saved: Thread) => Thread): void {
  queryClient.setQueryData<Chat>(
    chatKey(id),
    chat => chat && {...chat, thread: change(chat.thread)},
  );
}
