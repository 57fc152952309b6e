import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icons';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the text or control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 20, color = 'secondary' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
