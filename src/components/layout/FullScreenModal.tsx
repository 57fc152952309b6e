import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Covers the current screen with dark content, and is open while it is rendered. */
export function FullScreenModal({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactNode {
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}
