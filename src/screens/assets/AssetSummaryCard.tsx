import type { ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ItemHeading } from '../../components/ItemHeading';
import { ASSET_STATUSES } from '../../constants/assets';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { PurchaseRows } from '../shared/PurchaseRows';

export function AssetSummaryCard({ asset }: { asset: Schemas['AssetDetail'] }): ReactNode {
  const [nextTask] = asset.openMaintenanceTasks;
  return (
    <Card>
      <ItemHeading
        leading={<AssetIcon category={asset.assetCategory} />}
        title={asset.name}
        titleVariant="title"
        subtitle={joinDetails(asset.manufacturer, asset.model, asset.isHighRisk && 'High risk')}
        trailing={<Badge {...ASSET_STATUSES[asset.status]} />}
      />
      <Divider />
      <DetailRow label="Department" value={joinDetails(asset.departmentName, asset.location)} />
      <DetailRow label="Barcode" value={asset.barcode} />
      <DetailRow label="Serial number" value={asset.serialNo} />
      <PurchaseRows asset={asset} />
      <DetailRow
        label="Next maintenance"
        value={
          nextTask && joinDetails(formatDate(nextTask.dueDate), nextTask.isOverdue && 'Overdue')
        }
      />
    </Card>
  );
}
