import { ApiError, NetworkError } from '../api/api-error';
import { type Session, SignedOutError } from '../auth/session';
import { getRetryDelayMs } from './backoff';

/** Keeps a WebSocket connected, and calls `onChange` for each notification. Returns the function that stops it. */
export function watchServer(
  session: Session,
  onChange: () => void,
): () => void {
  const controller = new AbortController();
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function connectSocket(): Promise<void> {
    try {
      await session.watchChanges({
        signal: controller.signal,
        onChange: () => {
          failureCount = 0;
          onChange();
        },
      });
    } catch (error) {
      if (!(
        error instanceof ApiError ||
        error instanceof NetworkError ||
        error instanceof SignedOutError
      )) {
        throw error;
      }
    } finally {
      if (!controller.signal.aborted) {
        failureCount += 1;
        reconnectTimer = setTimeout(
          connectSocket,
          getRetryDelayMs(failureCount),
        );
      }
    }
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    controller.abort();
  };
}
