import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { TextVariant } from '../constants/typography';

export interface ItemHeadingProps {
  title: string;
  subtitle?: string | null;
  /** An `IconTile`, `Avatar` or `Icon`. */
  leading?: ReactNode;
  /** A `Badge`, value or control. */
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
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant={titleVariant} numberOfLines={maxTitleLineCount}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
