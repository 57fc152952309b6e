import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { ScrollIntoViewContext } from '../layout/ScrollBody';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Takes react-hook-form's `field.ref`, so that an invalid field scrolls into view. */
  ref?: Ref<{ focus: () => void }>;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollIntoView(viewRef.current),
  }));
  useAnnouncement(error);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="notice" color="red" role="alert" style={styles.text}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.text}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7, marginTop: spacing.tiny },
  text: { paddingHorizontal: 2 },
});
