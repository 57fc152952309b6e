import type { ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailText } from '../../components/DetailText';
import { ItemHeading } from '../../components/ItemHeading';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

interface Props {
  record: Schemas['PmTask'] | Schemas['PmPlan'];
  badge: BadgeProps;
  /** Shown after the asset number. */
  details: (string | null)[];
  onPress?: () => void;
}

/** Names the asset of a task or plan. */
export function MaintenanceCard({ record, badge, details, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      <ItemHeading
        leading={<AssetIcon category={record.assetCategory} />}
        title={record.assetName}
        subtitle={joinDetails(record.departmentName, record.location)}
        trailing={<Badge {...badge} />}
      />
      <DetailText text={joinDetails(record.assetNo, ...details)} />
    </Card>
  );
}
