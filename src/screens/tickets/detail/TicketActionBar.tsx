import type { ReactNode } from 'react';

import type { ButtonProps } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { FailureNotice } from '../../../components/states/FailureNotice';
import { TICKET_ACTIONS, type TicketActionType } from '../../../constants/tickets';
import type { Schemas } from '../../../types/api';
import { findNextAction, listPinnedActions } from '../../../utils/ticketActions';
import type { ActionFailure } from '../actions/useActionLauncher';

interface Props {
  ticket: Schemas['Ticket'];
  failure: ActionFailure | undefined;
  isBusy: boolean;
  onAction: (ticket: Schemas['TicketSummary'], type: TicketActionType) => void;
}

/** The two most prominent actions. `TicketMenu` has the others. */
export function TicketActionBar({ ticket, failure, isBusy, onAction }: Props): ReactNode {
  const [primaryType, secondaryType] = listPinnedActions(ticket);

  function buildButton(type: TicketActionType): ButtonProps {
    const alternativeVariant = type === 'reject' ? 'dangerSecondary' : 'secondary';
    const variant = type === findNextAction(ticket) ? 'primary' : alternativeVariant;
    return { label: TICKET_ACTIONS[type].label, variant, onPress: () => onAction(ticket, type) };
  }

  return (
    <>
      {failure && (
        <FailureNotice
          error={failure.error}
          onRetry={() => onAction(failure.ticket, failure.type)}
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
