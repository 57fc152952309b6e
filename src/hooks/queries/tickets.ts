import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useTickets(filter: QueryFilter<'/tickets'>): PagedQuery<Schemas['TicketSummary']> {
  return usePagedQuery({
    queryKey: ['tickets', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/tickets', { params: { query: { ...filter, cursor } } })),
    isSearch: filter.q !== undefined,
  });
}
