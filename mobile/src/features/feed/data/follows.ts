import type {Followable, Followables} from '@amps/core';
import {api, mapPages, queryClient, usePagedQuery, type Pages} from '@api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {reloadPosts} from './posts';

const ACCOUNTS_KEY = ['feed', 'accounts'];
const FOLLOWED_KEY = ['feed', 'followed'];

/** Search results, or suggestions when there is nothing to search for. */
export function useAccounts(q = ''): UseQueryResult<Followables> {
  return useQuery({
    queryKey: [...ACCOUNTS_KEY, q],
    queryFn: ({signal}) => api.get<Followables>('/feed/accounts', q ? {q} : {}, {signal}),
    meta: {persist: !q},
  });
}

export function useFollowed(enabled: boolean): ReturnType<typeof usePagedQuery<Followable>> {
  return usePagedQuery<Followable>({queryKey: FOLLOWED_KEY, path: '/follows', enabled});
}

/** The row stays where it is, so that a slip of the thumb can be undone. */
export async function setFollowing(id: string, following: boolean): Promise<void> {
  await api[following ? 'put' : 'delete'](`/follows/${id}`);
  const mark = (accounts: Followable[]): Followable[] =>
    accounts.map(account => (account.id === id ? {...account, following} : account));
  queryClient.setQueriesData<Followables>(
    {queryKey: ACCOUNTS_KEY},
    data => data && {items: mark(data.items)},
  );
  queryClient.setQueryData<Pages<Followable>>(FOLLOWED_KEY, data => mapPages(data, mark));
  void reloadPosts();
}
