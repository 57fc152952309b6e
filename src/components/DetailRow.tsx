import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../constants/theme';
import { useFontScale } from '../hooks/useFontScale';

// The window width, at the default text size, below which the value goes under its label.
const MIN_TWO_COLUMN_WIDTH = 280;

interface Props {
  label: string;
  /** The row is left out when this is empty. */
  value: string | null | undefined;
}

export function DetailRow({ label, value }: Props): ReactNode {
  const isRow = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH * useFontScale();
  if (!value) return null;
  return (
    <View accessible style={isRow && styles.row}>
      <Text color="secondary" style={isRow && styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={isRow && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
