import type { UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useDepartments(q?: string): PagedQuery<Schemas['Department']> {
  return usePagedQuery({
    queryKey: ['departments', { q }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/departments', { params: { query: { q, cursor } } })),
    isSearch: q !== undefined,
  });
}

/** Updates the department with `departmentId`, or creates one without it. */
export function useSaveDepartment(
  departmentId: string | undefined,
): UseMutationResult<Schemas['Department'], Error, Schemas['DepartmentCreate']> {
  return useIdempotentMutation({
    sendRequest: (body, id) =>
      unwrapResponse(
        departmentId
          ? api.PATCH('/departments/{department_id}', {
              params: { path: { department_id: departmentId } },
              body,
            })
          : api.POST('/departments', { body: { ...body, id } }),
      ),
    meta: { changesProfile: true },
  });
}
