import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';

interface Props {
  label: string;
  onPress: () => void;
}

export function DepartmentFilterButton({ label, onPress }: Props): ReactNode {
  return (
    <Touchable accessibilityHint="Filters by department" onPress={onPress} style={styles.button}>
      <Icon name="business-outline" size={17} color="blue" />
      <Text variant="bodyStrong" color="blue">
        {label}
      </Text>
      <Icon name="chevron-down" size={16} color="blue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.gap,
  },
});
