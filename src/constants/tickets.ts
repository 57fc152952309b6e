import type { Tone } from './theme';
import type { Schemas } from '../types/api';

export type TicketStatus = Schemas['Ticket']['status'];
export type FaultCategory = NonNullable<Schemas['Ticket']['faultCategory']>;

export const TICKET_STATUSES: Record<TicketStatus, { label: string; tone: Tone }> = {
  submitted: { label: 'Submitted', tone: 'grey' },
  dispatched: { label: 'Dispatched', tone: 'violet' },
  accepted: { label: 'Accepted', tone: 'teal' },
  in_repair: { label: 'In repair', tone: 'blue' },
  awaiting_approval: { label: 'Waiting for approval', tone: 'amber' },
  repaired: { label: 'Repaired', tone: 'green' },
  closed: { label: 'Closed', tone: 'grey' },
  cancelled: { label: 'Cancelled', tone: 'grey' },
};

export const FAULT_CATEGORY_LABELS: Record<FaultCategory, string> = {
  electrical: 'Electrical',
  mechanical: 'Mechanical',
  software: 'Software',
  consumable: 'Consumable',
  user_error: 'User error',
  other: 'Other',
};
