import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../constants/theme';

interface Props {
  label: string;
  /** The row is left out when this is empty. */
  value: string | null | undefined;
}

export function DetailRow({ label, value }: Props): ReactNode {
  if (!value) return null;
  return (
    <View accessible style={styles.row}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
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
