import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useApprovals(filter: QueryFilter<'/approvals'>): PagedQuery<Schemas['Approval']> {
  return usePagedQuery({
    queryKey: ['approvals', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/approvals', { params: { query: { ...filter, cursor } } })),
  });
}
