import type { BadgeProps } from '../../components/Badge';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';

type Plan = Schemas['PmPlan'];
type Task = Schemas['PmTask'];

export const UNASSIGNED_LABEL = 'Any engineer';

export function getDueGroup({ daysUntilDue }: Task): string {
  if (daysUntilDue < 0) return 'Overdue';
  return daysUntilDue === 0 ? 'Today' : 'Upcoming';
}

/** When an open task is due, or how a finished one ended. */
export function getTaskBadge({ daysUntilDue, results }: Task): BadgeProps {
  if (results) {
    const failedCount = results.filter((isPassed) => !isPassed).length;
    return failedCount > 0
      ? { label: `${failedCount} failed`, tone: 'red' }
      : { label: 'Passed', tone: 'green' };
  }
  if (daysUntilDue < 0) {
    return { label: `${formatCount(-daysUntilDue, 'day')} late`, tone: 'amber' };
  }
  if (daysUntilDue === 0) return { label: 'Due today', tone: 'blue' };
  return {
    label: daysUntilDue === 1 ? 'Tomorrow' : `In ${formatCount(daysUntilDue, 'day')}`,
    tone: 'grey',
  };
}

export function describeTask(task: Task): string {
  return task.doneAt
    ? joinDetails(`Done ${formatDate(task.doneAt)}`, task.doneByName)
    : joinDetails(`Due ${formatDate(task.dueDate)}`, task.assigneeName ?? UNASSIGNED_LABEL);
}

export function describePlan(plan: Plan): string {
  const schedule = describeSchedule(plan.intervalDays, plan.active ? plan.nextDue : null);
  const checkCount = formatCount(plan.checklist.length, 'check');
  return `${schedule}\n${joinDetails(plan.assigneeName ?? UNASSIGNED_LABEL, checkCount)}`;
}

export function describeSchedule(intervalDays: number, dueDate: string | null): string {
  return joinDetails(
    intervalDays === 1 ? 'Every day' : `Every ${formatCount(intervalDays, 'day')}`,
    dueDate && `Due ${formatDate(dueDate)}`,
  );
}

export function getPlanBadge({ active, isOverdue }: Plan): BadgeProps {
  if (!active) return { label: 'Paused', tone: 'grey' };
  return isOverdue ? { label: 'Overdue', tone: 'amber' } : { label: 'Active', tone: 'green' };
}
