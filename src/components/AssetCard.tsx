import type { ReactNode } from 'react';

import { AssetIcon } from './AssetIcon';
import { Card } from './Card';
import { ItemHeading } from './ItemHeading';
import type { AssetReference } from '../types/assets';
import { joinDetails } from '../utils/text';

interface Props {
  asset: AssetReference;
  /** A `Badge`, or without `onPress` a `TextLink`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** Names the asset that a form or a record is about. */
export function AssetCard({ asset, trailing, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <ItemHeading
        leading={<AssetIcon category={asset.assetCategory} />}
        title={asset.name}
        subtitle={joinDetails(asset.departmentName, asset.location, asset.assetNo)}
        trailing={trailing}
      />
    </Card>
  );
}
