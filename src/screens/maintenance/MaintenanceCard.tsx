import type { ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import { Text } from '../../components/Text';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

interface Props {
  record: Schemas['PmTask'] | Schemas['PmPlan'];
  badge: BadgeProps;
  /** Follows the asset number on the last line. */
  details: string | null;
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
      <Text variant="caption">{joinDetails(record.assetNo, details)}</Text>
    </Card>
  );
}
