import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { MessageCard } from './MessageCard';
import { TicketCardStatus } from './TicketCardStatus';
import type { ButtonProps } from '../../components/Button';
import { Text } from '../../components/Text';
import { BeyondRepairNotice } from '../../components/tickets/BeyondRepairNotice';
import { MissingRoleNotice } from '../../components/tickets/MissingRoleNotice';
import { TicketHeading } from '../../components/tickets/TicketHeading';
import { TICKET_ACTIONS, type TicketActionType } from '../../constants/tickets';
import type { Schemas } from '../../types/api';
import { findNextAction } from '../../utils/ticketActions';
import { isOpenAndUrgent, isRepairRecorded, isTicketOpen } from '../../utils/ticketStatus';

type Ticket = Schemas['TicketSummary'];

export interface TicketListProps {
  renderTicket: (ticket: Ticket) => ReactNode;
}

interface Props {
  ticket: Ticket;
  isBusy: boolean;
  onAction: (ticket: Ticket, type: TicketActionType) => void;
}

export const TicketCard = memo(function TicketCard({ ticket, isBusy, onAction }: Props): ReactNode {
  const navigation = useNavigation();
  const nextAction = findNextAction(ticket);

  function openTicket(): void {
    navigation.navigate('TicketDetail', { ticketId: ticket.id });
  }

  function buildButton(type: TicketActionType): ButtonProps {
    // An approval needs the whole record, which a card cannot show.
    if (type === 'approve') return { label: 'Review', onPress: openTicket };
    const { label } = TICKET_ACTIONS[type];
    return { label, isBusy, needsConnection: true, onPress: () => onAction(ticket, type) };
  }

  return (
    <MessageCard
      isUrgent={isOpenAndUrgent(ticket)}
      status={<TicketCardStatus ticket={ticket} />}
      action={nextAction && buildButton(nextAction)}
      onOpen={openTicket}
    >
      <TicketHeading ticket={ticket} />
      <Text numberOfLines={2}>
        {isRepairRecorded(ticket) ? ticket.workDone : ticket.description}
      </Text>
      {isTicketOpen(ticket) && <BeyondRepairNotice ticket={ticket} />}
      <MissingRoleNotice missingRole={ticket.missingRole} />
    </MessageCard>
  );
});
