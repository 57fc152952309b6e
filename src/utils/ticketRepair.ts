// The values of the Record repair form, and their conversion from and to the API.
import moment from 'moment';

import { convertFromCents, convertToCents, parseAmount } from './money';
import type { FaultCategory, RepairOutcome } from '../constants/tickets';
import type { Schemas } from '../types/api';
import type { LocalPhoto } from '../types/photos';

type PartInput = Schemas['PartInput'];
type PartSuggestion = Schemas['PartSuggestion'];

// After a longer time, the elapsed hours include breaks and other jobs.
const MAX_SUGGESTED_HOURS = 8;
const SUGGESTION_PRECISION_HOURS = 0.25;
const MAX_SUGGESTION_COUNT = 4;
const QUANTITY_PATTERN = /^0*[1-9]\d{0,4}$/;

export interface PartValues {
  name: string;
  qty: string;
  unitCost: string;
}

export interface RepairValues {
  /** The button that submitted the form. A draft may be incomplete. */
  actionType: 'record' | 'save_draft';
  /** The latest record event of a colleague when the values were loaded from the ticket. */
  baseEventId: string | null;
  faultCategory: FaultCategory | null;
  workDone: string;
  parts: PartValues[];
  /** Null until it is edited, so that a restored draft gets a current suggestion. */
  laborHours: string | null;
  repairOutcome: RepairOutcome;
  photos: LocalPhoto[];
}

/** The server's draft or previous record. Both are in the ticket's own fields. */
export function buildRepairValues(
  ticket: Schemas['Ticket'],
  baseEventId: string | null,
): RepairValues {
  return {
    actionType: 'record',
    baseEventId,
    faultCategory: ticket.faultCategory,
    workDone: ticket.workDone ?? '',
    parts: ticket.parts.map(({ name, qty, unitCost }) => ({ name, qty: String(qty), unitCost })),
    laborHours: ticket.laborHours && String(Number(ticket.laborHours)),
    repairOutcome: ticket.repairOutcome ?? 'fixed',
    photos: [],
  };
}

/** The latest draft or record that an engineer other than `userId` saved. */
export function findColleagueRecordEvent(
  ticket: Schemas['Ticket'],
  userId: string,
): Schemas['TicketEvent'] | undefined {
  return ticket.events
    .filter(
      ({ type, actorId }) => (type === 'draft_saved' || type === 'repaired') && actorId !== userId,
    )
    .at(-1);
}

export function buildRepairInput(
  values: RepairValues,
  suggestedHours: string,
): Schemas['RepairInput'] {
  return {
    faultCategory: values.faultCategory,
    workDone: values.workDone.trim() || null,
    parts: parseParts(values.parts),
    laborHours: parseAmount(values.laborHours ?? suggestedHours),
    repairOutcome: values.repairOutcome,
  };
}

export function parseQuantity(text: string): number | null {
  return QUANTITY_PATTERN.test(text.trim()) ? Number(text) : null;
}

/** Returns null for an incomplete or invalid part. */
export function parsePart(values: PartValues): PartInput | null {
  const name = values.name.trim();
  const qty = parseQuantity(values.qty);
  const unitCost = parseAmount(values.unitCost);
  return name && qty && unitCost ? { name, qty, unitCost } : null;
}

export function parseParts(parts: PartValues[]): PartInput[] {
  return parts.flatMap((part) => parsePart(part) ?? []);
}

export function calculateTotalCost(parts: PartInput[]): string {
  return convertFromCents(
    parts.reduce((sum, { qty, unitCost }) => sum + qty * convertToCents(unitCost), 0),
  );
}

export function exceedsCostLimit(totalCost: string, approvalCostLimit: string): boolean {
  return convertToCents(totalCost) > convertToCents(approvalCostLimit);
}

/** The time since work started, or an empty string if that is no estimate of the labour. */
export function suggestLaborHours(workStartedAt: string | null, now: number): string {
  if (workStartedAt === null) return '';
  const elapsedHours = moment(now).diff(workStartedAt, 'hours', true);
  if (elapsedHours > MAX_SUGGESTED_HOURS) return '';
  const stepCount = Math.max(1, Math.round(elapsedHours / SUGGESTION_PRECISION_HOURS));
  return String(stepCount * SUGGESTION_PRECISION_HOURS);
}

/** Adds `deltaHours` to the typed hours, down to a minimum of 0. Invalid text counts as 0. */
export function adjustLaborHours(text: string, deltaHours: number): string {
  const hours = Math.max(0, Number(parseAmount(text)) + deltaHours);
  return String(Number(hours.toFixed(2)));
}

/** The first suggestions whose name contains `searchText` and that are not among `parts`. */
export function filterPartSuggestions(
  suggestions: PartSuggestion[],
  parts: PartValues[],
  searchText = '',
): PartSuggestion[] {
  const usedNames = parts.map(({ name }) => normalizeName(name));
  return suggestions
    .filter(({ name }) => !usedNames.includes(normalizeName(name)))
    .filter(({ name }) => normalizeName(name).includes(normalizeName(searchText)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}
