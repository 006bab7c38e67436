import { createContext, useContext, useEffect, useId, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

/** The modals that share a presenter, in order of request. Only the first is on screen. */
type ModalQueue = StoreApi<{ modalIds: string[] }>;

export function createModalQueue(): ModalQueue {
  return createStore(() => ({ modalIds: [] as string[] }));
}

export const ModalQueueContext = createContext(createModalQueue());

interface ModalPresentation {
  /** True from the start of the opening animation until `endPresentation`. */
  isPresented: boolean;
  endPresentation: () => void;
}

/**
 * Delays a modal until its siblings are dismissed: an iOS view controller
 * ignores a request to present while it is presenting or dismissing another.
 */
export function useModalPresentation(isVisible: boolean): ModalPresentation {
  const queue = useContext(ModalQueueContext);
  const modalId = useId();
  const [isPresented, setIsPresented] = useState(false);
  const isFirst = useStore(queue, ({ modalIds }) => modalIds[0] === modalId);
  const isQueued = isVisible || isPresented;

  useEffect(() => {
    if (isQueued) {
      queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
      return () =>
        queue.setState(({ modalIds }) => ({
          modalIds: modalIds.filter(id => id !== modalId),
        }));
    }
  }, [isQueued, modalId, queue]);

  if (isVisible && isFirst && !isPresented) {
    setIsPresented(true);
  }
  return { isPresented, endPresentation: () => setIsPresented(false) };
}
