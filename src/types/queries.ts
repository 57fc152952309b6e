/** The part of a TanStack Query result that loading, error and offline states read. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}
