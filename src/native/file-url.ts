export function convertPathToUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns a plain path unchanged: some libraries return a URL on one platform only. */
export function convertUrlToPath(url: string): string {
  return url.startsWith('file://')
    ? decodeURIComponent(url.slice('file://'.length))
    : url;
}
