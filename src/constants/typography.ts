import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const MAX_FONT_SCALE = 2;
/** For text that cannot wrap or scroll, such as a header, a footer or a badge. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  control: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20 },
  controlStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  notice: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 18 },
  micro: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_FILES }>;

export type TextVariant = keyof typeof typography;
