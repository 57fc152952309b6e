import { TICKET_CONFLICT_MESSAGE } from '../../../constants/errorMessages';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import { useTicketAction } from '../../../hooks/queries/ticketActions';
import { useLateFailureToast } from '../../../hooks/useLateFailureToast';
import { useToast } from '../../../hooks/useToast';
import { hasErrorCode } from '../../../services/apiError';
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
  const showLateFailure = useLateFailureToast();
  const { mutateAsync, isPending, error } = useTicketAction(() => {
    toast.showError(TICKET_CONFLICT_MESSAGE);
    onClose();
  });

  const sendAction: SheetAction['sendAction'] = (action) =>
    void mutateAsync(
      { ...action, ticketId: ticket.id, version: ticket.version },
      // Not called once the sheet is closed, when `onClose` could close another ticket's sheet.
      { onSuccess: () => onClose() },
    ).then(
      () => toast.showSuccess(TICKET_ACTIONS[action.type].successMessage),
      (failure: Error) => {
        if (!hasErrorCode(failure, 'ticket_version_conflict')) showLateFailure(failure);
      },
    );

  return { sendAction, isPending, error };
}
