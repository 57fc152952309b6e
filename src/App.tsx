import Ionicons from '@expo/vector-icons/Ionicons';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from './components/states/CrashBoundary';
import { ToastProvider } from './components/ToastProvider';
import { darkTheme, lightTheme } from './constants/theme';
import { FONT_FILES } from './constants/typography';
import { AdaptersContext } from './hooks/useAdapters';
import { LiveUpdatesProvider } from './hooks/useLiveUpdates';
import { SessionProvider, useSession } from './hooks/useSession';
import { ThemeContext } from './hooks/useTheme';
import { AuthNavigator } from './navigation/AuthNavigator';
import { MainNavigator } from './navigation/MainNavigator';
import type { SignInAccessory } from './screens/auth/SignInScreen';
import { clearStoredCache, getPersistOptions } from './services/cachePersistence';
import { startConnectivityMonitor } from './services/connectivity';
import { startLinkListener } from './services/incomingLinks';
import { createQueryClient } from './services/queryClient';
import type { Adapters } from './types/adapters';

interface AppProps {
  adapters: Adapters;
  signInAccessory?: SignInAccessory;
}

// The navigator hides the splash screen once its first screen is ready.
void preventAutoHideAsync();

export function App({ adapters, signInAccessory }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => startConnectivityMonitor(), []);
  useEffect(() => startLinkListener(adapters.notifications), [adapters]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StatusBar style="auto" />
            <ThemeContext value={theme}>
              <ToastProvider>
                <SessionProvider>
                  <CrashBoundary onCrash={prepareRestart}>
                    <SessionScreens signInAccessory={signInAccessory} />
                  </CrashBoundary>
                </SessionProvider>
              </ToastProvider>
            </ThemeContext>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function prepareRestart(): void {
  // After an error in the first screen, no navigator would hide the splash screen.
  void hideAsync();
  // A stored response that caused the error would cause it again on every start.
  void clearStoredCache();
}

function SessionScreens({ signInAccessory }: Pick<AppProps, 'signInAccessory'>): ReactNode {
  const userId = useSession().session?.user.id;
  // Ward phones are shared, so the key gives each account a cache of its own.
  return (
    <QueryProvider key={userId} userId={userId}>
      {userId ? (
        <LiveUpdatesProvider>
          <MainNavigator />
        </LiveUpdatesProvider>
      ) : (
        <AuthNavigator signInAccessory={signInAccessory} />
      )}
    </QueryProvider>
  );
}

function QueryProvider({ userId, children }: PropsWithChildren<{ userId?: string }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={getPersistOptions(userId)}>
      {children}
    </PersistQueryClientProvider>
  );
}
