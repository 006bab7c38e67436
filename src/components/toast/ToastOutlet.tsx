import { createContext, useContext, useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { Toast, type ToastContent } from './Toast';

export interface VisibleToast {
  content: ToastContent;
  /** The outlets that were mounted when the toast was shown, topmost first. */
  outletIds: string[];
  dismissToast: () => void;
}

export const VisibleToastContext = createContext<VisibleToast | undefined>(
  undefined,
);

const outletStore = createStore(() => ({ outletIds: [] as string[] }));

/** Returns the ids of the mounted outlets, topmost first. */
export function listOutletIds(): string[] {
  return outletStore.getState().outletIds;
}

/**
 * A modal is a separate native window, so the app and each modal have their own outlet.
 * A toast appears in the topmost one, and moves to the next when that modal closes.
 */
export function ToastOutlet(): React.JSX.Element | null {
  const outletId = useId();
  const toast = useContext(VisibleToastContext);
  const activeOutletId = useStore(outletStore, ({ outletIds }) =>
    toast?.outletIds.find(id => outletIds.includes(id)),
  );

  // A layout effect registers the outlet before any effect can show a toast.
  useLayoutEffect(() => {
    outletStore.setState({ outletIds: [outletId, ...listOutletIds()] });
    return () =>
      outletStore.setState({
        outletIds: listOutletIds().filter(id => id !== outletId),
      });
  }, [outletId]);

  return toast && activeOutletId === outletId ? (
    <Toast {...toast.content} onDismiss={toast.dismissToast} />
  ) : null;
}
