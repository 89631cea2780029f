import type {HistoryFilter, ReceiptCheck, StatementQuery, Transaction} from '@amps/core';
import {api, usePagedQuery} from '@api';
import {historyQueryKey} from '@features/payments';
import {files} from '@services/files';

const STATEMENT_TIMEOUT_MS = 120_000;

export type HistoryQuery = ReturnType<typeof usePagedQuery<Transaction>>;

/** Only the unfiltered history is kept for offline use. */
export function useHistory(filter: HistoryFilter): HistoryQuery {
  return usePagedQuery<Transaction>({
    queryKey: historyQueryKey(filter),
    path: '/transactions',
    params: filter,
    persist: Object.values(filter).every(value => value === undefined),
  });
}

export async function shareStatement(query: StatementQuery): Promise<void> {
  const bytes = await api.get<ArrayBuffer>('/transactions.csv', query, {
    responseType: 'arraybuffer',
    timeout: STATEMENT_TIMEOUT_MS,
  });
  const name = ['amps-statement', query.currency, query.from, query.to].filter(Boolean).join('_');
  await files.share({name: `${name}.csv`, mimeType: 'text/csv', bytes});
}

export function checkReceipt(reference: string): Promise<ReceiptCheck> {
  return api.get<ReceiptCheck>('/receipts/check', {reference});
}
