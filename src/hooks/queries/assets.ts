import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, bulkApi, unwrapFile, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import { useAdapters } from '../useAdapters';
import { useToday } from '../useHospital';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type Asset = Schemas['AssetDetail'];

function getAssetQueryKey(assetId: string): QueryKey {
  return ['asset', assetId];
}

export function useAssets(filter: QueryFilter<'/assets'>): PagedQuery<Schemas['AssetSummary']> {
  return usePagedQuery({
    queryKey: ['assets', filter],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/assets', { params: { query: { ...filter, cursor } } })),
    isSearch: filter.q !== undefined,
  });
}

export function useAsset(assetId: string): UseQueryResult<Asset> {
  const path = { asset_id: assetId };
  return useScreenQuery({
    queryKey: getAssetQueryKey(assetId),
    queryFn: () => unwrapResponse(api.GET('/assets/{asset_id}', { params: { path } })),
  });
}

export function useAssetRepairs(assetId: string): PagedQuery<Schemas['AssetRepair']> {
  return usePagedQuery({
    queryKey: ['asset-repairs', assetId],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/assets/{asset_id}/repairs', buildAssetPageOptions(assetId, cursor))),
  });
}

export function useAssetMaintenanceRecords(
  assetId: string,
): PagedQuery<Schemas['AssetMaintenanceRecord']> {
  return usePagedQuery({
    queryKey: ['asset-maintenance-records', assetId],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/assets/{asset_id}/maintenance-records', buildAssetPageOptions(assetId, cursor)),
      ),
  });
}

export function useAssetEvents(assetId: string): PagedQuery<Schemas['AssetEvent']> {
  return usePagedQuery({
    queryKey: ['asset-events', assetId],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/assets/{asset_id}/events', buildAssetPageOptions(assetId, cursor))),
  });
}

export function buildAssetPageOptions(
  assetId: string,
  cursor: string | undefined,
): { params: { path: { asset_id: string }; query: { cursor?: string } } } {
  return { params: { path: { asset_id: assetId }, query: { cursor } } };
}

function useCacheAsset(): (asset: Asset) => void {
  const queryClient = useQueryClient();
  return (asset) => queryClient.setQueryData(getAssetQueryKey(asset.id), asset);
}

export function useCreateAsset(): UseMutationResult<Asset, Error, Schemas['AssetCreate']> {
  return useIdempotentMutation({
    sendRequest: (body, id) => unwrapResponse(api.POST('/assets', { body: { ...body, id } })),
    onSuccess: useCacheAsset(),
  });
}

export function useUpdateAsset(
  assetId: string,
): UseMutationResult<Asset, Error, Schemas['AssetUpdate']> {
  const path = { asset_id: assetId };
  return useIdempotentMutation({
    sendRequest: (body, id) =>
      unwrapResponse(api.PATCH('/assets/{asset_id}', { params: { path }, body: { ...body, id } })),
    onSuccess: useCacheAsset(),
  });
}

/** Downloads the assets that match a filter as a workbook, and opens the share sheet. */
export function useExportAssets(): UseMutationResult<void, Error, QueryFilter<'/assets'>> {
  const { files } = useAdapters();
  const today = useToday();
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn(query) {
      const request = bulkApi.GET('/assets/export', {
        params: { query },
        parseAs: 'arrayBuffer',
      });
      await files.shareFile(await unwrapFile(request, `assets-${today}.xlsx`));
    },
  });
}
