import type {RecordEntry, RecordFilter, RecordTotals} from '@amps/core';
import {api, mapPages, queryClient, usePagedQuery, type Pages} from '@api';
import {currentLanguage} from '@i18n';
import {files} from '@services/files';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {today} from '@utils/dates';
import {matchesFilter} from '../domain/changes';

const LISTS = ['records', 'list'];

/** Only the unfiltered view is kept on disk. Offline, filters are applied to it. */
function isUnfiltered(filter: RecordFilter): boolean {
  return Object.values(filter).every(value => value === undefined);
}

export function useRecordList(filter: RecordFilter): ReturnType<typeof usePagedQuery<RecordEntry>> {
  return usePagedQuery<RecordEntry>({
    queryKey: [...LISTS, filter],
    path: '/records',
    params: filter,
    persist: isUnfiltered(filter),
  });
}

export function useRecordTotals(filter: RecordFilter): UseQueryResult<RecordTotals> {
  return useQuery({
    queryKey: ['records', 'totals', filter],
    queryFn: () => api.get<RecordTotals>('/records/totals', filter),
    meta: {persist: isUnfiltered(filter)},
  });
}

/** The entry as the server has it now, never from the cache. */
export function useLatestRecord(id: string): UseQueryResult<RecordEntry> {
  return useQuery({
    queryKey: ['records', 'latest', id],
    queryFn: () => api.get<RecordEntry>(`/records/${id}`),
    gcTime: 0,
  });
}

/** The newest version of an entry among the lists that have been loaded. */
export function cachedRecord(clientId: string): RecordEntry | undefined {
  return queryClient
    .getQueriesData<Pages<RecordEntry>>({queryKey: LISTS})
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .filter(entry => entry.clientId === clientId)
    .sort((a, b) => b.version - a.version)[0];
}

/** Puts an entry, or its absence, in the lists at once, in case the connection drops again. */
export function showStored(clientId: string, entry: RecordEntry | null): void {
  for (const [key, data] of queryClient.getQueriesData<Pages<RecordEntry>>({queryKey: LISTS})) {
    const belongs = entry && matchesFilter(entry, key[LISTS.length] as RecordFilter);
    queryClient.setQueryData(
      key,
      mapPages(data, (items, pageIndex) => [
        ...(belongs && pageIndex === 0 ? [entry] : []),
        ...items.filter(item => item.clientId !== clientId),
      ]),
    );
  }
  void queryClient.invalidateQueries({queryKey: ['records']});
  void queryClient.invalidateQueries({queryKey: ['business']});
}

export async function exportRecords(filter: RecordFilter): Promise<void> {
  const bytes = await api.get<ArrayBuffer>(
    '/records.csv',
    {...filter, lang: currentLanguage()},
    {
      responseType: 'arraybuffer',
      timeout: 120_000,
    },
  );
  await files.share({name: `records-${today()}.csv`, mimeType: 'text/csv', bytes});
}
