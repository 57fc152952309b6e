import type { ReactNode } from 'react';

import { Card, Divider } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { ASSET_STATUSES } from '../../constants/assets';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AssetHeading } from '../shared/AssetHeading';
import { PurchaseRows } from '../shared/PurchaseRows';

export function AssetSummaryCard({ asset }: { asset: Schemas['AssetDetail'] }): ReactNode {
  const [nextTask] = asset.openMaintenanceTasks;
  return (
    <Card>
      <AssetHeading
        name={asset.name}
        category={asset.assetCategory}
        subtitle={joinDetails(asset.manufacturer, asset.model, asset.isHighRisk && 'High risk')}
        badge={ASSET_STATUSES[asset.status]}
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
