import { memo, type ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import { PagedList } from '../../components/layout/PagedList';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import { ASSET_STATUSES } from '../../constants/assets';
import { useAssets } from '../../hooks/queries/assets';
import { useCurrentUser } from '../../hooks/useSession';
import type { QueryFilter, Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

type Asset = Schemas['AssetSummary'];

interface Props {
  filter: QueryFilter<'/assets'>;
  emptyState: EmptyStateProps;
  header?: ReactNode;
  onSelect: (asset: Asset) => void;
}

/** The rows of the Assets tab and of every asset picker. */
export function AssetList({ filter, onSelect, ...listProps }: Props): ReactNode {
  const query = useAssets(filter);
  return (
    <PagedList
      filterKey={JSON.stringify(filter)}
      query={query}
      items={query.data}
      getKey={(asset) => asset.id}
      renderItem={(asset) => <AssetRow asset={asset} onSelect={onSelect} />}
      {...listProps}
    />
  );
}

const AssetRow = memo(function AssetRow({
  asset,
  onSelect,
}: { asset: Asset } & Pick<Props, 'onSelect'>): ReactNode {
  const { isEquipmentStaff } = useCurrentUser();
  return (
    <Card onPress={() => onSelect(asset)}>
      <ItemHeading
        leading={<AssetIcon category={asset.assetCategory} />}
        title={asset.name}
        subtitle={joinDetails(
          asset.assetNo,
          isEquipmentStaff ? asset.departmentName : asset.location,
        )}
        trailing={<Badge {...ASSET_STATUSES[asset.status]} />}
      />
    </Card>
  );
});
