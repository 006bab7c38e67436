import { createContext, useContext } from 'react';
import type { ToastContent } from './Toast';

export interface ToastControls {
  /** Returns a function that dismisses this toast. */
  showToast: (content: ToastContent) => () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return controls;
}
