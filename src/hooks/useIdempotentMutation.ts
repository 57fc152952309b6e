import {
  hashKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface Options<Data, Variables> extends Omit<
  UseMutationOptions<Data, Error, Variables>,
  'mutationFn'
> {
  /** Sends `requestId` as the request's `id`. */
  sendRequest: (variables: Variables, requestId: string) => Promise<Data>;
  /** The part of `variables` that makes two attempts the same request. All of it by default. */
  getRetryKey?: (variables: Variables) => unknown;
}

/**
 * A create or action that keeps its `id` until it succeeds, so the server applies it once however
 * often it is sent. Edited input gets a new `id`, because the server would ignore the edit.
 */
export function useIdempotentMutation<Data, Variables>({
  sendRequest,
  getRetryKey = (variables) => variables,
  ...options
}: Options<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const requestIds = useRef(new Map<string, string>());

  return useMutation({
    ...options,
    async mutationFn(variables) {
      const retryKey = hashKey([getRetryKey(variables)]);
      const requestId = requestIds.current.get(retryKey) ?? randomUUID();
      requestIds.current.set(retryKey, requestId);
      const data = await sendRequest(variables, requestId);
      requestIds.current.delete(retryKey);
      return data;
    },
  });
}
