import { randomUUID } from 'node:crypto';
import { encodeRasterImage } from '../../src/native/image-operations';
import type { FileSystem } from '../../src/services/file-system';
import type { ThumbnailCapturer } from '../../src/services/thumbnail-capturer';
import { createFakeSurfaceFactory } from './fake-surface-factory';

/** Captures every view as a black JPEG. */
export function createFakeThumbnailCapturer(
  fileSystem: FileSystem,
): ThumbnailCapturer {
  return {
    async captureView(_view, size) {
      const image = createFakeSurfaceFactory()
        .createSurface(size)
        .makeImageSnapshot();
      const path = `${fileSystem.cacheDirectory}/${randomUUID()}.jpg`;
      await fileSystem.writeBytes(path, encodeRasterImage(image, 'jpg'));
      return path;
    },
  };
}
