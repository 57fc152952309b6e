import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type Plan = Schemas['PmPlan'];

export function useMaintenancePlans(filter: QueryFilter<'/pm-plans'>): PagedQuery<Plan> {
  return usePagedQuery({
    queryKey: ['pm-plans', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/pm-plans', { params: { query: { ...filter, cursor } } })),
    isSearch: filter.q !== undefined,
  });
}

export function useMaintenancePlan(planId: string): UseQueryResult<Plan> {
  return useScreenQuery({
    queryKey: ['pm-plan', planId],
    queryFn: () =>
      unwrapResponse(api.GET('/pm-plans/{plan_id}', { params: { path: { plan_id: planId } } })),
    meta: { ignoresLiveUpdates: true },
  });
}

export function useAssetModels(q: string | undefined): PagedQuery<Schemas['AssetModel']> {
  return usePagedQuery({
    queryKey: ['asset-models', { q }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/asset-models', { params: { query: { q, cursor } } })),
    isSearch: q !== undefined,
  });
}

export function useCreateMaintenancePlan(): UseMutationResult<
  Plan,
  Error,
  Schemas['PmPlanCreation']
> {
  return useIdempotentMutation({
    sendRequest: (plan, id) => unwrapResponse(api.POST('/pm-plans', { body: { ...plan, id } })),
  });
}

export function useCreateMaintenancePlanBatch(): UseMutationResult<
  Schemas['PmPlanBatch'],
  Error,
  Schemas['PmPlanBatchCreation']
> {
  return useIdempotentMutation({
    sendRequest: (batch, id) =>
      unwrapResponse(api.POST('/pm-plan-batches', { body: { ...batch, id } })),
  });
}

export function useUpdateMaintenancePlan({
  id,
  version,
}: Plan): UseMutationResult<Plan, Error, Schemas['PmPlanUpdate']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) =>
      unwrapResponse(
        api.PATCH('/pm-plans/{plan_id}', {
          params: { path: { plan_id: id } },
          body: { ...changes, version },
        }),
      ),
    onSuccess: (plan) => queryClient.setQueryData(['pm-plan', id], plan),
  });
}
