import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radii, sizes, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { getInitials } from '../utils/text';

const AVATAR_TONES: Tone[] = ['violet', 'teal', 'blue'];

export function Avatar({ name }: { name: string }): ReactNode {
  const { tints } = useTheme();
  const tone = AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'blue';
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: tints[tone] }]}>
      <Text variant="bodyStrong" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
