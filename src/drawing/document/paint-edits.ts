import { type FillOptions, fillRaster } from '../fill/fill-raster';
import { TimeSlicer } from '../../render/time-slicer';
import { blendRasters, paintRaster } from '../raster/paint-raster';
import { uniteRects } from '../raster/pixel-rect';
import type { Raster } from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import type { FinishedStroke } from '../stroke/live-stroke';
import {
  type DrawingDocument,
  type DrawingEdit,
  getRaster,
  setActiveRaster,
} from './drawing-document';
import { readRaster } from './layer-memory';

/** Paints a stroke onto the active layer. */
export function applyStroke(
  drawing: DrawingDocument,
  { picture, dirtyRects }: FinishedStroke,
): DrawingEdit {
  if (dirtyRects.length === 0) {
    return {};
  }
  const raster = paintRaster(getRaster(drawing), dirtyRects, canvas =>
    canvas.drawPicture(picture),
  );
  return setActiveRaster(drawing, raster, dirtyRects.reduce(uniteRects));
}

/** Fills the active layer up to the lines of all visible layers. */
export async function applyFill(
  drawing: DrawingDocument,
  options: FillOptions,
  rasterStore: RasterStore,
): Promise<DrawingEdit> {
  const slicer = new TimeSlicer();
  let lower: Raster | null = null;
  let visible: Raster | null = null;
  for (const layer of drawing.layers) {
    if (layer.visible) {
      const raster = await readRaster(drawing, layer.id, rasterStore);
      visible = blendRasters(visible, raster, layer);
    }
    if (layer.id === drawing.activeLayerId) {
      lower = visible;
    }
    if (slicer.isSliceOver()) {
      await slicer.yieldThread();
    }
  }
  const sources = {
    canvasSize: drawing.canvasSize,
    active: getRaster(drawing),
    lower,
    visible,
  };
  const { raster, dirtyRect } = await fillRaster(sources, options, slicer);
  return setActiveRaster(drawing, raster, dirtyRect);
}
