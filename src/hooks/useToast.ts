import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  /** Confirms a finished action, with a haptic. */
  showSuccess: (message: string) => void;
  /** Reports a failed action that has no form to show its error in. */
  showError: (message: string) => void;
}

export const ToastContext = createContext<Toast | null>(null);

export function useToast(): Toast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
