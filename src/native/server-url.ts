/** Validates the `serverUrl` field of app.json. Returns null if it is unset. */
export function parseServerUrl(serverUrl?: string | null): string | null {
  if (!serverUrl) {
    return null;
  }
  if (!/^https:\/\/[^\s/]/.test(serverUrl)) {
    throw new Error(
      `serverUrl must be an https:// URL, received "${serverUrl}"`,
    );
  }
  return serverUrl.replace(/\/+$/, '');
}
