import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TextLink } from './TextLink';
import { spacing } from '../constants/theme';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
    marginTop: spacing.tiny,
    paddingHorizontal: 2,
  },
});
