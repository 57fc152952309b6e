import type { ReactNode } from 'react';

import { RETURN_TYPE_LABELS } from '../../constants/tickets';
import type { Schemas } from '../../types/api';
import { Notice } from '../Notice';

/** Why the repair was sent back or rejected. Renders nothing if it was neither. */
export function ReturnNotice({ ticket }: { ticket: Schemas['TicketSummary'] }): ReactNode {
  if (ticket.returnType === null) return null;
  const message = `${RETURN_TYPE_LABELS[ticket.returnType]}: ${ticket.returnReason}`;
  return <Notice icon="arrow-undo-outline" message={message} />;
}
