import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import { ApiError } from '../../services/apiError';
import type { Schemas } from '../../types/api';

/** Resolves a scanned or typed code. It is not cached, because the asset's status must be current. */
export function useAssetLookup(): UseMutationResult<Schemas['ScannedAsset'], Error, string> {
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn(code) {
      // On a network that drops packets, the request would only fail at its timeout.
      if (!onlineManager.isOnline()) {
        throw new ApiError(0, { code: 'network_error', message: 'The app is offline.' });
      }
      return unwrapResponse(api.GET('/assets/by-code/{code}', { params: { path: { code } } }));
    },
  });
}
