import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { BeyondRepairNotice } from '../../../components/tickets/BeyondRepairNotice';
import { HoldNotice } from '../../../components/tickets/HoldNotice';
import { MissingRoleNotice } from '../../../components/tickets/MissingRoleNotice';
import { ReturnNotice } from '../../../components/tickets/ReturnNotice';
import { TicketProgress } from '../../../components/tickets/TicketProgress';
import { useNow } from '../../../hooks/useNow';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import { describeTicketStatus } from '../../../utils/ticketStatus';
import {
  describeAwaitedUsers,
  describeLatestStep,
  describePendingTransfer,
} from '../../../utils/ticketText';

/** The status of the repair, below anything that delays it. */
export function StatusSection({ ticket }: { ticket: Schemas['Ticket'] }): ReactNode {
  const userId = useCurrentUser().id;
  const now = useNow();
  const awaitedUsers = describeAwaitedUsers(ticket, userId);
  const transfer = describePendingTransfer(ticket);
  return (
    <>
      <BeyondRepairNotice ticket={ticket} />
      <ReturnNotice ticket={ticket} />
      <HoldNotice reason={ticket.holdReason} />
      {transfer !== null && <Notice tone="violet" icon="swap-horizontal" message={transfer} />}
      {ticket.isOverdue && (
        <Notice
          tone="red"
          icon="alarm-outline"
          message="Overdue: nobody has accepted this urgent repair."
        />
      )}
      <MissingRoleNotice missingRole={ticket.missingRole} />
      <Card>
        <View>
          <Text variant="title" role="heading">
            {describeTicketStatus(ticket).label}
          </Text>
          <Text variant="caption">{describeLatestStep(ticket, userId, now)}</Text>
          {awaitedUsers !== null && <Text variant="caption">{awaitedUsers}</Text>}
        </View>
        {ticket.status !== 'cancelled' && <TicketProgress status={ticket.status} hasLabels />}
      </Card>
    </>
  );
}
