import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radii, sizes, type Tone } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icons';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'blue',
  size = sizes.touchTarget,
  isRound,
}: Props): ReactNode {
  const backgroundColor = useTheme().tints[tone];
  const borderRadius = isRound ? radii.pill : radii.small;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
