import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeaderMenu, type MenuItem } from '../../../components/sheets/HeaderMenu';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import { useCurrentUser } from '../../../hooks/useSession';
import type { Schemas } from '../../../types/api';
import { listPinnedActions } from '../../../utils/ticketActions';
import { canAddPhoto } from '../../../utils/ticketPhotos';
import { isTicketOpen } from '../../../utils/ticketStatus';

const MENU_ACTIONS = [
  { type: 'transfer', icon: 'swap-horizontal' },
  { type: 'hold', icon: 'pause-circle-outline' },
  { type: 'cancel', icon: 'close-circle-outline' },
] as const;

interface Props {
  ticket: Schemas['Ticket'];
  onAction: (ticket: Schemas['TicketSummary'], type: TicketActionType) => void;
}

/** The actions that `TicketActionBar` does not show. */
export function TicketMenu({ ticket, onAction }: Props): ReactNode {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const ticketId = ticket.id;
  const pinnedTypes = listPinnedActions(ticket);
  const menuActions = MENU_ACTIONS.filter(
    ({ type }) => ticket.availableActions.includes(type) && !pinnedTypes.includes(type),
  );

  const items: MenuItem[] = menuActions.map(({ type, icon }) => ({
    label: TICKET_ACTIONS[type].label,
    icon,
    isDestructive: type === 'cancel',
    onPress: () => onAction(ticket, type),
  }));
  for (const photoType of ['repair', 'fault'] as const) {
    if (!canAddPhoto(ticket, photoType, user.id)) continue;
    items.unshift({
      label: `Add ${photoType} photos`,
      icon: 'camera-outline',
      onPress: () => navigation.navigate('TicketPhotos', { ticketId, photoType }),
    });
  }
  if (isTicketOpen(ticket)) {
    items.unshift({
      label: 'Add a comment',
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('TicketComment', { ticketId }),
    });
  }
  return <HeaderMenu title={`Ticket #${ticket.ticketNumber}`} items={items} />;
}
