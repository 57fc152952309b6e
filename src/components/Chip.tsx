import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import type { Option } from '../utils/options';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that is a plain button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="control" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto more lines. By default the row scrolls sideways, to the edges of the screen. */
  isWrapping?: boolean;
}

export function ChipRow({ isWrapping, children }: ChipRowProps): ReactNode {
  const styles = useStyles();
  if (isWrapping) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  isWrapping?: boolean;
}

/** One choice among a few. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isWrapping,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipRow isWrapping={isWrapping}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  chip: {
    paddingHorizontal: 13,
    paddingVertical: spacing.small,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small, rowGap: 2 },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -3 },
  scrollContent: { gap: 6, paddingHorizontal: spacing.screen },
}));
