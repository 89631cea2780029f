import type {Page} from '@amps/core';
import {
  QueryClient,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {api} from './client';
import {isRefusal} from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the query on disk for this user. */
    queryMeta: {persist?: boolean};
  }
}

const RETRIES = 2;

/** A first fetch is never restarted, so its reply could hide a payment that landed during it. */
class CatchingUpClient extends QueryClient {
  override async invalidateQueries(
    ...[filters, options]: Parameters<QueryClient['invalidateQueries']>
  ): Promise<void> {
    const onFirstFetch = this.getQueryCache()
      .findAll(filters)
      .filter(({state}) => state.data === undefined && state.fetchStatus === 'fetching');
    await super.invalidateQueries(filters, options);
    if (onFirstFetch.length === 0) return;
    await super.invalidateQueries(
      {...filters, predicate: query => onFirstFetch.includes(query)},
      options,
    );
  }
}

export const queryClient: QueryClient = new CatchingUpClient({
  defaultOptions: {
    queries: {
      // A query dropped from memory would leave the disk too, and be missing offline.
      gcTime: Infinity,
      retry: (failures, error) => failures < RETRIES && !isRefusal(error),
    },
    // By default a mutation made offline fires by itself on reconnect, which must never move money.
    mutations: {networkMode: 'always', retry: 0, gcTime: 0},
  },
});

export type Pages<Item> = InfiniteData<Page<Item>>;

interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  params?: object;
  persist?: boolean;
  enabled?: boolean;
}

export function usePagedQuery<Item>({
  queryKey,
  path,
  params,
  persist,
  enabled,
}: PagedQueryOptions): UseInfiniteQueryResult<Pages<Item>> & {items: Item[]} {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam, signal}) =>
      api.get<Page<Item>>(path, {...params, cursor: pageParam ?? undefined}, {signal}),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    meta: {persist},
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  return {...query, items};
}

/** Edits each page of a cached list, for `setQueryData`. */
export function mapPages<Item>(
  data: Pages<Item> | undefined,
  change: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({...page, items: change(page.items, index)})),
    }
  );
}
