import { Skia } from '@shopify/react-native-skia';
import { convertToRect, type Rect, type Size } from '../../geometry/rect';
import type { Bitmap } from '../../project/schema/layer';
import type { ImageCodec } from '../../services/image-codec';
import type { BlobStore } from '../../storage/blob-store';
import { createRasterImage } from './paint-raster';
import { expandToPixels } from './pixel-rect';
import {
  isRaster,
  type LayerRaster,
  omitPreview,
  type Raster,
  type ReducedRaster,
} from './raster';
import { readPixels } from '../../render/surface';

const MAX_PREVIEW_PIXEL_COUNT = 768 * 768;

/** Converts between rasters and stored PNGs, without loss. */
export class RasterStore {
  /** A raster that was loaded or saved is not encoded again. */
  private readonly bitmaps = new WeakMap<Raster, Bitmap>();

  constructor(
    private readonly imageCodec: ImageCodec,
    private readonly blobs: Pick<BlobStore, 'putBytes' | 'readBytes'>,
    private readonly maxPreviewPixelCount = MAX_PREVIEW_PIXEL_COUNT,
  ) {}

  getPreviewSize({ width, height }: Size): Size {
    const scale = Math.min(
      1,
      Math.sqrt(this.maxPreviewPixelCount / (width * height)),
    );
    return {
      width: Math.ceil(width * scale),
      height: Math.ceil(height * scale),
    };
  }

  async saveRaster(raster: Raster | Bitmap): Promise<Bitmap> {
    if (!isRaster(raster)) {
      return omitPreview(raster);
    }
    let bitmap = this.bitmaps.get(raster);
    if (bitmap === undefined) {
      const image = createRasterImage(raster);
      const bytes = await this.imageCodec
        .encodeImage(image, 'png')
        .finally(() => image.dispose());
      bitmap = {
        file: await this.blobs.putBytes(bytes, 'png'),
        bounds: raster.bounds,
      };
      this.bitmaps.set(raster, bitmap);
    }
    return bitmap;
  }

  async loadRaster(source: Raster | Bitmap): Promise<Raster> {
    if (isRaster(source)) {
      return source;
    }
    const raster = await this.decodeRaster(
      source,
      expandToPixels(source.bounds, 0),
    );
    this.bitmaps.set(raster, omitPreview(source));
    return raster;
  }

  /** Saves `source` if it is not on disk yet. */
  async reduceRaster(source: LayerRaster | Bitmap): Promise<ReducedRaster> {
    if ('preview' in source) {
      return source;
    }
    const bitmap = await this.saveRaster(source);
    const previewRect = convertToRect(this.getPreviewSize(bitmap.bounds));
    return { ...bitmap, preview: await this.decodeRaster(bitmap, previewRect) };
  }

  /** Resamples the PNG to the size of `bounds`. */
  private async decodeRaster({ file }: Bitmap, bounds: Rect): Promise<Raster> {
    const data = Skia.Data.fromBytes(await this.blobs.readBytes(file));
    const image = await this.imageCodec
      .decodeImage(data, bounds)
      .finally(() => data.dispose());
    const pixels = readPixels(image, bounds);
    image.dispose();
    return { bounds, pixels };
  }
}
