import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes } from '../constants/theme';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/useTheme';
import type { Option } from '../utils/options';

// The window width that three segments need at the default text size.
const MIN_WINDOW_WIDTH = 300;

interface Props<Value> {
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const fittingScale = Math.max(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'controlStrong' : 'control'}
                color={isSelected ? 'text' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={Math.min(MAX_BAR_FONT_SCALE, fittingScale)}
              >
                {option.count ? `${option.label} ${option.count}` : option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: tints.grey },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: 9,
  },
  selectedSegment: {
    backgroundColor: colors.surface,
    boxShadow: '0 1px 3px rgba(16, 24, 40, 0.14)',
  },
}));
