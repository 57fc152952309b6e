import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { CACHE_LIFETIME_MS } from './queryClient';
import { APP_VERSION } from '../config/environment';

// Android reads at most 2 MB from one AsyncStorage entry, and a character takes up to 3 bytes.
export const MAX_PERSISTED_CHARACTERS = 600_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeCache,
});

/** A stored cache of another account or app version is deleted instead of restored. */
export function getPersistOptions(
  userId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister,
    buster: `${APP_VERSION}:${userId}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persistence !== 'never',
    },
  };
}

/** Overwrites the entry, because a throttled write that is still pending would undo a removal. */
export async function clearStoredCache(): Promise<void> {
  const clientState = { mutations: [], queries: [] };
  await persister.persistClient({ buster: '', timestamp: 0, clientState });
}

export function serializeCache(client: PersistedClient): string {
  const queries: PersistedQuery[] = [];
  let characterCount = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_PERSISTED_CHARACTERS) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Keeps the first page and no error. Marks it stale, because a closed app misses live events. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(second.meta?.persistence === 'always') - Number(first.meta?.persistence === 'always') ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}
