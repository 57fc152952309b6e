import type { ReactNode } from 'react';

import { AlreadyReportedSheet } from './AlreadyReportedSheet';
import { AssetPanel } from './AssetPanel';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { useOpenTicket } from '../../hooks/queries/reports';
import type { Schemas } from '../../types/api';

interface Props {
  /** A scanned asset includes its open ticket. For a list row, the sheet loads it. */
  asset: Schemas['AssetSummary'] & Partial<Pick<Schemas['ScannedAsset'], 'openTicket'>>;
  closeLabel: string;
  onOpenTicket: (ticketId: string) => void;
  onClose: () => void;
}

export function isReportBlocked(asset: Schemas['AssetSummary']): boolean {
  return asset.openTicketId !== null || asset.status === 'scrapped';
}

/** Says why a scanned or picked asset cannot be reported. */
export function BlockedAssetSheet({ asset, closeLabel, onOpenTicket, onClose }: Props): ReactNode {
  const loadedTicket = useOpenTicket(asset.id, asset.openTicketId !== null && !asset.openTicket);
  const closeButton = <Button label={closeLabel} variant="secondary" onPress={onClose} />;

  if (asset.openTicketId) {
    return (
      <AlreadyReportedSheet
        asset={asset}
        ticketId={asset.openTicketId}
        ticket={asset.openTicket ?? loadedTicket}
        secondaryAction={closeButton}
        onOpenTicket={onOpenTicket}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="This asset is scrapped" footer={closeButton} onClose={onClose}>
      <Text color="secondary">
        It can’t be reported or repaired. If it is still on the ward, don’t use it, and tell the
        equipment department.
      </Text>
      <AssetPanel asset={asset} />
    </Sheet>
  );
}
