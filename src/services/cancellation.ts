/** Thrown by work whose `AbortSignal` has aborted. */
export class CancelledError extends Error {}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new CancelledError('signal was aborted');
  }
}
