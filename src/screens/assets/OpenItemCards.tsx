import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { Text } from '../../components/Text';
import { HoldNotice } from '../../components/tickets/HoldNotice';
import { TicketProgress } from '../../components/tickets/TicketProgress';
import { TicketStatusBadge } from '../../components/tickets/TicketStatusBadge';
import {
  APPROVAL_TYPES,
  ASSET_REQUEST_STATUSES,
  ASSET_REQUEST_TYPES,
} from '../../constants/assetRequests';
import { useToday } from '../../hooks/useHospital';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../types/api';
import { formatDate, formatTimeAgo } from '../../utils/dates';
import { hasRole } from '../../utils/roles';
import { joinDetails } from '../../utils/text';

export function OpenTicketCard({ ticket }: { ticket: Schemas['AssetOpenTicket'] }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const isUrgent = ticket.urgency === 'urgent';
  return (
    <Card
      isUrgent={isUrgent}
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    >
      <ItemHeading
        title={`Ticket #${ticket.ticketNumber}`}
        subtitle={joinDetails(
          isUrgent && 'Urgent',
          ticket.assigneeName,
          formatTimeAgo(ticket.createdAt, now),
        )}
        trailing={<TicketStatusBadge ticket={ticket} />}
      />
      <Text numberOfLines={3}>{ticket.description}</Text>
      <HoldNotice reason={ticket.holdReason} />
      <TicketProgress status={ticket.status} />
    </Card>
  );
}

export function PendingRequestCard({
  request,
}: {
  request: Schemas['AssetPendingRequest'];
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { title, icon, detailRoute } = ASSET_REQUEST_TYPES[request.type];
  return (
    <Card onPress={() => navigation.navigate(detailRoute, { requestId: request.id })}>
      <ItemHeading
        leading={<IconTile icon={icon} tone={APPROVAL_TYPES[request.type].tone} />}
        title={request.toDeptName ? `Transfer to ${request.toDeptName}` : title}
        subtitle={joinDetails(request.requesterName, formatTimeAgo(request.at, now))}
        trailing={<Badge {...ASSET_REQUEST_STATUSES.pending} />}
      />
      <Text numberOfLines={3}>{request.reason}</Text>
    </Card>
  );
}

/** Leads an engineer at the device to its checklist. Renders nothing unless a task is due. */
export function DueTaskCard({
  tasks: [task],
}: {
  tasks: Schemas['AssetMaintenanceTask'][];
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const isEngineer = hasRole(useCurrentUser(), 'engineer');
  if (!isEngineer || !task || task.dueDate > today) return null;
  return (
    <Card onPress={() => navigation.navigate('MaintenanceTask', { taskId: task.id })}>
      <ItemHeading
        leading={<IconTile icon="calendar-outline" tone={task.isOverdue ? 'amber' : 'blue'} />}
        title="Maintenance is due"
        subtitle={joinDetails(
          task.isOverdue ? `Since ${formatDate(task.dueDate)}` : 'Today',
          task.assigneeName,
        )}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}
