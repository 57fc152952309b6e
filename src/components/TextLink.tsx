import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
}

/** A small action beside a heading. Its touch target is larger than the space it takes. */
export function TextLink({ label, onPress }: Props): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="label" color="blue">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { padding: 13, margin: -13 } });
