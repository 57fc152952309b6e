import type { Tone } from './theme';
import type { Schemas } from '../types/api';

export type TicketStatus = Schemas['Ticket']['status'];
export type FaultCategory = NonNullable<Schemas['Ticket']['faultCategory']>;
export type RepairOutcome = NonNullable<Schemas['Ticket']['repairOutcome']>;
export type TicketPhotoType = NonNullable<Schemas['Photo']['photoType']>;
/** The actions that have a button on a card or on Ticket detail. */
export type TicketActionType = Exclude<Schemas['TicketAction']['type'], 'save_draft' | 'submit'>;
export type NoteActionType = (typeof NOTE_ACTION_TYPES)[number];

export const MAX_PART_COUNT = 100;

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

export const REPAIR_OUTCOME_LABELS: Record<RepairOutcome, string> = {
  fixed: 'Fixed',
  no_fault_found: 'No fault found',
  beyond_repair: 'Cannot be repaired',
};

export const RETURN_TYPE_LABELS = { sent_back: 'Sent back', rejected: 'Rejected' } as const;

export const PHOTO_TYPE_LABELS: Record<TicketPhotoType, string> = {
  fault: 'Fault photo',
  repair: 'Repair photo',
};

export const TICKET_ACTIONS: Record<TicketActionType, { label: string; successMessage: string }> = {
  dispatch: { label: 'Dispatch', successMessage: 'Job dispatched' },
  accept: { label: 'Accept', successMessage: 'Job accepted. It is now in Pending.' },
  start: { label: 'Start work', successMessage: 'Work has started' },
  resume: { label: 'Resume work', successMessage: 'Work has resumed' },
  record: { label: 'Record repair', successMessage: 'Sent for sign-off' },
  approve: { label: 'Approve', successMessage: 'Repair approved' },
  signoff: { label: 'Sign off', successMessage: 'Ticket closed' },
  reject: { label: 'Reject', successMessage: 'Repair rejected' },
  sendback: { label: 'Send back', successMessage: 'Repair sent back' },
  transfer: { label: 'Transfer', successMessage: 'Job transferred' },
  hold: { label: 'Put on hold', successMessage: 'Repair put on hold' },
  cancel: { label: 'Cancel ticket', successMessage: 'Ticket cancelled' },
};

export const NOTE_ACTION_TYPES = [
  'transfer',
  'hold',
  'approve',
  'reject',
  'signoff',
  'sendback',
  'cancel',
] as const;
