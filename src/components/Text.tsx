import { type ReactNode, type Ref, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorName } from '../constants/theme';
import { type TextVariant, typography } from '../constants/typography';
import { MaxFontScaleContext } from '../hooks/useFontScale';
import { useTheme } from '../hooks/useTheme';

const SECONDARY_VARIANTS: TextVariant[] = ['caption', 'label', 'micro'];

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text',
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[typography[variant], { color: colors[color], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
