export const STORE_TIMEOUT_MS = 10_000;

/** Rejects if `request` is still pending after `STORE_TIMEOUT_MS`. Not for requests that wait for the user. */
export function applyStoreTimeout<Result>(
  request: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new Error(`store request timed out after ${STORE_TIMEOUT_MS} ms`),
        ),
      STORE_TIMEOUT_MS,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
