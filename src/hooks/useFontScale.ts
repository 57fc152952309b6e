import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../constants/typography';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** The factor by which the phone's text size setting enlarges the caller's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
