import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrapResponse } from '../../services/apiClient';
import { getAuthorization, runTokenReplacement } from '../../services/credentials';
import { deleteAllDrafts } from '../../services/drafts';
import type { Schemas } from '../../types/api';
import { useCurrentUser, useSession } from '../useSession';

export const PROFILE_QUERY_KEY = ['profile'];

export function useSignIn(): UseMutationResult<Schemas['Session'], Error, Schemas['Credentials']> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/login', { body })),
    onSuccess: startSession,
  });
}

export function useRequestPasswordReset(): UseMutationResult<
  unknown,
  Error,
  Schemas['PasswordReset']
> {
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/password-reset', { body })),
  });
}

/** Sets the password with a one-time code, and signs in. */
export function useSetPassword(): UseMutationResult<
  Schemas['Session'],
  Error,
  Schemas['PasswordSetup']
> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/auth/password', { body })),
    onSuccess: startSession,
  });
}

export function useChangePassword(): UseMutationResult<void, Error, Schemas['PasswordChange']> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: (body) =>
      runTokenReplacement(() =>
        unwrapResponse(api.PUT('/me/password', { body })).then(startSession),
      ),
    // The mutation's variables hold both passwords.
    gcTime: 0,
  });
}

export function useSignOut(): () => Promise<void> {
  const userId = useCurrentUser().id;
  const { endSession } = useSession();
  return async function signOut() {
    // Not awaited: a shared phone must sign out at once, also without a signal. If the request
    // fails, the token is deleted from the phone and lasts on the server until it expires.
    const headers = { Authorization: getAuthorization() };
    api.POST('/auth/logout', { headers }).catch(() => undefined);
    await Promise.all([endSession('signed_out'), deleteAllDrafts(userId)]);
  };
}

/** Keeps the session's roles and hospital settings current. */
export function useProfileSync(): void {
  const { session, isNewSession, updateProfile } = useSession();
  const { data: profile } = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => unwrapResponse(api.GET('/me')),
    initialData: isNewSession ? session?.user : undefined,
    meta: { persistence: 'never', ignoresLiveUpdates: true, isProfile: true },
  });
  useEffect(() => {
    if (profile) updateProfile(profile);
  }, [profile, updateProfile]);
}
