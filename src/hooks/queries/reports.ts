import type { UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../services/apiClient';
import { ApiError } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';
import { useScreenQuery } from '../useScreenQuery';
import { useCurrentUser } from '../useSession';

type Report = Omit<Schemas['TicketReport'], 'id'>;
type TicketSummary = Schemas['TicketSummary'];

export function useCreateReport(): UseMutationResult<TicketSummary, Error, Report> {
  const userId = useCurrentUser().id;
  return useIdempotentMutation({
    async sendRequest(report: Report, id) {
      try {
        return await unwrapResponse(api.POST('/tickets', { body: { ...report, id } }));
      } catch (error) {
        // A restored draft is sent with a new `id`, so its own earlier attempt is a conflict.
        const ticket = getConflictingTicketId(error) && (await fetchOpenTicket(report.assetId));
        if (ticket && ticket.reporterId === userId && isSameReport(ticket, report)) return ticket;
        throw error;
      }
    },
  });
}

/** The open ticket of an asset, once it has loaded. */
export function useOpenTicket(assetId: string, isEnabled: boolean): TicketSummary | undefined {
  const { data } = useScreenQuery({
    queryKey: ['open-ticket', assetId],
    queryFn: () => fetchOpenTicket(assetId),
    enabled: isEnabled,
    // A cached result could be an earlier ticket of the same asset.
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return data ?? undefined;
}

export function getConflictingTicketId(error: unknown): string | undefined {
  const isConflict = error instanceof ApiError && error.body.code === 'open_ticket_exists';
  return isConflict ? error.body.ticketId : undefined;
}

async function fetchOpenTicket(assetId: string): Promise<TicketSummary | null> {
  const query = { view: 'progress', assetId, isOpen: true } as const;
  const { items } = await unwrapResponse(api.GET('/tickets', { params: { query } }));
  return items[0] ?? null;
}

function isSameReport(ticket: TicketSummary, report: Report): boolean {
  return ticket.description === report.description && ticket.urgency === report.urgency;
}
