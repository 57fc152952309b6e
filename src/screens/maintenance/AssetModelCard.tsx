import { memo, type ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';

interface Props {
  assetModel: Schemas['AssetModel'];
  trailing?: ReactNode;
  onSelect?: (assetModel: Schemas['AssetModel']) => void;
}

export const AssetModelCard = memo(function AssetModelCard({
  assetModel,
  trailing,
  onSelect,
}: Props): ReactNode {
  return (
    <Card onPress={onSelect && (() => onSelect(assetModel))}>
      <ItemHeading
        leading={<AssetIcon category={assetModel.assetCategory} />}
        title={assetModel.model}
        subtitle={joinDetails(assetModel.assetName, formatCount(assetModel.assetCount, 'asset'))}
        trailing={trailing}
      />
    </Card>
  );
});
