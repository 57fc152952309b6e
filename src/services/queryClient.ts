import { MutationCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from './apiError';

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** `always` is stored ahead of other queries when space is short. */
      persistence?: 'always' | 'never';
      /** Skips live and periodic refetches, for a query that is costly or is being edited. */
      ignoresLiveUpdates?: boolean;
      /** Only a write with `changesProfile` outdates this query. */
      isProfile?: boolean;
    };
    mutationMeta: {
      /** For a lookup or download, which outdates no query. */
      isReadOnly?: boolean;
      /** For a write that can change the signed-in user's account, department or hospital. */
      changesProfile?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // A write can show on many screens, so it marks every query stale. Only the focused screen and
    // the action summary refetch at once.
    mutationCache: new MutationCache({
      onSettled(_data, _error, _variables, _context, { meta }) {
        if (meta?.isReadOnly) return;
        void queryClient.invalidateQueries({
          predicate: (query) => meta?.changesProfile || !query.meta?.isProfile,
        });
      },
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: (failureCount, error) =>
          failureCount === 0 && error instanceof ApiError && error.status >= 500,
      },
      // The default mode would hold a write while offline and send it later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
