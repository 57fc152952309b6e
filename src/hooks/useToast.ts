import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  /** Confirms a finished action, with a haptic. */
  showSuccess: (message: string) => void;
  /** Reports a failed action that has no form to show its error in. */
  showError: (message: string) => void;
}

export const ToastContext = createContext<Toast | null>(null);
export const SetToastOffsetContext = createContext<((offset: number) => void) | null>(null);

export function useToast(): Toast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Keeps toasts above the footer of the calling screen while that screen is focused. */
export function useToastOffset(footerHeight: number): void {
  const setOffset = useRequiredContext(SetToastOffsetContext, 'SetToastOffsetContext');
  useFocusEffect(
    useCallback(() => {
      setOffset(footerHeight);
      return () => setOffset(0);
    }, [footerHeight, setOffset]),
  );
}
