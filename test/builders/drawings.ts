import type { SkCanvas } from '@shopify/react-native-skia';
import { createHash } from 'node:crypto';
import {
  createDrawingDocument,
  type DrawingDocument,
  replaceRasters,
} from '../../src/drawing/document/drawing-document';
import {
  getPixel,
  type Raster,
  trimRaster,
} from '../../src/drawing/raster/raster';
import { RasterStore } from '../../src/drawing/raster/raster-store';
import { renderPixels } from '../../src/render/surface';
import type { StrokeStyle } from '../../src/drawing/stroke/live-stroke';
import { interpolatePoint, type Point } from '../../src/geometry/point';
import type { Rect } from '../../src/geometry/rect';
import { createCharacterLayer } from '../../src/project/create-node';
import type { CharacterLayer } from '../../src/project/schema/layer';
import { drawRoundedRect } from '../../src/render/draw-shapes';
import { openStorage } from '../../src/storage/storage';
import { createFakeServices } from '../fakes/create-fake-services';

export const CANVAS_RECT: Rect = { x: 0, y: 0, width: 400, height: 300 };

export const INK_STYLE: StrokeStyle = {
  brushName: 'ink',
  color: '#000000',
  size: 20,
  opacity: 1,
  stabilization: 0,
  isSymmetric: false,
};

export function buildRasterStore(
  services = createFakeServices(),
  maxPreviewPixelCount?: number,
): RasterStore {
  const storage = openStorage(services.fileSystem);
  return new RasterStore(
    services.imageCodec,
    {
      putBytes: async (bytes, type) =>
        (await storage).blobs.putBytes(bytes, type),
      readBytes: async file => (await storage).blobs.readBytes(file),
    },
    maxPreviewPixelCount,
  );
}

export function renderRaster(
  draw: (canvas: SkCanvas) => void,
  bounds = CANVAS_RECT,
): Raster {
  const raster = { bounds, pixels: renderPixels(bounds, draw) };
  return trimRaster(raster) ?? raster;
}

export function buildSolidRaster(rect: Rect, color: string): Raster {
  return renderRaster(
    canvas => drawRoundedRect(canvas, rect, 0, { color }),
    rect,
  );
}

/** Returns a drawing with one layer per raster, back to front. Their ids are `layer0`, `layer1` and so on. */
export function buildDrawing(
  rasters: (Raster | null)[],
  properties: Partial<CharacterLayer>[] = [],
): DrawingDocument {
  const layers = rasters.map((_, index) => ({
    ...createCharacterLayer(`Layer ${index}`),
    id: `layer${index}`,
    ...properties[index],
  }));
  return {
    ...createDrawingDocument(CANVAS_RECT, layers),
    maxLayerCount: 30,
    rasters: replaceRasters(
      new Map(),
      ...layers.map((layer, index): [string, Raster | null] => [
        layer.id,
        rasters[index],
      ]),
    ),
  };
}

export function buildLine(from: Point, to: Point, stepCount = 30): Point[] {
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoint(from, to, index / stepCount),
  );
}

/** Returns premultiplied red, green, blue and alpha. */
export function getChannels(
  raster: Raster | null,
  x: number,
  y: number,
): number[] {
  return [0, 8, 16, 24].map(shift => (getPixel(raster, x, y) >>> shift) & 0xff);
}

export function getAlpha(raster: Raster | null, x: number, y: number): number {
  return getPixel(raster, x, y) >>> 24;
}

export function listPixelPoints({ x, y, width, height }: Rect): Point[] {
  return Array.from({ length: width * height }, (_, index) => ({
    x: x + (index % width),
    y: y + Math.floor(index / width),
  }));
}

export function listAlphas(raster: Raster | null, rect: Rect): number[] {
  return listPixelPoints(rect).map(({ x, y }) => getAlpha(raster, x, y));
}

/** Equal digests mean equal bounds and pixels. */
export function hashRaster(raster: Raster | null): string | null {
  return (
    raster &&
    createHash('sha1')
      .update(JSON.stringify(raster.bounds))
      .update(raster.pixels)
      .digest('hex')
  );
}
