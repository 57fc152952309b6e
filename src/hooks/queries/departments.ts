import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

const PAGE_SIZE = 100;

export function useDepartments(q?: string): PagedQuery<Schemas['Department']> {
  return usePagedQuery({
    queryKey: ['departments', { q }],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/departments', { params: { query: { q, cursor, limit: PAGE_SIZE } } }),
      ),
    isSearch: q !== undefined,
  });
}
