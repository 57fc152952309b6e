import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout/Row';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';

// At font scale 1. With less room, the button moves below the status.
const MIN_STATUS_WIDTH = 110;

interface Props extends PropsWithChildren {
  /** Badges or a caption, beside the button. */
  status: ReactNode;
  action: ButtonProps | undefined;
  isUrgent?: boolean;
  onOpen: () => void;
}

/** A card that opens its record and carries a button. The two are siblings, so neither nests. */
export function MessageCard({ status, action, isUrgent, onOpen, children }: Props): ReactNode {
  const flexBasis = MIN_STATUS_WIDTH * useFontScale();
  return (
    <Card isUrgent={isUrgent} testID="message-card" style={styles.card}>
      <Touchable onPress={onOpen} style={styles.body}>
        {children}
      </Touchable>
      <Row isWrapping justify="flex-end" style={styles.footer}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onOpen}
          style={[styles.status, { flexBasis }]}
        >
          {status}
        </Pressable>
        {action && <Button size="small" variant={isUrgent ? 'primary' : 'secondary'} {...action} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { gap: 10, padding: spacing.card, paddingBottom: spacing.small },
  footer: { paddingHorizontal: spacing.card, paddingBottom: spacing.gap },
  status: {
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 6,
  },
});
