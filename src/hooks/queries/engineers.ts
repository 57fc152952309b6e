import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 100;

/** Active engineers, the least loaded first. `hasRepairedAsset` refers to the asset of `ticketId`. */
export function useEngineers(ticketId?: string, q?: string): PagedQuery<Schemas['Engineer']> {
  return usePagedQuery({
    queryKey: ['engineers', { ticketId, q }],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/engineers', { params: { query: { ticketId, q, cursor, limit: PAGE_SIZE } } }),
      ),
    isSearch: q !== undefined,
    // A live update would reorder the rows while the user chooses one.
    meta: { persistence: 'never', ignoresLiveUpdates: true },
  });
}
