import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const COLUMN_COUNT = 3;

interface Props {
  labelCount: number;
  /** Counted from 1, row by row. */
  startPosition: number;
  onChange: (startPosition: number) => void;
}

/** A sheet of labels, on which the user taps the first unused one. */
export function LabelGrid({ labelCount, startPosition, onChange }: Props): ReactNode {
  const styles = useStyles();
  const positions = Array.from({ length: labelCount }, (_, index) => index + 1);
  return (
    <Card style={styles.sheet}>
      {positions.map((position) => {
        const isSelected = position === startPosition;
        return (
          <Touchable
            key={position}
            role="radio"
            aria-label={`Label ${position}`}
            aria-checked={isSelected}
            onPress={() => onChange(position)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.label,
                position < startPosition && styles.usedLabel,
                isSelected && styles.selectedLabel,
              ]}
            >
              {isSelected && <Icon name="qr-code" size={18} color="onFill" />}
              <Text variant="label" color={isSelected ? 'onFill' : 'secondary'}>
                {position}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  sheet: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.small },
  // Rounded down, so that rounding errors never wrap the last column.
  touchTarget: {
    flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%`,
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: 3,
  },
  label: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    borderRadius: 6,
    backgroundColor: tints.blue,
  },
  usedLabel: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  selectedLabel: { backgroundColor: colors.primary },
}));
