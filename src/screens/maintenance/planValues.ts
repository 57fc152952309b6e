import type { Schemas } from '../../types/api';

export const MAX_CHECK_COUNT = 100;
const MAX_INTERVAL_DAYS = 3650;

export interface PlanValues {
  intervalDays: string;
  nextDue: string;
  assigneeId: string | null;
  assigneeName: string | null;
  checklist: string[];
}

type Schedule = Pick<Schemas['PmPlan'], 'intervalDays' | 'nextDue' | 'assigneeId' | 'checklist'>;

export const PLAN_FIELD_MESSAGES = {
  assigneeId: 'This person is no longer an engineer. Choose another.',
  nextDue: 'Choose a date closer to today.',
};

export function validateIntervalDays(text: string): true | string {
  const isValid =
    /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_DAYS;
  return isValid || `Enter a number of days from 1 to ${MAX_INTERVAL_DAYS}.`;
}

export function validateChecklist(checklist: string[]): true | string {
  return checklist.some((label) => label.trim()) || 'Add at least one check.';
}

export function buildPlanValues(plan: Schemas['PmPlan']): PlanValues {
  const { intervalDays, nextDue, assigneeId, assigneeName, checklist } = plan;
  return { intervalDays: String(intervalDays), nextDue, assigneeId, assigneeName, checklist };
}

/** Converts valid form values to request fields, without the blank checks. */
export function buildSchedule({
  intervalDays,
  nextDue,
  assigneeId,
  checklist,
}: PlanValues): Schedule {
  return {
    intervalDays: Number(intervalDays),
    nextDue,
    assigneeId,
    checklist: checklist.map((label) => label.trim()).filter(Boolean),
  };
}
