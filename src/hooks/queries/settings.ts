import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PROFILE_QUERY_KEY } from './auth';
import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import { useScreenQuery } from '../useScreenQuery';
import { useCurrentUser } from '../useSession';

export function useUpdateSettings(): UseMutationResult<
  Schemas['Settings'],
  Error,
  Schemas['SettingsUpdate']
> {
  const user = useCurrentUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.PATCH('/settings', { body })),
    onSuccess: (settings) => queryClient.setQueryData(PROFILE_QUERY_KEY, { ...user, settings }),
    meta: { changesProfile: true },
  });
}

export function useSettingsOptions(): UseQueryResult<Schemas['SettingsOptions']> {
  return useScreenQuery({
    queryKey: ['settings-options'],
    queryFn: () => unwrapResponse(api.GET('/settings/options')),
    meta: { persistence: 'never', ignoresLiveUpdates: true },
  });
}
