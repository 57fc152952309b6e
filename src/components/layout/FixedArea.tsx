import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { MaxFontScaleContext } from '../../hooks/useFontScale';

/** A view that does not scroll. Its text scales less, so that it leaves room for the content. */
export function FixedArea(props: ViewProps): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
