import { type UseMutationResult, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type Task = Schemas['PmTask'];

export function useMaintenanceTasks(filter: QueryFilter<'/pm-tasks'>): PagedQuery<Task> {
  return usePagedQuery({
    queryKey: ['pm-tasks', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/pm-tasks', { params: { query: { ...filter, cursor } } })),
  });
}

export function useMaintenanceTask(taskId: string): UseQueryResult<Task> {
  return useScreenQuery({
    queryKey: ['pm-task', taskId],
    queryFn: () =>
      unwrapResponse(api.GET('/pm-tasks/{task_id}', { params: { path: { task_id: taskId } } })),
  });
}

export function useCloseMaintenanceTask(
  taskId: string,
): UseMutationResult<Task, Error, Schemas['PmTaskClosure']> {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    sendRequest: (closure: Schemas['PmTaskClosure'], id) =>
      unwrapResponse(
        api.POST('/pm-tasks/{task_id}/close', {
          params: { path: { task_id: taskId } },
          body: { ...closure, id },
        }),
      ),
    onSuccess: (task) => queryClient.setQueryData(['pm-task', taskId], task),
  });
}
