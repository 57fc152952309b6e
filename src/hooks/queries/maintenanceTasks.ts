import {
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { Page, QueryFilter, Schemas } from '../../types/api';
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

/** A list row holds the whole task, so a listed task opens at once, also offline. */
export function useMaintenanceTask(taskId: string): UseQueryResult<Task> {
  const listedTask = findListedTask(useQueryClient(), taskId);
  return useScreenQuery({
    queryKey: ['pm-task', taskId],
    queryFn: () =>
      unwrapResponse(api.GET('/pm-tasks/{task_id}', { params: { path: { task_id: taskId } } })),
    initialData: listedTask?.task,
    initialDataUpdatedAt: listedTask?.updatedAt,
    staleTime: 0,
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

function findListedTask(
  queryClient: QueryClient,
  taskId: string,
): { task: Task; updatedAt: number | undefined } | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Task>>>({ queryKey: ['pm-tasks'] });
  for (const [queryKey, list] of lists) {
    const task = list?.pages.flatMap((page) => page.items).find(({ id }) => id === taskId);
    if (task) return { task, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt };
  }
  return undefined;
}
