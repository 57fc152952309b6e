import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useAssets(filter: QueryFilter<'/assets'>): PagedQuery<Schemas['AssetSummary']> {
  return usePagedQuery({
    queryKey: ['assets', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/assets', { params: { query: { ...filter, cursor } } })),
    isSearch: filter.q !== undefined,
  });
}
