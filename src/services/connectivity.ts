// The app is online while the phone has a network and the API answers. TanStack Query's
// onlineManager holds the result, so queries refetch on reconnection.
import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { fetchWithTimeout } from './fetchWithTimeout';
import { API_URL } from '../config/environment';

const HEALTH_CHECK_TIMEOUT_MS = 5000;
const HEALTH_CHECK_INTERVAL_MS = 3000;

let hasNetwork = true;
let isApiReachable = true;
let isCheckRunning = false;

export function setApiReachable(isReachable: boolean): void {
  isApiReachable = isReachable;
  onlineManager.setOnline(hasNetwork && isApiReachable);
}

/** One failed request does not mean offline, so the health endpoint decides. */
export async function checkApiReachability(): Promise<void> {
  if (isCheckRunning) return;
  isCheckRunning = true;
  try {
    const request = new Request(`${API_URL}/health`);
    setApiReachable((await fetchWithTimeout(request, HEALTH_CHECK_TIMEOUT_MS)).ok);
  } catch {
    setApiReachable(false);
  } finally {
    isCheckRunning = false;
  }
}

/** Follows the network and the app's foreground state. Returns a function that stops it. */
export function startConnectivityMonitor(): () => void {
  // NetInfo would otherwise probe a public host, and a hospital network may have no internet.
  configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = addEventListener(({ isConnected }) => {
    hasNetwork = isConnected !== false;
    onlineManager.setOnline(hasNetwork && isApiReachable);
    recheckUnreachableApi();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
  });
  const recheckInterval = setInterval(recheckUnreachableApi, HEALTH_CHECK_INTERVAL_MS);

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    clearInterval(recheckInterval);
  };
}

function recheckUnreachableApi(): void {
  if (hasNetwork && !isApiReachable) void checkApiReachability();
}
