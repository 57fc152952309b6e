import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

export function DueMaintenanceCard({
  counts,
}: {
  counts: Schemas['MaintenanceCounts'];
}): ReactNode {
  const navigation = useNavigation();
  const { overdue, today } = counts;
  return (
    <Card onPress={() => navigation.navigate('Maintenance')}>
      <ItemHeading
        leading={<IconTile icon="calendar-outline" tone={overdue > 0 ? 'amber' : 'blue'} />}
        title="Maintenance is due"
        subtitle={joinDetails(
          overdue > 0 && `${overdue.toLocaleString()} overdue`,
          today > 0 && `${today.toLocaleString()} due today`,
        )}
        trailing={<Icon name="chevron-forward" size={18} />}
      />
    </Card>
  );
}
