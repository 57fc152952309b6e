import {
  type QueryKey,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type AssetRequest = Schemas['AssetRequest'];
type RequestMutation<Variables> = UseMutationResult<AssetRequest, Error, Variables>;
export type RequestReference = Pick<AssetRequest, 'type' | 'id'>;

function getRequestQueryKey(requestId: string): QueryKey {
  return ['asset-request', requestId];
}

export function useOwnRequests(
  filter: QueryFilter<'/asset-requests'>,
): PagedQuery<Schemas['AssetRequestSummary']> {
  return usePagedQuery({
    queryKey: ['asset-requests', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/asset-requests', { params: { query: { ...filter, cursor } } })),
  });
}

export function useAssetRequest({ type, id }: RequestReference): UseQueryResult<AssetRequest> {
  const params = { path: { asset_request_id: id } };
  return useScreenQuery({
    queryKey: getRequestQueryKey(id),
    queryFn: () => unwrapResponse(api.GET(`/${type}-requests/{asset_request_id}`, { params })),
  });
}

function useCacheRequest(): (request: AssetRequest) => void {
  const queryClient = useQueryClient();
  return (request) => queryClient.setQueryData(getRequestQueryKey(request.id), request);
}

export function useCreateTransferRequest(): RequestMutation<Schemas['TransferRequestCreate']> {
  return useIdempotentMutation({
    sendRequest: (body, id) =>
      unwrapResponse(api.POST('/transfer-requests', { body: { ...body, id } })),
    onSuccess: useCacheRequest(),
  });
}

export function useCreateScrapRequest(): RequestMutation<Schemas['ScrapRequestCreate']> {
  return useIdempotentMutation({
    sendRequest: (body, id) =>
      unwrapResponse(api.POST('/scrap-requests', { body: { ...body, id } })),
    onSuccess: useCacheRequest(),
  });
}

export function useRequestAction(
  request: RequestReference,
): RequestMutation<Schemas['AssetRequestAction']> {
  return useIdempotentMutation({
    sendRequest: (body, id) =>
      unwrapResponse(
        api.POST(`/${request.type}-requests/{asset_request_id}/actions`, {
          params: { path: { asset_request_id: request.id } },
          body: { ...body, id },
        }),
      ),
    onSuccess: useCacheRequest(),
  });
}
