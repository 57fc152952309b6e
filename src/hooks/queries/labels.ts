import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { bulkApi, unwrapFile } from '../../services/apiClient';
import type { QueryFilter } from '../../types/api';
import { useAdapters } from '../useAdapters';

export type LabelQuery = QueryFilter<'/assets/labels'>;
export type LabelDestination = 'print' | 'share';

/** Downloads the label sheets, then opens the phone's print or share dialog. */
export function useLabelDownload(
  query: LabelQuery,
): UseMutationResult<void, Error, LabelDestination> {
  const { files } = useAdapters();
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn(destination) {
      const request = bulkApi.GET('/assets/labels', {
        params: { query },
        parseAs: 'arrayBuffer',
      });
      const file = await unwrapFile(request, 'asset-labels.pdf');
      await (destination === 'print' ? files.printPdf(file) : files.shareFile(file));
    },
  });
}
