import {
  type PropsWithChildren,
  type ReactNode,
  type Ref,
  use,
  useImperativeHandle,
  useRef,
} from 'react';
import { type Text as NativeText, StyleSheet, View } from 'react-native';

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

interface Props extends PropsWithChildren<FieldProps> {
  /** Focuses the control when the form focuses this field. */
  onFocusRequest?: () => void;
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, ref, onFocusRequest, children }: Props): ReactNode {
  const viewRef = useRef<View>(null);
  const errorRef = useRef<NativeText>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAnnouncement(error);

  function scrollToError(): void {
    if (errorRef.current && viewRef.current) scrollIntoView(viewRef.current);
  }

  useImperativeHandle(ref, () => ({
    focus(): void {
      onFocusRequest?.();
      // The form requests focus before the message has been rendered.
      requestAnimationFrame(scrollToError);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <Text variant="label" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text ref={errorRef} variant="notice" color="red" role="alert" style={styles.text}>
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
