/** Supplies the access token of one session. */
export interface Authorizer {
  /** Aborted when the session ends. */
  readonly signal: AbortSignal;
  /** Calls `sendRequest`, and once more with a refreshed token if it rejects with a 401. */
  authorizeRequest<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result>;
}

export function createBearerHeaders(
  accessToken: string,
): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}
