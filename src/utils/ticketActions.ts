import {
  NOTE_ACTION_TYPES,
  type NoteActionType,
  type TicketActionType,
} from '../constants/tickets';
import type { Schemas } from '../types/api';

type Ticket = Schemas['TicketSummary'];

// Both lists are in order of prominence. They only arrange what the server allows.
const NEXT_ACTION_TYPES: TicketActionType[] = [
  'dispatch',
  'accept',
  'start',
  'resume',
  'record',
  'approve',
  'signoff',
];
const ALTERNATIVE_ACTION_TYPES: TicketActionType[] = ['reject', 'sendback', 'transfer'];
const MAX_PINNED_ACTION_COUNT = 2;

/** The action with which the user can advance the repair. */
export function findNextAction({ availableActions }: Ticket): TicketActionType | undefined {
  return NEXT_ACTION_TYPES.find((type) => availableActions.includes(type));
}

export function listPinnedActions({ availableActions }: Ticket): TicketActionType[] {
  return [...NEXT_ACTION_TYPES, ...ALTERNATIVE_ACTION_TYPES]
    .filter((type) => availableActions.includes(type))
    .slice(0, MAX_PINNED_ACTION_COUNT);
}

export function isNoteAction(type: TicketActionType): type is NoteActionType {
  return NOTE_ACTION_TYPES.some((noteType) => noteType === type);
}
