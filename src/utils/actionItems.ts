import { joinDetails } from './text';
import type { LocalNotification } from '../types/adapters';
import type { Schemas } from '../types/api';

type ActionSummary = Schemas['ActionSummary'];
type TicketItem = Schemas['TicketActionItem'];

interface ActionItem {
  notification: LocalNotification;
  createdAt: number;
  actorId: string;
}

const TICKET_VERBS: Record<NonNullable<TicketItem['requiredAction']>, string> = {
  dispatch: 'dispatch',
  accept: 'accept',
  approve: 'approve',
  signoff: 'sign off',
};

/** One notification for each item that is new in `current`, unless `userId` caused it. */
export function listNewNotifications(
  previous: ActionSummary,
  current: ActionSummary,
  userId: string,
): LocalNotification[] {
  return [listTicketItems, listRequestItems]
    .flatMap((listItems) => filterNewItems(listItems(previous), listItems(current)))
    .filter((item) => item.actorId !== userId)
    .map((item) => item.notification);
}

function filterNewItems(previousItems: ActionItem[], currentItems: ActionItem[]): ActionItem[] {
  const previousKeys = new Set(previousItems.map(getItemKey));
  // A summary holds only the newest items, so an old one appears when another has been handled.
  const oldestTime =
    previousItems.length > 0 ? Math.min(...previousItems.map((item) => item.createdAt)) : 0;
  return currentItems.filter(
    (item) => item.createdAt >= oldestTime && !previousKeys.has(getItemKey(item)),
  );
}

function getItemKey(item: ActionItem): string {
  return `${item.notification.url} ${item.createdAt}`;
}

function listTicketItems({ ticketActionItems }: ActionSummary): ActionItem[] {
  return ticketActionItems.map((item) => ({
    notification: {
      title: `${item.urgency === 'urgent' ? 'Urgent repair' : 'Repair'} ${describeTicketItem(item)}`,
      body: joinDetails(item.assetName, `#${item.ticketNumber}`),
      url: `wardfix://tickets/${item.ticketId}`,
    },
    createdAt: Date.parse(item.statusChangedAt),
    actorId: item.actorId,
  }));
}

function describeTicketItem({ requiredAction, returnType }: TicketItem): string {
  if (requiredAction) return `to ${TICKET_VERBS[requiredAction]}`;
  return returnType === 'rejected' ? 'rejected' : 'sent back';
}

function listRequestItems({ assetRequests }: ActionSummary): ActionItem[] {
  return assetRequests.map((request) => ({
    notification: {
      title: request.type === 'transfer' ? 'Transfer to approve' : 'Scrapping to approve',
      body: joinDetails(request.assetName, request.fromDeptName),
      url: `wardfix://${request.type}-requests/${request.id}`,
    },
    createdAt: Date.parse(request.at),
    actorId: request.requesterId,
  }));
}
