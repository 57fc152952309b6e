import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';

interface Props {
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
}

/** Decorative: put the value in words beside it. */
export function ProgressBar({ fraction }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
