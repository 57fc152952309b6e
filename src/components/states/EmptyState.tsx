import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { IconName } from '../../types/icons';
import { Button, type ButtonProps } from '../Button';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} isRound />
      <Text variant="title" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="secondary" style={styles.text}>
        {message}
      </Text>
      {action && <Button variant="secondary" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.large,
  },
  text: { textAlign: 'center' },
});
