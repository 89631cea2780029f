import type {Conversation, Message, Page} from '@amps/core';
import {api, queryClient} from '@api';
import {useQuery, type UseQueryOptions, type UseQueryResult} from '@tanstack/react-query';
import {mergeConversation} from '../domain/conversation';
import {
  caughtUpTo,
  EMPTY_THREAD,
  withOlderPage,
  withoutMessage,
  type Thread,
} from '../domain/thread';
import {
  addToList,
  changeConversation,
  changeThread,
  chatKey,
  savedChat,
  savedConversation,
  savedList,
  type Chat,
} from './cache';
import {reportMissedRead, reportSeen} from './seen';

const PAGE_SIZE = 40;
/** After a longer absence the latest page comes first, and the rest as the user scrolls. */
const MAX_CATCH_UP = 200;
/** A `deletedCount` that no conversation has, so that the first fetch replaces the copy. */
const NOT_FETCHED = -1;

function fetchMessages(id: string, params: object): Promise<Page<Message>> {
  return api.get(`/conversations/${id}/messages`, params);
}

/** Fetches what the saved copy lacks. Its result reads the copy last, to keep live messages. */
async function fetchThread({id, lastSeq, deletedCount}: Conversation): Promise<() => Thread> {
  const before = savedChat(id)?.thread;
  const latest = (): Thread => savedChat(id)?.thread ?? before ?? EMPTY_THREAD;

  if (before?.deletedCount === deletedCount && lastSeq - before.syncedSeq <= MAX_CATCH_UP) {
    if (lastSeq <= before.syncedSeq) return latest;
    const missed = await fetchMessages(id, {after: before.syncedSeq, limit: MAX_CATCH_UP});
    return () => caughtUpTo(latest(), missed.items, lastSeq);
  }

  const page = await fetchMessages(id, {limit: PAGE_SIZE});
  const start = {...EMPTY_THREAD, hasOlder: page.nextCursor !== null, deletedCount};
  const live = (): Message[] => latest().messages.filter(message => message.seq > lastSeq);
  return () => caughtUpTo(start, [...page.items, ...live()], lastSeq);
}

async function fetchChat(id: string): Promise<Chat> {
  const fresh = await api.get<Conversation>(`/conversations/${id}`);
  const thread = (await fetchThread(fresh))();
  const saved = savedConversation(id);
  reportMissedRead(fresh, saved);
  if (fresh.progress.deliveredSeq < thread.syncedSeq) {
    reportSeen({conversationId: id, status: 'delivered', seq: thread.syncedSeq});
  }
  addToList([fresh]);
  return {conversation: mergeConversation(fresh, saved), thread};
}

function chatQuery(id: string): UseQueryOptions<Chat> {
  return {queryKey: chatKey(id), queryFn: () => fetchChat(id), meta: {persist: true}};
}

/** Brings a conversation up to date. A failure is mended by the next connect or visit. */
export function syncChat(id: string): Promise<void> {
  return queryClient.prefetchQuery(chatQuery(id));
}

/** Offline, a conversation that was never opened starts from what the list knows of it. */
function chatFromList(id: string): Chat | undefined {
  const conversation = savedConversation(id);
  if (!conversation) return undefined;
  const messages = conversation.lastMessage ? [conversation.lastMessage] : [];
  return {conversation, thread: {...EMPTY_THREAD, messages, deletedCount: NOT_FETCHED}};
}

export function useChat(id: string): UseQueryResult<Chat> {
  return useQuery({...chatQuery(id), initialData: () => chatFromList(id), initialDataUpdatedAt: 0});
}

export async function openChatWith(userId: string): Promise<string> {
  const known = savedList()?.items.find(item => item.peer.id === userId);
  if (known) return known.id;
  const conversation = await api.post<Conversation>('/conversations', {userId});
  return conversation.id;
}

export async function loadOlder(id: string): Promise<void> {
  const cursor = savedChat(id)?.thread.messages[0]?.seq;
  const page = await fetchMessages(id, {cursor, limit: PAGE_SIZE});
  // The copy may have been replaced or trimmed meanwhile, and the page would then leave a gap.
  changeThread(id, thread =>
    thread.messages[0]?.seq === cursor ? withOlderPage(thread, page) : thread,
  );
}

export async function deleteForMe({conversationId: id, seq}: Message): Promise<void> {
  const fresh = await api.delete<Conversation>(`/conversations/${id}/messages/${seq}`);
  changeThread(id, thread => withoutMessage(thread, seq, fresh.deletedCount));
  changeConversation(id, saved => mergeConversation(fresh, saved));
}

export async function setBlocked(id: string, blocked: boolean): Promise<void> {
  const fresh = await api.put<Conversation>(`/conversations/${id}/block`, {blocked});
  changeConversation(id, saved => mergeConversation(fresh, saved));
}
