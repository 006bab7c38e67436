import type { Size } from '../geometry/rect';

/** A temporary copy that the caller deletes. HEIC is converted to a format that Skia decodes. */
export interface PickedImage extends Size {
  path: string;
}

export interface ImagePicker {
  /** Resolves to null if the user cancels. Rejects with `ImageDecodeError` if the file is unreadable. */
  pickImage(): Promise<PickedImage | null>;
}
