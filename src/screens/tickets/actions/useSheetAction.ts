import { TICKET_CONFLICT_MESSAGE } from '../../../constants/errorMessages';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import { useTicketAction } from '../../../hooks/queries/ticketActions';
import { useToast } from '../../../hooks/useToast';
import type { Schemas } from '../../../types/api';

export interface ActionSheetProps {
  /** The ticket as it was when the sheet opened. */
  ticket: Schemas['TicketSummary'];
  onClose: () => void;
}

interface SheetAction {
  sendAction: (action: { type: TicketActionType; assigneeId?: string }) => void;
  isPending: boolean;
  error: Error | null;
}

/** Success and a conflict close the sheet. Any other failure keeps it open for a retry. */
export function useSheetAction({ ticket, onClose }: ActionSheetProps): SheetAction {
  const toast = useToast();
  const { mutate, isPending, error } = useTicketAction(() => {
    toast.showError(TICKET_CONFLICT_MESSAGE);
    onClose();
  });

  const sendAction: SheetAction['sendAction'] = (action) =>
    mutate(
      { ...action, ticketId: ticket.id, version: ticket.version },
      {
        onSuccess() {
          toast.showSuccess(TICKET_ACTIONS[action.type].successMessage);
          onClose();
        },
      },
    );

  return { sendAction, isPending, error };
}
