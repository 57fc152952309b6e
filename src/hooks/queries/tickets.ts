import {
  type InfiniteData,
  notifyManager,
  type QueryClient,
  type QueryKey,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { api, unwrapResponse } from '../../services/apiClient';
import type { QueryFilter, Schemas } from '../../types/api';
import type { QueryState } from '../../types/queries';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';
import { useScreenQuery } from '../useScreenQuery';

type Ticket = Schemas['Ticket'];
type TicketSummary = Schemas['TicketSummary'];
type TicketPages = InfiniteData<Schemas['TicketPage']>;

export function useTickets(
  filter: QueryFilter<'/tickets'>,
  enabled = true,
): PagedQuery<TicketSummary> {
  return usePagedQuery({
    queryKey: getListQueryKey(filter),
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/tickets', { params: { query: { ...filter, cursor } } })),
    isSearch: filter.q !== undefined,
    enabled,
    meta: filter.view === 'pending' ? { persistence: 'always' } : undefined,
  });
}

/** The group sizes that arrived with the first page of the messages view. Sends no request. */
export function useRequiredActionCounts(): Schemas['RequiredActionCounts'] | undefined {
  const queryClient = useQueryClient();
  // The cache also notifies while other components render, and `batchCalls` defers those calls.
  const subscribe = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () => {
    const data = queryClient.getQueryData<TicketPages>(getListQueryKey({ view: 'messages' }));
    return data?.pages[0]?.requiredActionCounts;
  });
}

/** A cached ticket below `minVersion` counts as not loaded, so a form never opens with its values. */
export function useTicket(ticketId: string, minVersion = 0): QueryState<Ticket> {
  const isUsable = (ticket?: Ticket): boolean =>
    ticket !== undefined && ticket.version >= minVersion;
  const { data, dataUpdatedAt, error, isFetching, refetch } = useScreenQuery({
    queryKey: getTicketQueryKey(ticketId),
    queryFn: () => fetchTicket(ticketId),
    refetchOnMount: (query) => isUsable(query.state.data) || 'always',
  });
  return { data: isUsable(data) ? data : undefined, dataUpdatedAt, error, isFetching, refetch };
}

export function fetchTicket(ticketId: string): Promise<Ticket> {
  return unwrapResponse(
    api.GET('/tickets/{ticket_id}', { params: { path: { ticket_id: ticketId } } }),
  );
}

/** Also updates the ticket's card, which must offer no outdated action while its list reloads. */
export function cacheTicket(queryClient: QueryClient, ticket: Ticket): void {
  queryClient.setQueryData(getTicketQueryKey(ticket.id), ticket);
  updateCachedRows(queryClient, 'pending', (rows) =>
    rows.map((row) => (row.id === ticket.id ? ticket : row)),
  );
  updateCachedRows(queryClient, 'messages', (rows) =>
    rows.filter((row) => row.id !== ticket.id || row.version === ticket.version),
  );
}

function updateCachedRows(
  queryClient: QueryClient,
  view: 'messages' | 'pending',
  updateRows: (rows: TicketSummary[]) => TicketSummary[],
): void {
  queryClient.setQueryData<TicketPages>(
    getListQueryKey({ view }),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateRows(page.items) })),
      },
  );
}

function getListQueryKey(filter: QueryFilter<'/tickets'>): QueryKey {
  return ['tickets', filter];
}

export function getTicketQueryKey(ticketId: string): string[] {
  return ['ticket', ticketId];
}
