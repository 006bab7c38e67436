export interface ShareSheet {
  /** The receiver sees the last segment of `path` as the file name. Dismissing the sheet resolves. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
