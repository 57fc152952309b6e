import type { BadgeProps } from '../../components/Badge';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

type Plan = Schemas['PmPlan'];
type Task = Schemas['PmTask'];

export const UNASSIGNED_LABEL = 'Any engineer';

export function getDueGroup({ daysUntilDue }: Task): string {
  if (daysUntilDue < 0) return 'Overdue';
  return daysUntilDue === 0 ? 'Today' : 'Upcoming';
}

/** When an open task is due, or how a finished one ended. */
export function getTaskBadge({ daysUntilDue, results }: Task): BadgeProps {
  if (results) return getResultBadge(results);
  if (daysUntilDue < 0) {
    return { label: `${formatCount(-daysUntilDue, 'day')} late`, tone: 'amber' };
  }
  if (daysUntilDue === 0) return { label: 'Due today', tone: 'blue' };
  return {
    label: daysUntilDue === 1 ? 'Tomorrow' : `In ${formatCount(daysUntilDue, 'day')}`,
    tone: 'grey',
  };
}

export function getResultBadge(results: boolean[]): BadgeProps {
  const failedCount = results.filter((isPassed) => !isPassed).length;
  return failedCount > 0
    ? { label: `${failedCount} failed`, tone: 'red' }
    : { label: 'Passed', tone: 'green' };
}

export function listTaskDetails(task: Task): (string | null)[] {
  return task.doneAt
    ? [`Done ${formatDate(task.doneAt)}`, task.doneByName]
    : [`Due ${formatDate(task.dueDate)}`, task.assigneeName ?? UNASSIGNED_LABEL];
}

export function listPlanDetails(plan: Plan): (string | null)[] {
  return [
    ...listScheduleDetails(plan.intervalDays, plan.active ? plan.nextDue : null),
    plan.assigneeName ?? UNASSIGNED_LABEL,
    formatCount(plan.checklist.length, 'check'),
  ];
}

export function listScheduleDetails(
  intervalDays: number,
  dueDate: string | null,
): (string | null)[] {
  return [formatInterval(intervalDays), dueDate && `Due ${formatDate(dueDate)}`];
}

export function formatInterval(intervalDays: number): string {
  return intervalDays === 1 ? 'Every day' : `Every ${formatCount(intervalDays, 'day')}`;
}

export function getPlanBadge({ active, isOverdue }: Plan): BadgeProps {
  if (!active) return { label: 'Paused', tone: 'grey' };
  return isOverdue ? { label: 'Overdue', tone: 'amber' } : { label: 'Active', tone: 'green' };
}
