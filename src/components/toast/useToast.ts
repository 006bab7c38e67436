import { createContext } from 'react';
import { useRequiredContext } from '../../app/useRequiredContext';
import type { ToastContent } from './Toast';

export interface ToastControls {
  /** Returns a function that dismisses this toast. */
  showToast: (content: ToastContent) => () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, 'ToastContext');
}
