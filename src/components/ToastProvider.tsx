import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { radii, spacing } from '../constants/theme';
import { useAdapters } from '../hooks/useAdapters';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../hooks/useTheme';
import { type Toast, ToastContext } from '../hooks/useToast';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
// Clears the tab bar and a screen's pinned button.
const BOTTOM_OFFSET = 92;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const [content, setContent] = useState<{ message: string; isError: boolean } | null>(null);
  useAnnouncement(content?.message);

  const toast = useMemo<Toast>(
    () => ({
      showSuccess(message): void {
        haptics.signalSuccess();
        setContent({ message, isError: false });
      },
      showError(message): void {
        haptics.signalWarning();
        setContent({ message, isError: true });
      },
    }),
    [haptics],
  );

  useEffect(() => {
    if (!content) return;
    const durationMs = content.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timeout = setTimeout(() => setContent(null), durationMs);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <ToastContext value={toast}>
      {children}
      {content && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Icon name={content.isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
          <Text variant="control" color="surface">
            {content.message}
          </Text>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
