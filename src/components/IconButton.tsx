import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { type ColorName, sizes, type Tone } from '../constants/theme';
import type { IconName } from '../types/icons';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws the icon on a tile of this tone. */
  tone?: Tone;
}

export function IconButton({ icon, label, onPress, color = 'blue', tone }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      {tone ? <IconTile icon={icon} tone={tone} /> : <Icon name={icon} size={24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
