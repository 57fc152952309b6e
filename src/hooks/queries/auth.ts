import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrapResponse } from '../../services/apiClient';
import { deleteAllDrafts } from '../../services/drafts';
import type { Schemas } from '../../types/api';
import { useCurrentUser, useSession } from '../useSession';

export function useSignIn(): UseMutationResult<Schemas['Session'], Error, Schemas['Credentials']> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/login', { body })),
    onSuccess: startSession,
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const userId = useCurrentUser().id;
  const { endSession } = useSession();
  return useMutation({
    meta: { isReadOnly: true },
    async mutationFn() {
      // A shared phone must sign out without a signal too; the token then lasts until it expires.
      await api.POST('/auth/logout').catch(() => undefined);
      await endSession('signed_out');
      await deleteAllDrafts(userId);
    },
  });
}

/** Keeps the session's roles and hospital settings current. */
export function useProfileSync(): void {
  const { updateProfile } = useSession();
  const { data: profile } = useQuery({
    queryKey: ['profile'],
    queryFn: () => unwrapResponse(api.GET('/me')),
    meta: { persistence: 'never', ignoresLiveUpdates: true },
  });
  useEffect(() => {
    if (profile) updateProfile(profile);
  }, [profile, updateProfile]);
}
