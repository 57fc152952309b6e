import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { TicketStatusBadge } from '../../components/tickets/TicketStatusBadge';
import { RETURN_TYPE_LABELS } from '../../constants/tickets';
import { useMoneyFormat } from '../../hooks/useHospital';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import { formatDate, formatElapsedTime, formatTimeAgo } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { isBeyondRepair } from '../../utils/ticketStatus';

interface Props {
  ticket: Schemas['TicketSummary'];
}

export function TicketCardStatus({ ticket }: Props): ReactNode {
  // A group title gives the status of a waiting ticket, but not the outcome to sign off.
  // The outcome `beyond_repair` has its own notice on the card.
  const hasStatusBadge =
    ticket.requiredAction === null ||
    (ticket.requiredAction === 'signoff' && !isBeyondRepair(ticket));
  return (
    <>
      {hasStatusBadge && <TicketStatusBadge ticket={ticket} />}
      {ticket.isOverdue && <Badge label="Overdue" tone="red" icon="alarm" />}
      {ticket.returnType && <Badge label={RETURN_TYPE_LABELS[ticket.returnType]} tone="amber" />}
      {ticket.holdReason !== null && <Badge label="On hold" tone="amber" />}
      {ticket.returnType === null && ticket.holdReason === null && (
        <StatusCaption ticket={ticket} />
      )}
    </>
  );
}

function StatusCaption({ ticket }: Props): ReactNode {
  const now = useNow();
  const totalCost = useMoneyFormat().formatAmount(ticket.totalCost);
  const reportAge = formatTimeAgo(ticket.createdAt, now);
  const statusAge = formatTimeAgo(ticket.statusChangedAt, now);
  switch (ticket.status) {
    case 'submitted':
      return <Text variant="caption">Reported {reportAge}</Text>;
    case 'dispatched':
      return <Text variant="caption">Dispatched {statusAge}</Text>;
    case 'awaiting_approval':
      return <Text variant="bodyStrong">{totalCost}</Text>;
    case 'repaired':
      return (
        <Text variant="caption">
          {isBeyondRepair(ticket) ? `Examined ${statusAge}` : statusAge}
        </Text>
      );
    case 'closed':
      return (
        <Text variant="caption">{joinDetails(formatDate(ticket.statusChangedAt), totalCost)}</Text>
      );
    default:
      // After the badge, "3 h ago" would read as the time of the status change.
      return (
        <Text variant="caption" aria-label={`Reported ${reportAge}`}>
          {formatElapsedTime(ticket.createdAt, now)}
        </Text>
      );
  }
}
