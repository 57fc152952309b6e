import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { cacheTicket, fetchTicket } from './tickets';
import { api, unwrapResponse } from '../../services/apiClient';
import { ApiError, hasErrorCode, isRetryableError } from '../../services/apiError';
import type { Schemas } from '../../types/api';
import { useIdempotentMutation } from '../useIdempotentMutation';

type Ticket = Schemas['Ticket'];

/**
 * `version` is the one that the user decided on. A retry must repeat it, even after a live update,
 * because only identical input keeps its request id.
 */
export type TicketActionRequest = Omit<Schemas['TicketAction'], 'id'> & { ticketId: string };

// The version sent with each request that got no reply, by request id. If the server applied such
// a request, the ticket has an event with that id.
const unconfirmedVersions = new Map<string, number>();

/** After a conflict, it reloads the ticket, passes it to `onConflict` and then fails. */
export function useTicketAction(
  onConflict?: (currentTicket: Ticket) => void,
): UseMutationResult<Ticket, Error, TicketActionRequest> {
  const queryClient = useQueryClient();

  async function sendRequest(request: TicketActionRequest, requestId: string): Promise<Ticket> {
    try {
      return await postAction(request, requestId);
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) throw error;
    }
    const ticket = await fetchTicket(request.ticketId);
    cacheTicket(queryClient, ticket);
    if (hasOnlyOwnChanges(ticket, request.version)) {
      return postAction({ ...request, version: ticket.version }, requestId);
    }
    onConflict?.(ticket);
    throw new ApiError(409, {
      code: 'ticket_version_conflict',
      message: `version is ${request.version}; the ticket has ${ticket.version}.`,
    });
  }

  return useIdempotentMutation({
    sendRequest,
    onSuccess: (ticket) => cacheTicket(queryClient, ticket),
  });
}

export function useTicketComment(ticketId: string): UseMutationResult<Ticket, Error, string> {
  const queryClient = useQueryClient();
  return useIdempotentMutation({
    sendRequest: (note: string, id) =>
      unwrapResponse(
        api.POST('/tickets/{ticket_id}/comments', {
          params: { path: { ticket_id: ticketId } },
          body: { id, note },
        }),
      ),
    onSuccess: (ticket) => cacheTicket(queryClient, ticket),
  });
}

async function postAction(
  { ticketId, ...action }: TicketActionRequest,
  id: string,
): Promise<Ticket> {
  try {
    return await unwrapResponse(
      api.POST('/tickets/{ticket_id}/actions', {
        params: { path: { ticket_id: ticketId } },
        body: { ...action, id },
      }),
    );
  } catch (error) {
    if (isRetryableError(error)) unconfirmedVersions.set(id, action.version);
    throw error;
  }
}

/** Whether unconfirmed requests from this phone account for every version after `baseVersion`. */
function hasOnlyOwnChanges(ticket: Ticket, baseVersion: number): boolean {
  const ownEvents = ticket.events.filter(
    ({ id }) => (unconfirmedVersions.get(id) ?? 0) >= baseVersion,
  );
  return ownEvents.length > 0 && baseVersion + ownEvents.length === ticket.version;
}
