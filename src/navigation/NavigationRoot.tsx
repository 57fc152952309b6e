import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import type { PropsWithChildren, ReactNode } from 'react';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { useTheme } from '../hooks/useTheme';

export const navigationRef = createNavigationContainerRef();

export function NavigationRoot({ children }: PropsWithChildren): ReactNode {
  const { isDark, colors } = useTheme();
  const theme: Theme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.blue,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={hideAsync}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
