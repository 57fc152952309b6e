import moment from 'moment';

import { formatInstant, formatTimeAgo } from './dates';
import { formatCount, joinDetails } from './text';
import type { Schemas } from '../types/api';

type Ticket = Schemas['Ticket'];

const MAX_LISTED_NAME_COUNT = 3;
const MIN_REPEAT_FAULT_COUNT = 3;
// The notice omits a longer `workDone`, which Earlier repairs shows in full.
const MAX_LAST_FIX_LENGTH = 140;

const REQUIRED_ACTION_VERBS = {
  dispatch: 'dispatch it',
  approve: 'approve it',
  signoff: 'sign it off',
};

/** "ICU · Bed 4 · #1042" */
export function formatTicketReference(ticket: Schemas['TicketSummary']): string {
  return joinDetails(ticket.departmentName, ticket.assetLocation, `#${ticket.ticketNumber}`);
}

/** "You started work 22 min ago" */
export function describeLatestStep(ticket: Ticket, userId: string, now: number): string {
  const isAssignee = ticket.assigneeId === userId;
  const subject = isAssignee ? 'You' : ticket.assigneeName;
  const timeAgo = formatTimeAgo(ticket.statusChangedAt, now);
  switch (ticket.status) {
    case 'submitted':
      return `Reported ${formatTimeAgo(ticket.createdAt, now)}`;
    case 'dispatched':
      return `Given to ${isAssignee ? 'you' : ticket.assigneeName} ${timeAgo}`;
    case 'accepted':
      return `${subject} accepted the job ${timeAgo}`;
    case 'in_repair':
      return `${subject} ${ticket.returnType ? 'got the job back' : 'started work'} ${timeAgo}`;
    case 'awaiting_approval':
      return `${subject} asked for approval ${timeAgo}`;
    case 'repaired':
      return `Sent for sign-off ${timeAgo}`;
    case 'closed':
      return joinDetails('Signed off', formatInstant(ticket.statusChangedAt, now));
    case 'cancelled': {
      const event = ticket.events.find(({ type }) => type === 'cancelled');
      return joinDetails(event?.note, event?.actorName, formatInstant(ticket.statusChangedAt, now));
    }
  }
}

/** "You or Mei Chen can approve it", or null if the ticket waits for nobody but its assignee. */
export function describeAwaitedUsers(
  { awaitedUsers, requiredAction }: Ticket,
  userId: string,
): string | null {
  if (requiredAction === null || requiredAction === 'accept' || awaitedUsers.length === 0)
    return null;
  const otherNames = awaitedUsers.filter(({ id }) => id !== userId).map(({ name }) => name);
  const names = otherNames.length < awaitedUsers.length ? ['You', ...otherNames] : otherNames;
  return `${joinAlternatives(names)} can ${REQUIRED_ACTION_VERBS[requiredAction]}`;
}

/** The reason for a transfer, until the new assignee accepts the job. */
export function describePendingTransfer({ status, events }: Ticket): string | null {
  const event = events.filter(({ type }) => type === 'dispatched' || type === 'transferred').at(-1);
  if (status !== 'dispatched' || event?.type !== 'transferred') return null;
  return `Transferred by ${event.actorName}: ${event.note}`;
}

export function describeRepeatFault({ recentRepairCount, earlierRepairs }: Ticket): string | null {
  if (recentRepairCount < MIN_REPEAT_FAULT_COUNT) return null;
  const summary = `${moment.localeData().ordinal(recentRepairCount)} repair in 90 days.`;
  const lastFix = earlierRepairs[0]?.workDone;
  return lastFix && lastFix.length <= MAX_LAST_FIX_LENGTH
    ? `${summary} Last fix: ${lastFix}`
    : summary;
}

// Hermes has no Intl.ListFormat.
function joinAlternatives(names: string[]): string {
  const items = names.slice(0, MAX_LISTED_NAME_COUNT);
  if (names.length > items.length) items.push(formatCount(names.length - items.length, 'other'));
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' or ');
}
