// Validation of the Record repair form. Each function returns true or the message to show.
import { parseAmount } from '../../../utils/money';
import {
  calculateTotalCost,
  parseParts,
  parseQuantity,
  type PartValues,
  type RepairValues,
} from '../../../utils/ticketRepair';

const MAX_LABOR_HOURS = 9999.99;
const MAX_TOTAL_COST = 999_999_999.99;

/** A field that only a draft may leave empty. */
export function requireUnlessDraft(
  message: string,
): (text: string | null, values: RepairValues) => true | string {
  return (text, { actionType }) => actionType === 'save_draft' || Boolean(text?.trim()) || message;
}

export function validateLaborHours(text: string, values: RepairValues): true | string {
  if (text.trim() === '') return requireUnlessDraft('Enter the hours you worked.')(text, values);
  const hours = parseAmount(text);
  if (hours === null) return 'Enter hours such as 2 or 1.5.';
  return Number(hours) <= MAX_LABOR_HOURS || 'Enter fewer than 10,000 hours.';
}

export function validateQuantity(text: string): true | string {
  return parseQuantity(text) !== null || 'Enter a whole number, 1 or more.';
}

export function validateTotalCost(parts: PartValues[]): true | string {
  const totalCost = Number(calculateTotalCost(parseParts(parts)));
  return totalCost <= MAX_TOTAL_COST || 'The total is too large. Check the quantities and costs.';
}
