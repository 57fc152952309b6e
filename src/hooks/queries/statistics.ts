import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { api, bulkApi, unwrapFile, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import type { DateRange } from '../../utils/dates';
import { useAdapters } from '../useAdapters';
import { useScreenQuery } from '../useScreenQuery';

export function useStatistics(range: DateRange): UseQueryResult<Schemas['Statistics']> {
  return useScreenQuery({
    queryKey: ['statistics', range],
    queryFn: () => unwrapResponse(api.GET('/stats', { params: { query: range } })),
    meta: { ignoresLiveUpdates: true },
  });
}

/** Downloads the range's XLSX workbook and opens the phone's share sheet with it. */
export function useExportStatistics(): UseMutationResult<void, Error, DateRange> {
  const { files } = useAdapters();
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn(range) {
      const workbook = await unwrapFile(
        bulkApi.GET('/stats/export', { params: { query: range }, parseAs: 'arrayBuffer' }),
        `wardfix-statistics-${range.startDate}-to-${range.endDate}.xlsx`,
      );
      await files.shareFile(workbook);
    },
  });
}
