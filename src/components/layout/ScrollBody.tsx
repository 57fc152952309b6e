import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { FixedArea } from './FixedArea';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles } from '../../hooks/useTheme';
import { useToastOffset } from '../../hooks/useToast';

// Below the caret: the empty lines of a multiline input, its counter and its error message.
const CARET_MARGIN = 108;

/** Scrolls a view inside the nearest `ScrollBody` to the top. */
export const ScrollIntoViewContext = createContext<(view: View) => void>(() => undefined);

interface Props extends PropsWithChildren {
  /** The main action, pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
}

/** The scrolling content of a detail screen or form. Children are spaced evenly. */
export function ScrollBody({ footer, refreshControl, children }: Props): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useToastOffset(footerHeight);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, async (_left, top) => {
      const animated = !(await AccessibilityInfo.isReduceMotionEnabled());
      scrollViewRef.current?.scrollTo({ y: top - spacing.screen, animated });
    });
  }, []);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <FixedArea
            style={styles.footerContent}
            onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </FixedArea>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.screen },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  footerContent: { gap: 10, paddingHorizontal: spacing.screen, paddingVertical: spacing.gap },
}));
