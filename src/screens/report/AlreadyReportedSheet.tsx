import type { PropsWithChildren, ReactNode } from 'react';

import { AssetPanel } from './AssetPanel';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { HoldNotice } from '../../components/tickets/HoldNotice';
import { TicketProgress } from '../../components/tickets/TicketProgress';
import { TicketStatusBadge } from '../../components/tickets/TicketStatusBadge';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../types/api';
import type { AssetReference } from '../../types/assets';
import { formatTimeAgo } from '../../utils/dates';

interface Props extends PropsWithChildren {
  asset: AssetReference;
  ticketId: string;
  /** Undefined while it loads, and while offline. */
  ticket: Schemas['AssetOpenTicket'] | undefined;
  secondaryAction: ReactNode;
  onOpenTicket: (ticketId: string) => void;
  onClose: () => void;
}

export function AlreadyReportedSheet({
  asset,
  ticketId,
  ticket,
  secondaryAction,
  onOpenTicket,
  onClose,
  children,
}: Props): ReactNode {
  const now = useNow();
  return (
    <Sheet
      title="Already reported"
      onClose={onClose}
      footer={
        <>
          <Button
            label={ticket ? `View ticket #${ticket.ticketNumber}` : 'View ticket'}
            onPress={() => onOpenTicket(ticketId)}
          />
          {secondaryAction}
        </>
      }
    >
      <Text color="secondary">
        {ticket
          ? `${ticket.reporterName} reported this asset ${formatTimeAgo(ticket.createdAt, now)}.`
          : 'This asset has an open repair.'}
      </Text>
      <AssetPanel asset={asset}>
        {ticket && (
          <>
            <Text numberOfLines={3}>{ticket.description}</Text>
            <Row isWrapping>
              <TicketStatusBadge ticket={ticket} />
              {ticket.assigneeName && <Text variant="caption">{ticket.assigneeName}</Text>}
            </Row>
            <TicketProgress status={ticket.status} hasLabels />
            <HoldNotice reason={ticket.holdReason} />
          </>
        )}
      </AssetPanel>
      {children}
    </Sheet>
  );
}
