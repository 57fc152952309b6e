import type { ReactNode } from 'react';

import { isBeyondRepair, type TicketState } from '../../utils/ticketStatus';
import { Notice } from '../Notice';

/** Renders nothing unless the recorded outcome is `beyond_repair`. */
export function BeyondRepairNotice({ ticket }: { ticket: TicketState }): ReactNode {
  if (!isBeyondRepair(ticket)) return null;
  return <Notice tone="red" icon="ban" message="Cannot be repaired. Do not use." />;
}
