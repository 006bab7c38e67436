import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Toast, type ToastContent } from './Toast';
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
  const [toasts, setToasts] = useState<ToastContent[]>([]);
  const visibleToast = toasts.at(-1);

  const dismissToast = useCallback(
    (dismissed: ToastContent) =>
      setToasts(current => current.filter(toast => toast !== dismissed)),
    [],
  );
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: content => {
        setToasts(current => [
          ...current.filter(
            toast => toast.isPersistent && toast.message !== content.message,
          ),
          content,
        ]);
        return () => dismissToast(content);
      },
    }),
    [dismissToast],
  );

  useEffect(() => {
    if (visibleToast && !visibleToast.isPersistent) {
      const timer = setTimeout(
        () => dismissToast(visibleToast),
        visibleToast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [dismissToast, visibleToast]);

  return (
    <ToastContext value={controls}>
      {children}
      {visibleToast && (
        <Toast {...visibleToast} onDismiss={() => dismissToast(visibleToast)} />
      )}
    </ToastContext>
  );
}
