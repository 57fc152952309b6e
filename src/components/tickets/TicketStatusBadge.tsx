import type { ReactNode } from 'react';

import { describeTicketStatus, type TicketState } from '../../utils/ticketStatus';
import { Badge } from '../Badge';

export function TicketStatusBadge({ ticket }: { ticket: TicketState }): ReactNode {
  return <Badge {...describeTicketStatus(ticket)} />;
}
