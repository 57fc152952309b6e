import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { describeProgress } from './describeProgress';
import { AssetIcon } from '../../components/AssetIcon';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { ItemHeading } from '../../components/ItemHeading';
import { BeyondRepairNotice } from '../../components/tickets/BeyondRepairNotice';
import { HoldNotice } from '../../components/tickets/HoldNotice';
import { TicketProgress } from '../../components/tickets/TicketProgress';
import { TicketStatusBadge } from '../../components/tickets/TicketStatusBadge';
import { useNow } from '../../hooks/useNow';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../types/api';
import { formatInstant } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { isOpenAndUrgent, isTicketOpen } from '../../utils/ticketStatus';

export const ProgressCard = memo(function ProgressCard({
  ticket,
}: {
  ticket: Schemas['TicketSummary'];
}): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const now = useNow();
  const isOpen = isTicketOpen(ticket);
  const isUrgent = isOpenAndUrgent(ticket);

  return (
    <Card
      isUrgent={isUrgent}
      onPress={() => navigation.navigate('TicketDetail', { ticketId: ticket.id })}
    >
      <ItemHeading
        leading={<AssetIcon category={ticket.assetCategory} isUrgent={isUrgent} />}
        title={ticket.assetName}
        subtitle={describeProgress(ticket, user)}
        trailing={<TicketStatusBadge ticket={ticket} />}
      />
      {isOpen && <TicketProgress status={ticket.status} />}
      <HoldNotice reason={ticket.holdReason} />
      {isOpen && <BeyondRepairNotice ticket={ticket} />}
      <DetailText
        text={joinDetails(
          isUrgent && 'Urgent',
          `#${ticket.ticketNumber}`,
          ticket.assetNo,
          user.isEquipmentStaff ? ticket.departmentName : ticket.assetLocation,
          formatInstant(ticket.createdAt, now),
        )}
      />
    </Card>
  );
});
