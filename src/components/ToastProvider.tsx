import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing } from '../constants/theme';
import { useAdapters } from '../hooks/useAdapters';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../hooks/useTheme';
import { SetToastOffsetContext, type Toast, ToastContext } from '../hooks/useToast';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();
  const [content, setContent] = useState<{ message: string; isError: boolean } | null>(null);
  const [offset, setOffset] = useState(0);
  const bottom = insets.bottom + Math.max(offset, sizes.tabBar) + spacing.gap;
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
      <SetToastOffsetContext value={setOffset}>{children}</SetToastOffsetContext>
      <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.container, { bottom }]}>
        {content && (
          <View role="status" style={styles.toast}>
            <Icon name={content.isError ? 'alert-circle' : 'checkmark-circle'} color="surface" />
            <Text variant="control" color="surface">
              {content.message}
            </Text>
          </View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
}));
