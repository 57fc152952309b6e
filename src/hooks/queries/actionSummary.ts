import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';

/** The app-wide query behind badges and counts. The tab bar keeps it current for every screen. */
export function useActionSummary(): Schemas['ActionSummary'] | undefined {
  return useQuery({
    queryKey: ['action-summary'],
    queryFn: () => unwrapResponse(api.GET('/action-summary')),
    meta: { persistence: 'always' },
  }).data;
}
