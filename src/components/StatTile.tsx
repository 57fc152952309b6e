import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  caption?: string;
}

/** One figure. Put two in a `Row` with `align="stretch"`. */
export function StatTile({ label, value, caption }: Props): ReactNode {
  return (
    <Card style={styles.tile}>
      <View accessible>
        <Text variant="caption">{label}</Text>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
