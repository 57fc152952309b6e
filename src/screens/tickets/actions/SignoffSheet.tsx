import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { type ActionSheetProps, useSheetAction } from './useSheetAction';
import { Button } from '../../../components/Button';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { isBeyondRepair } from '../../../utils/ticketStatus';

export function SignoffSheet({ ticket, onClose }: ActionSheetProps): ReactNode {
  const navigation = useNavigation();
  const { sendAction, isPending, error } = useSheetAction({ ticket, onClose });
  const consequence = isBeyondRepair(ticket)
    ? 'cannot be repaired, so it stays out of service and goes to scrap approval'
    : 'goes back into use, so check first that it works';

  function openSendBackForm(): void {
    const { id: ticketId, version } = ticket;
    onClose();
    navigation.navigate('TicketAction', { ticketId, version, type: 'sendback' });
  }

  return (
    <Sheet
      title={`Sign off #${ticket.ticketNumber}?`}
      onClose={onClose}
      footer={
        <>
          <SubmitBar
            primary={{
              label: 'Sign off and close',
              isBusy: isPending,
              onPress: () => sendAction({ type: 'signoff' }),
            }}
            error={error}
          />
          <Button
            label="Send back to the engineer"
            variant="secondary"
            needsConnection
            isDisabled={isPending}
            onPress={openSendBackForm}
          />
        </>
      }
    >
      <Text color="secondary">
        {ticket.assetName} {ticket.assetNo} {consequence}. This closes the ticket.
      </Text>
    </Sheet>
  );
}
