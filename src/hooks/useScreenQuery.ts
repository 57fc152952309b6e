import { useIsFocused } from '@react-navigation/native';
import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

/** A query that refetches only while its screen is focused, and on return if it became stale. */
export function useScreenQuery<Data, Key extends QueryKey>(
  options: UseQueryOptions<Data, Error, Data, Key>,
): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
