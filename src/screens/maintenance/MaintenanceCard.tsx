import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';

interface Props {
  record: Schemas['PmTask'] | Schemas['PmPlan'];
  badge: BadgeProps;
  /** Shown after the asset number. A line wraps between two details rather than inside one. */
  details: (string | null)[];
  onPress?: () => void;
}

/** Names the asset of a task or plan. */
export function MaintenanceCard({ record, badge, details, onPress }: Props): ReactNode {
  const captions = [record.assetNo, ...details].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <ItemHeading
        leading={<AssetIcon category={record.assetCategory} />}
        title={record.assetName}
        subtitle={joinDetails(record.departmentName, record.location)}
        trailing={<Badge {...badge} />}
      />
      <View style={styles.captions}>
        {captions.map((caption, index) => (
          <Text key={index} variant="caption">
            {index < captions.length - 1 ? `${caption} ·` : caption}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
});
