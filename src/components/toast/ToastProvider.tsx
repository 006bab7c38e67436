import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  listOutletIds,
  ToastOutlet,
  type VisibleToast,
  VisibleToastContext,
} from './ToastOutlet';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext, type ToastControls } from './useToast';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

interface ToastProviderProps {
  children: ReactNode;
}

/** Shows the newest toast. It replaces a timed toast, and covers a persistent one until it ends. */
export function ToastProvider({
  children,
}: ToastProviderProps): React.JSX.Element {
  const [toasts, setToasts] = useState<VisibleToast[]>([]);
  const visibleToast = toasts.at(-1);
  useAnnouncement(visibleToast?.content.message);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: content => {
        const outletIds = listOutletIds();
        const dismissToast = (): void =>
          setToasts(current =>
            current.filter(toast => toast.content !== content),
          );
        setToasts(current => [
          ...current.filter(
            toast =>
              toast.content.isPersistent &&
              toast.content.message !== content.message,
          ),
          { content, outletIds, dismissToast },
        ]);
        return dismissToast;
      },
    }),
    [],
  );

  useEffect(() => {
    if (visibleToast && !visibleToast.content.isPersistent) {
      const timer = setTimeout(
        visibleToast.dismissToast,
        visibleToast.content.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [visibleToast]);

  return (
    <ToastContext value={controls}>
      <VisibleToastContext value={visibleToast}>
        {children}
        <ToastOutlet />
      </VisibleToastContext>
    </ToastContext>
  );
}
