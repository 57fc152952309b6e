import type { Tone } from '../constants/theme';
import { REPAIR_OUTCOME_LABELS, TICKET_STATUSES, type TicketStatus } from '../constants/tickets';
import type { Schemas } from '../types/api';

export type TicketState = Pick<Schemas['Ticket'], 'status' | 'repairOutcome'>;

// In any other status, `repairOutcome` belongs to a draft or to a record that was returned.
const RECORDED_STATUSES: TicketStatus[] = ['awaiting_approval', 'repaired', 'closed'];

export function isTicketOpen({ status }: TicketState): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export function isOpenAndUrgent(ticket: Schemas['TicketSummary']): boolean {
  return ticket.urgency === 'urgent' && isTicketOpen(ticket);
}

export function isRepairRecorded({ status }: TicketState): boolean {
  return RECORDED_STATUSES.includes(status);
}

export function isBeyondRepair(ticket: TicketState): boolean {
  return ticket.repairOutcome === 'beyond_repair' && isRepairRecorded(ticket);
}

export function describeTicketStatus(ticket: TicketState): { label: string; tone: Tone } {
  if (isBeyondRepair(ticket)) return { label: REPAIR_OUTCOME_LABELS.beyond_repair, tone: 'red' };
  if (ticket.status === 'repaired' && ticket.repairOutcome === 'no_fault_found') {
    return { label: REPAIR_OUTCOME_LABELS.no_fault_found, tone: 'green' };
  }
  return TICKET_STATUSES[ticket.status];
}
