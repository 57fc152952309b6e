import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { TICKET_CONFLICT_MESSAGE } from '../../../constants/errorMessages';
import { describeError } from '../../../utils/errors';

interface Props {
  ticketId: string;
  error: Error | null;
}

/** Replaces the buttons of a form whose action is no longer possible. */
export function UnavailableActionBar({ ticketId, error }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="red" message={error ? describeError(error) : TICKET_CONFLICT_MESSAGE} />
      <Button
        label="View ticket"
        onPress={() => navigation.dispatch(StackActions.popTo('TicketDetail', { ticketId }))}
      />
    </>
  );
}
