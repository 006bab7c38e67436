import { Skia } from '@shopify/react-native-skia';
import type { Bitmap } from '../../project/schema/layer';
import type { ImageCodec } from '../../services/image-codec';
import type { BlobStore } from '../../storage/blob-store';
import { createRasterImage } from './paint-raster';
import { expandToPixels } from './pixel-rect';
import type { Raster } from './raster';
import { readPixels } from '../../render/surface';

/** Converts between rasters and stored PNGs, without loss. */
export class RasterStore {
  /** A raster that was loaded or saved is not encoded again. */
  private readonly bitmaps = new WeakMap<Raster, Bitmap>();

  constructor(
    private readonly imageCodec: ImageCodec,
    private readonly blobs: Pick<BlobStore, 'putBytes' | 'readBytes'>,
  ) {}

  async saveRaster(raster: Raster): Promise<Bitmap> {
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

  async loadRaster(bitmap: Bitmap): Promise<Raster> {
    const bounds = expandToPixels(bitmap.bounds, 0);
    const data = Skia.Data.fromBytes(await this.blobs.readBytes(bitmap.file));
    const image = await this.imageCodec
      .decodeImage(data, bounds)
      .finally(() => data.dispose());
    const raster = { bounds, pixels: readPixels(image, bounds) };
    image.dispose();
    this.bitmaps.set(raster, bitmap);
    return raster;
  }
}
