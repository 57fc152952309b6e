// The two most prominent actions are pinned at the bottom, and the others are in the header menu.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { Notice } from '../../../components/Notice';
import { HeaderMenu, type MenuItem } from '../../../components/sheets/HeaderMenu';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import { useCurrentUser } from '../../../hooks/useSession';
import { isRetryableError } from '../../../services/apiError';
import type { Schemas } from '../../../types/api';
import { describeError } from '../../../utils/errors';
import { findNextAction, listPinnedActions } from '../../../utils/ticketActions';
import { canAddPhoto } from '../../../utils/ticketPhotos';
import { isTicketOpen } from '../../../utils/ticketStatus';
import type { ActionFailure } from '../actions/useActionLauncher';

const MENU_ACTIONS = [
  { type: 'transfer', icon: 'swap-horizontal' },
  { type: 'hold', icon: 'pause-circle-outline' },
  { type: 'cancel', icon: 'close-circle-outline' },
] as const;

interface MenuProps {
  ticket: Schemas['Ticket'];
  onAction: (ticket: Schemas['TicketSummary'], type: TicketActionType) => void;
}

interface BarProps extends MenuProps {
  failure: ActionFailure | undefined;
  isBusy: boolean;
}

export function TicketActionBar({ ticket, failure, isBusy, onAction }: BarProps): ReactNode {
  const [primaryType, secondaryType] = listPinnedActions(ticket);

  function buildButton(type: TicketActionType): ButtonProps {
    const variant = type === findNextAction(ticket) ? 'primary' : 'secondary';
    return { label: TICKET_ACTIONS[type].label, variant, onPress: () => onAction(ticket, type) };
  }

  return (
    <>
      {failure && (
        <Notice
          tone="red"
          message={describeError(failure.error)}
          action={
            isRetryableError(failure.error)
              ? { label: 'Retry', onPress: () => onAction(failure.ticket, failure.type) }
              : undefined
          }
        />
      )}
      {primaryType && (
        <ActionBar
          primary={{ ...buildButton(primaryType), isBusy }}
          secondary={secondaryType && { ...buildButton(secondaryType), isDisabled: isBusy }}
        />
      )}
    </>
  );
}

export function TicketMenu({ ticket, onAction }: MenuProps): ReactNode {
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
      label: 'Write a comment',
      icon: 'chatbubble-outline',
      onPress: () => navigation.navigate('TicketComment', { ticketId }),
    });
  }
  return <HeaderMenu title={`Ticket #${ticket.ticketNumber}`} items={items} />;
}
