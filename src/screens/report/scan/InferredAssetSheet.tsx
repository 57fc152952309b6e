import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import type { Schemas } from '../../../types/api';
import { AssetPanel } from '../AssetPanel';

interface Props {
  asset: Schemas['ScannedAsset'];
  closeLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function InferredAssetSheet({ asset, closeLabel, onConfirm, onClose }: Props): ReactNode {
  return (
    <Sheet
      title="Is this the asset?"
      onClose={onClose}
      footer={
        <>
          <Button label="Yes, this is it" onPress={onConfirm} />
          <Button label={closeLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">This is the closest match. Check it against the device.</Text>
      <AssetPanel asset={asset}>
        <DetailRow label="Manufacturer" value={asset.manufacturer} />
        <DetailRow label="Model" value={asset.model} />
        <DetailRow label="Serial number" value={asset.serialNo} />
      </AssetPanel>
    </Sheet>
  );
}
