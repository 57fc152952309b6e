import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';

import { DispatchSheet } from './DispatchSheet';
import { SignoffSheet } from './SignoffSheet';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import { useTicketAction } from '../../../hooks/queries/ticketActions';
import { useToast } from '../../../hooks/useToast';
import type { Schemas } from '../../../types/api';
import { isNoteAction } from '../../../utils/ticketActions';

type Ticket = Schemas['TicketSummary'];

export interface ActionFailure {
  error: Error;
  /** Pass both to `launchAction` to retry. */
  ticket: Ticket;
  type: TicketActionType;
}

interface ActionLauncher {
  /** Sends an action that needs no input, and opens the sheet or form of any other. */
  launchAction: (ticket: Ticket, type: TicketActionType) => void;
  isTicketBusy: (ticket: Ticket) => boolean;
  /** Render it anywhere in the screen. */
  sheet: ReactNode;
}

/** `launchAction` is stable as long as `onFailure` is. */
export function useActionLauncher(onFailure: (failure: ActionFailure) => void): ActionLauncher {
  const navigation = useNavigation();
  const toast = useToast();
  const { mutateAsync } = useTicketAction();
  const [openSheet, setOpenSheet] = useState<{ ticket: Ticket; type: TicketActionType }>();
  // A ticket stays busy until its next version is on screen, so its old button cannot fire again.
  const [busyVersions, setBusyVersions] = useState<Record<string, number | undefined>>({});

  const sendAction = useCallback(
    async (ticket: Ticket, type: TicketActionType) => {
      const { id: ticketId, version } = ticket;
      setBusyVersions((versions) => ({ ...versions, [ticketId]: version }));
      try {
        await mutateAsync({ ticketId, version, type });
        toast.showSuccess(TICKET_ACTIONS[type].successMessage);
      } catch (error) {
        setBusyVersions((versions) => ({ ...versions, [ticketId]: undefined }));
        onFailure({ error: error as Error, ticket, type });
      }
    },
    [mutateAsync, onFailure, toast],
  );

  const launchAction = useCallback(
    (ticket: Ticket, type: TicketActionType) => {
      const params = { ticketId: ticket.id, version: ticket.version };
      if (type === 'dispatch' || (type === 'signoff' && !ticket.isSignoffNoteRequired)) {
        setOpenSheet({ ticket, type });
      } else if (type === 'record') {
        navigation.navigate('RecordRepair', params);
      } else if (isNoteAction(type)) {
        navigation.navigate('TicketAction', { ...params, type });
      } else {
        void sendAction(ticket, type);
      }
    },
    [navigation, sendAction],
  );

  const ActionSheet = openSheet?.type === 'dispatch' ? DispatchSheet : SignoffSheet;
  return {
    launchAction,
    isTicketBusy: ({ id, version }) => busyVersions[id] === version,
    sheet: openSheet && (
      <ActionSheet ticket={openSheet.ticket} onClose={() => setOpenSheet(undefined)} />
    ),
  };
}
