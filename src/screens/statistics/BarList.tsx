import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/layout/Row';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';

export interface Bar {
  label: string;
  value: number;
  valueText: string;
  /** A second figure, after `valueText`. */
  detail?: string;
}

interface Props {
  bars: Bar[];
  /** The value of a full bar. The largest value by default. */
  maxValue?: number;
}

/** A horizontal bar chart. A screen reader reads each bar as one item. */
export function BarList({
  bars,
  maxValue = Math.max(...bars.map((bar) => bar.value)),
}: Props): ReactNode {
  return bars.map(({ label, value, valueText, detail }, index) => (
    <View
      key={index}
      accessible
      role="img"
      aria-label={[label, valueText, detail].filter(Boolean).join(', ')}
      style={styles.bar}
    >
      <Row gap="gap" align="flex-end">
        <Text color="secondary" style={styles.label}>
          {label}
        </Text>
        <Text variant="bodyStrong" style={styles.value}>
          {valueText}
          {detail ? <Text variant="caption"> · {detail}</Text> : null}
        </Text>
      </Row>
      <ProgressBar fraction={maxValue > 0 ? value / maxValue : 0} />
    </View>
  ));
}

const styles = StyleSheet.create({
  bar: { gap: spacing.tiny },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
