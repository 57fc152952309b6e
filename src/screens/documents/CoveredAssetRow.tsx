import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ASSET_CATEGORIES } from '../../constants/assets';
import type { AssetReference } from '../../types/assets';
import { joinDetails } from '../../utils/text';

interface Props {
  asset: AssetReference;
  onPress: () => void;
}

/** An asset that a contract covers. */
export function CoveredAssetRow({ asset, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<Icon name={ASSET_CATEGORIES[asset.assetCategory].icon} color="blue" />}
      title={asset.name}
      titleVariant="bodyStrong"
      subtitle={joinDetails(asset.assetNo, asset.departmentName)}
      onPress={onPress}
    />
  );
}
