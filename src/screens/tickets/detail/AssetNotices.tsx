import type { ReactNode } from 'react';

import { Notice } from '../../../components/Notice';
import type { Schemas } from '../../../types/api';
import { formatDate } from '../../../utils/dates';
import { describeRepeatFault } from '../../../utils/ticketText';

export function AssetNotices({ ticket }: { ticket: Schemas['Ticket'] }): ReactNode {
  const repeatFault = describeRepeatFault(ticket);
  const { warrantyEnd } = ticket.asset;
  return (
    <>
      {repeatFault !== null && <Notice icon="repeat" message={repeatFault} />}
      {ticket.isUnderWarranty && warrantyEnd !== null && (
        <Notice
          tone="green"
          icon="shield-checkmark-outline"
          message={`Under warranty until ${formatDate(warrantyEnd)}.`}
        />
      )}
    </>
  );
}
