const SERVER_PORT = 8080;

/** `npm run dev` starts the sync server on the host that serves `bundleUrl`. */
export function getDevServerUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${SERVER_PORT}`;
}
