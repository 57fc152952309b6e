import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, radii, sizes, spacing, type Theme } from '../constants/theme';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icons';

type Variant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'link' | 'overlay';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: 'large' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  /** The spinner covers the label, for a row that has no room for both. */
  keepsWidthWhenBusy?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every button that changes data. */
  needsConnection?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  keepsWidthWhenBusy = false,
  isDisabled = false,
  needsConnection = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (needsConnection && !isOnline);
  const { fill, content } = getColors(theme, variant, isUnavailable);
  const isLabelCovered = isBusy && keepsWidthWhenBusy;

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isUnavailable || isBusy}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      style={[styles.button, styles[size], { backgroundColor: fill }, style]}
    >
      {isBusy && (
        <ActivityIndicator
          color={theme.colors[content]}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <Text
        variant={size === 'large' ? 'heading' : 'controlStrong'}
        color={content}
        style={[styles.label, isLabelCovered && styles.coveredLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface ButtonColors {
  fill: string;
  content: ColorName;
}

function getColors(
  { colors, tints }: Theme,
  variant: Variant,
  isUnavailable: boolean,
): ButtonColors {
  if (isUnavailable) {
    return { fill: variant === 'link' ? 'transparent' : colors.border, content: 'secondary' };
  }
  const colorsByVariant: Record<Variant, ButtonColors> = {
    primary: { fill: colors.primary, content: 'onFill' },
    secondary: { fill: tints.blue, content: 'blue' },
    danger: { fill: colors.danger, content: 'onFill' },
    dangerSecondary: { fill: tints.red, content: 'red' },
    link: { fill: 'transparent', content: 'blue' },
    overlay: { fill: colors.mediaControl, content: 'onFill' },
  };
  return colorsByVariant[variant];
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  large: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.card,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.small,
  },
  label: { textAlign: 'center' },
  coveredLabel: { opacity: 0 },
});
