/** Requires the gallery permission. The media type is taken from the file extension. */
export interface Gallery {
  saveFile(path: string, albumName?: string): Promise<void>;
}
