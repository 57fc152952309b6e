import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { TicketStatus } from '../../constants/tickets';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

const STEP_LABELS = ['Reported', 'Dispatched', 'Accepted', 'In repair', 'Signed off'];
// On a narrower screen, the five labels fit a card only when condensed.
const MIN_REGULAR_WIDTH = 360;

const REACHED_STEP_COUNTS: Record<TicketStatus, number> = {
  submitted: 1,
  dispatched: 2,
  accepted: 3,
  in_repair: 4,
  awaiting_approval: 4,
  repaired: 4,
  closed: 5,
  cancelled: 0,
};

interface Props {
  status: TicketStatus;
  hasLabels?: boolean;
}

/** The five steps of a repair. Decorative: put the status in words beside it. */
export function TicketProgress({ status, hasLabels }: Props): ReactNode {
  const styles = useStyles();
  const isCondensed = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return (
    <View aria-hidden style={styles.steps}>
      {STEP_LABELS.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index < REACHED_STEP_COUNTS[status] && styles.reachedBar]} />
          {hasLabels && (
            <Text
              variant="micro"
              numberOfLines={1}
              allowFontScaling={false}
              style={isCondensed && styles.condensedLabel}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: spacing.tiny },
  step: { flexGrow: 1, flexShrink: 1, gap: 6 },
  bar: { height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedBar: { backgroundColor: colors.primary },
  condensedLabel: { letterSpacing: -0.45 },
}));
