import { useState } from 'react';

import { type TicketActionRequest, useTicketAction } from '../../../hooks/queries/ticketActions';
import { isRetryableError } from '../../../services/apiError';
import type { Schemas } from '../../../types/api';

type Ticket = Schemas['Ticket'];

interface FormAction {
  sendAction: (action: Omit<TicketActionRequest, 'ticketId' | 'version'>) => Promise<Ticket>;
  /** The ticket has changed so that the form's action is no longer possible. */
  isUnavailable: boolean;
  isSaved: boolean;
}

/**
 * Sends a form's action against `initialVersion`. A live update does not advance that version; only
 * a reported conflict does. So no action applies to a change that the user was not told about.
 */
export function useFormAction(
  ticket: Ticket,
  type: TicketActionRequest['type'],
  initialVersion: number,
): FormAction {
  const [version, setVersion] = useState(initialVersion);
  const mutation = useTicketAction((currentTicket) => setVersion(currentTicket.version));
  const mayBeOwnChange =
    mutation.isPending || mutation.isSuccess || isRetryableError(mutation.error);
  return {
    sendAction: (action) => mutation.mutateAsync({ ...action, ticketId: ticket.id, version }),
    isUnavailable: !ticket.availableActions.includes(type) && !mayBeOwnChange,
    isSaved: mutation.isSuccess,
  };
}
