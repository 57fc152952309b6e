import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from '../Button';

export interface ActionBarProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A main action with an optional lesser one. Both need a connection unless they say otherwise. */
export function ActionBar({ primary, secondary }: ActionBarProps): ReactNode {
  return (
    <Row align="stretch" style={styles.bar}>
      {secondary && (
        <Button
          variant="secondary"
          needsConnection
          keepsWidthWhenBusy
          {...secondary}
          style={styles.secondary}
        />
      )}
      <Button
        needsConnection
        keepsWidthWhenBusy={secondary !== undefined}
        {...primary}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Where both do not fit on one line, each fills its own, with the main action on top.
  bar: { flexWrap: 'wrap-reverse' },
  primary: { flexGrow: 4, flexShrink: 1, paddingHorizontal: spacing.small },
  secondary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
});
