import type { Schemas } from '../../types/api';

/** Where a repair stands, as `user` would say it. */
export function describeProgress(
  ticket: Schemas['TicketSummary'],
  user: Schemas['Profile'],
): string {
  const assignee = ticket.assigneeId === user.id ? 'you' : (ticket.assigneeName ?? 'an engineer');
  switch (ticket.status) {
    case 'submitted':
      return 'Waiting for dispatch';
    case 'dispatched':
      return `Given to ${assignee}`;
    case 'accepted':
    case 'in_repair':
      return `With ${assignee}`;
    case 'awaiting_approval':
      return 'Cost is over the limit';
    case 'repaired':
      return ticket.departmentId === user.departmentId &&
        ticket.availableActions.includes('signoff')
        ? 'Waiting for your sign-off'
        : 'Waiting for sign-off';
    case 'closed':
      return 'Signed off';
    case 'cancelled':
      return 'No repair was made';
  }
}
