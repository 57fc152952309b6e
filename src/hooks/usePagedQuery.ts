import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../types/api';
import { shareRowsById } from '../utils/structuralSharing';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  /** A search keeps the previous rows on screen while it loads, and is not stored offline. */
  isSearch?: boolean;
  enabled?: boolean;
  meta?: QueryMeta;
}

/** The paged form of `useScreenQuery`. Its `data` is the rows of every loaded page. */
export function usePagedQuery<Item>({
  fetchPage,
  isSearch = false,
  meta,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    // The first cursor is null because undefined does not survive the JSON cache.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages<Item>,
    structuralSharing: shareRowsById,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: isSearch ? { ...meta, persistence: 'never' } : meta,
    subscribed: useIsFocused(),
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
