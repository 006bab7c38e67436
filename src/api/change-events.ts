import type { AxiosInstance } from 'axios';
import { ApiError } from './api-error';
import type { Schemas } from './api-types';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export interface ChangeEventOptions {
  /** Closes the socket. */
  signal: AbortSignal;
  /** Called on connecting, and after each commit to the account. */
  onChange(): void;
}

/** Resolves when the WebSocket closes. Rejects with a 401 if the server refuses `accessToken`. */
export function receiveChangeEvents(
  httpClient: AxiosInstance,
  accessToken: string,
  { signal, onChange }: ChangeEventOptions,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise((resolve, reject) => {
    const socket = new WebSocket(
      httpClient.getUri({ url: '/events' }).replace(/^http/, 'ws'),
    );
    const closeSocket = (): void => socket.close();
    const authentication: Schemas['EventsAuthentication'] = { accessToken };
    signal.addEventListener('abort', closeSocket);
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = onChange;
    socket.onerror = () => resolve();
    socket.onclose = ({ code }) => {
      signal.removeEventListener('abort', closeSocket);
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        reject(new ApiError(401, { code: 'unauthorized' }));
      } else {
        resolve();
      }
    };
  });
}
