import type {HistoryFilter, Transaction, Wallet, WalletUpdate} from '@amps/core';
import {api, mapPages, queryClient, type Pages} from '@api';
import {useQuery, type QueryKey, type UseQueryResult} from '@tanstack/react-query';
import {newerOf} from '../domain/progress';

/** Queries under this key are fetched again whenever money moves. */
export const WALLET_QUERY_KEY = ['wallet'] as const;

const BALANCES_KEY = [...WALLET_QUERY_KEY, 'balances'];
const HISTORY_KEY = [...WALLET_QUERY_KEY, 'history'];
const TRANSACTION_KEY = ['transaction'];

const REFRESH_DELAY_MS = 700;
const PENDING_POLL_MS = 3_000;
const ALLOWANCE_POLL_MS = 30_000;

type History = Pages<Transaction>;

export function historyQueryKey(filter: HistoryFilter): QueryKey {
  return [...HISTORY_KEY, filter];
}

export function useWallet(): UseQueryResult<Wallet> {
  return useQuery({
    queryKey: BALANCES_KEY,
    queryFn: () => api.get<Wallet>('/wallet'),
    meta: {persist: true},
    // No event says that an hourly allowance has come back.
    refetchInterval: ({state: {data}}) =>
      data?.transfers.left === 0 || data?.withdrawals.left === 0 ? ALLOWANCE_POLL_MS : false,
  });
}

function findInHistory(id: string): Transaction | undefined {
  return queryClient
    .getQueriesData<History>({queryKey: HISTORY_KEY})
    .flatMap(([, history]) => history?.pages.flatMap(page => page.items) ?? [])
    .find(transaction => transaction.id === id);
}

export function useTransaction(id: string): UseQueryResult<Transaction> {
  const queryKey = [...TRANSACTION_KEY, id];
  return useQuery({
    queryKey,
    queryFn: async () => {
      const fetched = await api.get<Transaction>(`/transactions/${id}`);
      return newerOf(queryClient.getQueryData(queryKey), fetched);
    },
    meta: {persist: true},
    initialData: () => findInHistory(id),
    initialDataUpdatedAt: 1,
    // Offline, the saved history may know a later status than the saved receipt.
    select: saved => newerOf(findInHistory(id), saved),
    // A payment's own reply is fresh, so its receipt costs no second round trip.
    staleTime: PENDING_POLL_MS,
    refetchInterval: ({state}) => (state.data?.status === 'pending' ? PENDING_POLL_MS : false),
  });
}

function withTransaction(history: History | undefined, arrived: Transaction): History | undefined {
  const listed = history?.pages.flatMap(page => page.items) ?? [];
  const isNewest = listed.every(
    ({id, createdAt}) => id !== arrived.id && createdAt <= arrived.createdAt,
  );
  return mapPages(history, (items, pageIndex) =>
    isNewest && pageIndex === 0
      ? [arrived, ...items]
      : items.map(item => (item.id === arrived.id ? newerOf(item, arrived) : item)),
  );
}

let refreshTimer: ReturnType<typeof setTimeout> | undefined;

/** Waits a moment, so that a burst of events costs one fetch and none competes with a receipt. */
export function refreshWalletSoon(): void {
  refreshTimer ??= setTimeout(() => {
    refreshTimer = undefined;
    void queryClient.invalidateQueries({queryKey: WALLET_QUERY_KEY});
  }, REFRESH_DELAY_MS);
}

export function refreshEverything(): void {
  void queryClient.invalidateQueries({queryKey: WALLET_QUERY_KEY});
  void queryClient.invalidateQueries({queryKey: TRANSACTION_KEY});
}

/** Shows a transaction in the history and on its receipt, even if the connection now drops. */
export function rememberTransaction(arrived: Transaction): void {
  const queryKey = [...TRANSACTION_KEY, arrived.id];
  queryClient.setQueryData<Transaction>(queryKey, known => newerOf(known, arrived));
  queryClient.setQueryData<History>(historyQueryKey({}), history =>
    withTransaction(history, arrived),
  );
  refreshWalletSoon();
}

/** The figure is the server's own. If events crossed, the fetch that follows puts it right. */
export function applyWalletUpdate({transaction, balance}: WalletUpdate): void {
  rememberTransaction(transaction);
  if (!balance) return;
  queryClient.setQueryData<Wallet>(
    BALANCES_KEY,
    wallet =>
      wallet && {
        ...wallet,
        balances: wallet.balances.map(known =>
          known.currency === balance.currency ? {...known, ...balance} : known,
        ),
      },
  );
}
