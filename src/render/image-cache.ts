import type { SkData, SkImage } from '@shopify/react-native-skia';
import { Semaphore } from 'async-mutex';
import type { ImageCodec } from '../services/image-codec';
import type { ImageRequest } from './list-image-requests';
import {
  getImageId,
  type ImageId,
  type ImageSource,
  type LoadedImages,
} from './render-resources';

const DEFAULT_BUDGET_BYTES = 128 * 1024 * 1024;
/** Each decode briefly holds the full-size image. */
const MAX_CONCURRENT_DECODES = 2;

/** Its images stay valid until `releaseImages` is called. */
export interface ImageLease {
  images: LoadedImages;
  releaseImages(): void;
}

interface CacheEntry {
  image: Promise<SkImage>;
  byteLength: number;
  leaseCount: number;
}

export function getRequestKey({ source, size }: ImageRequest): string {
  return `${getImageId(source)}@${size.width}`;
}

/** Keeps the largest request for each image. */
function mergeRequests(requests: readonly ImageRequest[]): ImageRequest[] {
  const ascendingRequests = [...requests].sort(
    (first, second) => first.size.width - second.size.width,
  );
  return [
    ...new Map(
      ascendingRequests.map(request => [getImageId(request.source), request]),
    ).values(),
  ];
}

/** Decoded raster images. Past the byte budget, the least recently used unleased images are disposed. */
export class ImageCache {
  /** In order of last use. */
  private readonly entries = new Map<string, CacheEntry>();
  private readonly decodeSlots = new Semaphore(MAX_CONCURRENT_DECODES);

  constructor(
    private readonly imageCodec: ImageCodec,
    private readonly loadData: (source: ImageSource) => Promise<SkData>,
    private readonly budgetBytes = DEFAULT_BUDGET_BYTES,
  ) {}

  async acquireImages(requests: readonly ImageRequest[]): Promise<ImageLease> {
    const mergedRequests = mergeRequests(requests);
    const entries = mergedRequests.map(request => this.leaseEntry(request));
    const releaseImages = (): void => {
      entries.splice(0).forEach(entry => entry.leaseCount--);
      this.evictEntries();
    };
    try {
      const images = await Promise.all(entries.map(entry => entry.image));
      const imageIds = mergedRequests.map(request =>
        getImageId(request.source),
      );
      return {
        images: new Map<ImageId, SkImage>(
          imageIds.map((id, index) => [id, images[index]]),
        ),
        releaseImages,
      };
    } catch (error) {
      releaseImages();
      throw error;
    }
  }

  private leaseEntry(request: ImageRequest): CacheEntry {
    const requestKey = getRequestKey(request);
    const entry = this.entries.get(requestKey) ?? {
      image: this.decodeSlots.runExclusive(() => this.decodeImage(request)),
      byteLength: request.size.width * request.size.height * 4,
      leaseCount: 0,
    };
    entry.leaseCount++;
    this.entries.delete(requestKey);
    this.entries.set(requestKey, entry);
    return entry;
  }

  private async decodeImage(request: ImageRequest): Promise<SkImage> {
    try {
      const data = await this.loadData(request.source);
      return await this.imageCodec
        .decodeImage(data, request.size)
        .finally(() => data.dispose());
    } catch (error) {
      // A failure is not cached, so the next request retries.
      this.entries.delete(getRequestKey(request));
      throw error;
    }
  }

  private evictEntries(): void {
    let totalBytes = [...this.entries.values()].reduce(
      (sum, entry) => sum + entry.byteLength,
      0,
    );
    for (const [requestKey, entry] of this.entries) {
      if (totalBytes > this.budgetBytes && entry.leaseCount === 0) {
        totalBytes -= entry.byteLength;
        this.entries.delete(requestKey);
        // A decode that fails has no image to dispose, and acquireImages has reported it.
        entry.image.then(
          image => image.dispose(),
          () => {},
        );
      }
    }
  }
}
