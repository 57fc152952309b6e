import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './layout/Row';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { radii, spacing, type Tone } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import type { IconName } from '../types/icons';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A banner in the flow of a screen. A red one is an error, which screen readers announce. */
export function Notice({ message, tone = 'amber', icon, action }: Props): ReactNode {
  const { tints } = useTheme();
  const isError = tone === 'red';
  useAnnouncement(isError ? message : undefined);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon
        name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')}
        size={18}
        color={tone}
      />
      <Row isWrapping style={styles.content}>
        <Text variant="notice" color={tone} style={styles.message}>
          {message}
        </Text>
        {action && <TextLink {...action} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gap,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  content: { flex: 1 },
  // With large text, the action moves below the message.
  message: { flexGrow: 1, flexShrink: 0, flexBasis: '55%' },
});
