import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { buildAssetPageOptions } from './assets';
import { api, unwrapResponse } from '../../services/apiClient';
import { hasErrorCode } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useAssetDocuments(assetId: string): PagedQuery<Schemas['Photo']> {
  return usePagedQuery({
    queryKey: ['asset-documents', assetId],
    fetchPage: (cursor) =>
      unwrapResponse(
        api.GET('/assets/{asset_id}/documents', buildAssetPageOptions(assetId, cursor)),
      ),
  });
}

export function useContracts(q: string | undefined): PagedQuery<Schemas['Contract']> {
  return usePagedQuery({
    queryKey: ['contracts', { q }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/contracts', { params: { query: { q, cursor } } })),
    isSearch: q !== undefined,
  });
}

export function useDeleteDocument(photoId: string): UseMutationResult<void, Error, void> {
  const path = { photo_id: photoId };
  return useMutation({
    async mutationFn() {
      try {
        await unwrapResponse(api.DELETE('/media/{photo_id}', { params: { path } }));
      } catch (error) {
        // A retry after a lost response finds the document already deleted.
        if (!hasErrorCode(error, 'photo_not_found')) throw error;
      }
    },
  });
}
