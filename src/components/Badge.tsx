import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radii, spacing, type Tone } from '../constants/theme';
import { MAX_BAR_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icons';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status in words on a tinted pill. */
export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
});
