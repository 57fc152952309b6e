import type { ReactNode } from 'react';

import type { Schemas } from '../../types/api';
import { isOpenAndUrgent } from '../../utils/ticketStatus';
import { formatTicketReference } from '../../utils/ticketText';
import { AssetIcon } from '../AssetIcon';
import { Badge } from '../Badge';
import { ItemHeading } from '../ItemHeading';

interface Props {
  ticket: Schemas['TicketSummary'];
  subtitle?: string;
}

export function TicketHeading({
  ticket,
  subtitle = formatTicketReference(ticket),
}: Props): ReactNode {
  const isUrgent = isOpenAndUrgent(ticket);
  return (
    <ItemHeading
      leading={<AssetIcon category={ticket.assetCategory} isUrgent={isUrgent} />}
      title={ticket.assetName}
      subtitle={subtitle}
      trailing={isUrgent && <Badge label="Urgent" tone="red" icon="flash" />}
    />
  );
}
