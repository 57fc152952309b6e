import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DetailText } from './DetailText';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { type TextVariant, typography } from '../constants/typography';

// The text keeps the width of one long word, but always leaves room for an icon button.
const MIN_TEXT_WIDTH_EM = 7;
const MAX_RESERVED_WIDTH_FRACTION = 0.45;

export interface ItemHeadingProps {
  title: string;
  subtitle?: string | null;
  /** An `IconTile`, `Avatar` or `Icon`. */
  leading?: ReactNode;
  /** A `Badge`, value or control. It moves below the text rather than break a word of it. */
  trailing?: ReactNode;
  titleVariant?: TextVariant;
  maxTitleLineCount?: number;
}

/** The first line of most cards: a picture, a name with its details, and a status. */
export function ItemHeading({
  title,
  subtitle,
  leading,
  trailing,
  titleVariant = 'heading',
  maxTitleLineCount,
}: ItemHeadingProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const minTextWidth = Math.min(
    MIN_TEXT_WIDTH_EM * typography[titleVariant].fontSize * fontScale,
    MAX_RESERVED_WIDTH_FRACTION * width,
  );
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <Text variant={titleVariant} numberOfLines={maxTitleLineCount}>
            {title}
          </Text>
          {subtitle ? <DetailText text={subtitle} /> : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  // No flexShrink: Yoga ignores the flexBasis of the only child that can both grow and shrink.
  text: { flexGrow: 1, maxWidth: '100%' },
});
