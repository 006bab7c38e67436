import type { ThumbnailCapturer } from '../../../src/services/thumbnail-capturer';
import type { BrowserFileSystem } from './file-system';

export function createThumbnailCapturer(
  fileSystem: BrowserFileSystem,
): ThumbnailCapturer {
  return {
    async captureView(view, { width, height }) {
      const skiaCanvas =
        view instanceof Element && view.querySelector('canvas');
      if (!skiaCanvas) {
        throw new Error('view contains no canvas element');
      }
      const thumbnail = new OffscreenCanvas(width, height);
      thumbnail.getContext('2d')?.drawImage(skiaCanvas, 0, 0, width, height);
      return fileSystem.writeTemporaryFile(
        await thumbnail.convertToBlob({ type: 'image/jpeg' }),
        'jpg',
      );
    },
  };
}
