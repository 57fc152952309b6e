import { noop, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useActionSummary } from './actionSummary';
import { fetchTicket, getTicketQueryKey, useTickets } from './tickets';
import type { Schemas } from '../../types/api';
import { useIsOnline } from '../useIsOnline';

// Leaves the connection to the request of the screen that is opening.
const PREFETCH_DELAY_MS = 2000;

/** Stores the user's Pending list and the detail of each of its tickets, for use offline. */
export function usePendingTicketPrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const hasPendingTickets = Boolean(useActionSummary()?.pendingCount);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  const isEnabled = hasDelayElapsed && hasPendingTickets && isOnline;
  const { data: tickets } = useTickets({ view: 'pending' }, isEnabled);

  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayElapsed(true), PREFETCH_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    if (!isEnabled || !tickets) return;
    const controller = new AbortController();
    void prefetchTickets(queryClient, tickets, controller.signal);
    return () => controller.abort();
  }, [isEnabled, queryClient, tickets]);
}

/** Fetches, one by one, the tickets whose cached version is missing or outdated. */
async function prefetchTickets(
  queryClient: QueryClient,
  tickets: Schemas['TicketSummary'][],
  signal: AbortSignal,
): Promise<void> {
  for (const { id, version } of tickets) {
    if (signal.aborted) return;
    const queryKey = getTicketQueryKey(id);
    // As a default, `meta` also applies when `useTicket` replaces the query's options.
    queryClient.setQueryDefaults(queryKey, { meta: { persistence: 'always' } });
    const cachedVersion = queryClient.getQueryData<Schemas['Ticket']>(queryKey)?.version ?? 0;
    if (cachedVersion >= version) continue;
    // The next run repeats a failed request.
    await queryClient.query({ queryKey, queryFn: () => fetchTicket(id), staleTime: 0 }).catch(noop);
  }
}
