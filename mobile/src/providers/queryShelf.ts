import AsyncStorage from '@react-native-async-storage/async-storage';
import type {InfiniteData} from '@tanstack/react-query';
import type {PersistedClient, Persister} from '@tanstack/react-query-persist-client';

// Android reads no row over about 2 MB, and a character can take three bytes.
export const MAX_CHARACTERS = 600_000;
const MAX_PAGES = 3;
const WRITE_DELAY_MS = 250;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Only the data is worth keeping: a failed refetch must not come back as an error tomorrow. */
function slimmed(query: StoredQuery): StoredQuery {
  const {data} = query.state;
  const kept = isPaged(data)
    ? {pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES)}
    : data;
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: kept,
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      fetchMeta: null,
    },
  };
}

/** The most recently fetched queries that fit. */
function bounded(client: PersistedClient): PersistedClient {
  let room = MAX_CHARACTERS;
  const queries = client.clientState.queries
    .map(slimmed)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(query => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return {...client, clientState: {queries, mutations: []}};
}

export interface QueryShelf extends Persister {
  /** Stops all writing, even of changes that are waiting. */
  close: () => void;
}

/** One user's cached queries on disk. A burst of changes costs one write. */
export function openQueryShelf(userId: string): QueryShelf {
  const key = `amps.queries.${userId}`;
  let latest: PersistedClient;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function write(): void {
    timer = undefined;
    AsyncStorage.setItem(key, JSON.stringify(bounded(latest))).catch(console.warn);
  }

  return {
    persistClient(client) {
      if (closed) return;
      latest = client;
      timer ??= setTimeout(write, WRITE_DELAY_MS);
    },
    async restoreClient() {
      const text = await AsyncStorage.getItem(key);
      return text ? (JSON.parse(text) as PersistedClient) : undefined;
    },
    removeClient: () => AsyncStorage.removeItem(key),
    close() {
      closed = true;
      clearTimeout(timer);
    },
  };
}
