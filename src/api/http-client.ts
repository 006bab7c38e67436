import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { ApiError, NetworkError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

/** Its requests reject with `ApiError` or `NetworkError`. */
export function createHttpClient(serverUrl: string): AxiosInstance {
  const httpClient = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });
  httpClient.interceptors.response.use(
    undefined,
    ({ response, message }: AxiosError) => {
      throw response
        ? new ApiError(response.status, response.data)
        : new NetworkError(message);
    },
  );
  return httpClient;
}
