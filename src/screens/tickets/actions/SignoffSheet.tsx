import type { ReactNode } from 'react';

import { type ActionSheetProps, useSheetAction } from './useSheetAction';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { isBeyondRepair } from '../../../utils/ticketStatus';

export function SignoffSheet({ ticket, onClose }: ActionSheetProps): ReactNode {
  const { sendAction, isPending, error } = useSheetAction({ ticket, onClose });
  const consequence = isBeyondRepair(ticket)
    ? 'cannot be repaired, so it stays out of service and goes to scrap approval'
    : 'goes back into use, so check first that it works';
  return (
    <ConfirmSheet
      title={`Sign off #${ticket.ticketNumber}?`}
      message={`${ticket.assetName} ${ticket.assetNo} ${consequence}. This closes the ticket.`}
      confirm={{
        label: 'Sign off and close',
        isBusy: isPending,
        onPress: () => sendAction({ type: 'signoff' }),
      }}
      cancelLabel="Not yet"
      error={error}
      onClose={onClose}
    />
  );
}
