import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

export function Row({
  gap = 'small',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...props
}: Props): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[rowStyle, style]} {...props} />;
}
