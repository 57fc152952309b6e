import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DetailText } from './DetailText';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { type TextVariant, typography } from '../constants/typography';
import { useFontScale } from '../hooks/useFontScale';

// The text reserves the width of a long word, and enough to fit a long title in two lines.
const LONG_WORD_WIDTH_EM = 7;
const CHARACTER_WIDTH_EM = 0.55;
// On the narrowest phone, this leaves room for an icon button beside the text in a card.
const MAX_RESERVED_WIDTH_FRACTION = 0.48;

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
  const { width } = useWindowDimensions();
  const fontSize = typography[titleVariant].fontSize * useFontScale();
  const textWidthEm = Math.max(LONG_WORD_WIDTH_EM, (title.length * CHARACTER_WIDTH_EM) / 2);
  const minTextWidth = Math.min(textWidthEm * fontSize, MAX_RESERVED_WIDTH_FRACTION * width);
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
