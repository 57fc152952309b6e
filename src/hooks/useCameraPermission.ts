import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { useAdapters } from './useAdapters';
import type { PermissionStatus } from '../types/adapters';

export interface CameraPermission {
  /** Null until the phone has answered. */
  status: PermissionStatus | null;
  /** Asks again, or opens the phone's settings if it no longer asks. */
  requestAgain: () => void;
}

/** Asks for the camera on mount, and checks again when the user returns from the settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    void camera.requestPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [camera]);

  function requestAgain(): void {
    if (status === 'blocked') void Linking.openSettings();
    else void camera.requestPermission().then(setStatus);
  }

  return { status, requestAgain };
}
