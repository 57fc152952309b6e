import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Button, type ButtonProps } from '../Button';

export interface ActionBarProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** A main action with an optional lesser one. Both need a connection unless they say otherwise. */
export function ActionBar({ primary, secondary }: ActionBarProps): ReactNode {
  return (
    <Row isWrapping align="stretch">
      {secondary && (
        <Button variant="secondary" needsConnection {...secondary} style={styles.secondary} />
      )}
      <Button needsConnection {...primary} style={styles.primary} />
    </Row>
  );
}

// Where both do not fit on one line, each fills its own.
const styles = StyleSheet.create({
  primary: { flexGrow: 20, flexShrink: 1 },
  secondary: { flexGrow: 1, flexShrink: 1 },
});
