import type {Conversation, Page} from '@amps/core';
import {api, queryClient} from '@api';
import {useMutation, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {mergeIntoList} from '../domain/conversation';
import {LIST_KEY, savedList} from './cache';
import {syncChat} from './chats';
import {reportMissedRead} from './seen';

const PAGE_SIZE = 50;

/** Fetches unread messages, one conversation at a time, so that they can be read offline. */
async function collectUndelivered(conversations: Conversation[]): Promise<void> {
  for (const {id, unreadCount, progress, lastSeq} of conversations) {
    if (unreadCount > 0 && progress.deliveredSeq < lastSeq) await syncChat(id);
  }
}

async function fetchPage(cursor?: string): Promise<Page<Conversation>> {
  const page = await api.get<Page<Conversation>>('/conversations', {cursor, limit: PAGE_SIZE});
  const saved = savedList()?.items ?? [];
  for (const fresh of page.items) {
    reportMissedRead(
      fresh,
      saved.find(item => item.id === fresh.id),
    );
  }
  void collectUndelivered(page.items);

  // Saved rows beyond the page may be out of date, and come back with the next one.
  const oldest = page.nextCursor ? (page.items.at(-1)?.lastMessageAt ?? '') : '';
  const items = mergeIntoList(saved, page.items).filter(
    item => (item.lastMessageAt ?? '') >= oldest,
  );
  return {items, nextCursor: page.nextCursor};
}

// One merged list rather than an infinite query: live events move rows between pages.
const listQuery = {queryKey: LIST_KEY, queryFn: () => fetchPage(), meta: {persist: true}};

export function syncList(): Promise<void> {
  return queryClient.prefetchQuery(listQuery);
}

type ConversationList = Omit<UseQueryResult<Page<Conversation>>, 'error'> & {
  error: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => void;
};

export function useConversations(): ConversationList {
  const query = useQuery(listQuery);
  const more = useMutation({
    mutationFn: async (cursor: string) =>
      queryClient.setQueryData(LIST_KEY, await fetchPage(cursor)),
  });
  const cursor = query.data?.nextCursor;
  return {
    ...query,
    error: more.error ?? query.error,
    hasNextPage: Boolean(cursor),
    isFetchingNextPage: more.isPending,
    isFetchNextPageError: more.isError,
    fetchNextPage() {
      if (cursor && !more.isPending) more.mutate(cursor);
    },
  };
}

export function useUnreadTotal(): number {
  const {data} = useQuery({
    ...listQuery,
    select: list => list.items.reduce((sum, item) => sum + item.unreadCount, 0),
  });
  return data ?? 0;
}
