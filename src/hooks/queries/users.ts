import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import type { Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type Account = Schemas['Account'];
type AccountWithSetupCode = Schemas['AccountWithSetupCode'];
type UserUpdate = Schemas['UserUpdate'] & { userId: string };

export function useUsers(q: string | undefined): PagedQuery<Account> {
  return usePagedQuery({
    queryKey: ['users', { q }],
    fetchPage: (cursor) => unwrapResponse(api.GET('/users', { params: { query: { q, cursor } } })),
    isSearch: q !== undefined,
  });
}

export function useUser(userId: string): UseQueryResult<Account> {
  return useScreenQuery({
    queryKey: ['user', userId],
    queryFn: () =>
      unwrapResponse(api.GET('/users/{user_id}', { params: { path: { user_id: userId } } })),
  });
}

export function useCreateUser(): UseMutationResult<
  AccountWithSetupCode,
  Error,
  Schemas['UserCreate']
> {
  return useIdempotentMutation({
    sendRequest: (values, id) => unwrapResponse(api.POST('/users', { body: { ...values, id } })),
  });
}

export function useUpdateUser(): UseMutationResult<Account, Error, UserUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, ...body }) =>
      unwrapResponse(
        api.PATCH('/users/{user_id}', { params: { path: { user_id: userId } }, body }),
      ),
    onSuccess: (account) => queryClient.setQueryData(['user', account.id], account),
    meta: { changesProfile: true },
  });
}

export function useIssueSetupCode(): UseMutationResult<AccountWithSetupCode, Error, string> {
  return useIdempotentMutation({
    sendRequest: (userId, id) =>
      unwrapResponse(
        api.POST('/users/{user_id}/setup-code', {
          params: { path: { user_id: userId } },
          body: { id },
        }),
      ),
  });
}
