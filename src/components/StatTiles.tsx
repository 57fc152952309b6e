import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { spacing } from '../constants/theme';
import { typography } from '../constants/typography';
import { useFontScale } from '../hooks/useFontScale';

const CHARACTER_WIDTH_EM = 0.62;
// A label's longest word is about as wide as a value of this length.
const MIN_VALUE_LENGTH = 6;

export interface StatTile {
  label: string;
  value: string;
  caption?: string;
}

/** Figures across the screen, or one below another if any of them is too long for that. */
export function StatTiles({ tiles }: { tiles: StatTile[] }): ReactNode {
  const rowWidth = useWindowDimensions().width - 2 * spacing.screen;
  const tileWidth = (rowWidth - (tiles.length - 1) * spacing.gap) / tiles.length;
  const characterWidth = CHARACTER_WIDTH_EM * typography.title.fontSize * useFontScale();
  const valueLength = Math.max(MIN_VALUE_LENGTH, ...tiles.map(({ value }) => value.length));
  const isRow = valueLength * characterWidth + 2 * spacing.card <= tileWidth;

  return (
    <View style={{ flexDirection: isRow ? 'row' : 'column', gap: spacing.gap }}>
      {tiles.map(({ label, value, caption }) => (
        <Card key={label} style={isRow && styles.rowTile}>
          <View accessible>
            <Text variant="caption">{label}</Text>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </Text>
            {caption ? <Text variant="caption">{caption}</Text> : null}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rowTile: { flex: 1 },
});
