import type { Schemas } from './api-types';

/** A request that got no response. The server may still have processed it. */
export class NetworkError extends Error {}

/** A response with an error status. */
export class ApiError extends Error {
  /** Empty if the response had no JSON body, as from a proxy or for HEAD. */
  readonly body: Partial<Schemas['ErrorBody']>;

  constructor(
    readonly status: number,
    responseBody: unknown,
  ) {
    super(
      `response has status ${status} and body ${JSON.stringify(responseBody)}`,
    );
    this.body = typeof responseBody === 'object' ? { ...responseBody } : {};
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
