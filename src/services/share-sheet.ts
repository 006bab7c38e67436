export interface ShareSheet {
  /**
   * `path` must be in the cache directory, the only one that Android exposes to other apps. The
   * receiver sees its last segment as the file name. Dismissing the sheet resolves.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
