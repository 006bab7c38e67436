// Keeps the pixels of a drawing's layers within a memory budget. Layers that do
// not fit are held as reduced rasters, and are read from disk when an edit needs them.
import type { Size } from '../../geometry/rect';
import type { Bitmap } from '../../project/schema/layer';
import { isRaster, type LayerRaster, type Raster } from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import {
  type DrawingDocument,
  getActiveIndex,
  replaceRasters,
} from './drawing-document';

/** Holds one 2560x2560 layer and the previews of 29 others. */
export const LAYER_BUDGET_BYTES = 96_000_000;

type RasterSources = ReadonlyMap<string, LayerRaster | Bitmap>;

function getByteLength({ width, height }: Size): number {
  return width * height * Uint32Array.BYTES_PER_ELEMENT;
}

/** Selects the active layer, and then each layer that fits in `budgetBytes`, nearest first. */
function selectFullLayerIds(
  drawing: DrawingDocument,
  sources: RasterSources,
  rasterStore: RasterStore,
  budgetBytes: number,
): Set<string> {
  const activeIndex = getActiveIndex(drawing);
  const getDistance = (layerId: string): number =>
    Math.abs(
      drawing.layers.findIndex(({ id }) => id === layerId) - activeIndex,
    );
  const candidates = [...sources]
    .map(([layerId, { bounds }]) => ({
      layerId,
      distance: getDistance(layerId),
      fullBytes: getByteLength(bounds),
      previewBytes: getByteLength(rasterStore.getPreviewSize(bounds)),
    }))
    .sort((first, second) => first.distance - second.distance);

  let totalBytes = candidates.reduce(
    (sum, { previewBytes }) => sum + previewBytes,
    0,
  );
  const layerIds = new Set<string>();
  for (const { layerId, distance, fullBytes, previewBytes } of candidates) {
    const extraBytes = fullBytes - previewBytes;
    if (distance === 0 || totalBytes + extraBytes <= budgetBytes) {
      layerIds.add(layerId);
      totalBytes += extraBytes;
    }
  }
  return layerIds;
}

/** Loads or reduces each of `sources` to fit `budgetBytes`. Returns `drawing` itself if no raster changes. */
export async function fitRasters(
  drawing: DrawingDocument,
  sources: RasterSources,
  rasterStore: RasterStore,
  budgetBytes: number,
): Promise<DrawingDocument> {
  const fullLayerIds = selectFullLayerIds(
    drawing,
    sources,
    rasterStore,
    budgetBytes,
  );
  let { rasters } = drawing;
  for (const [layerId, source] of sources) {
    const raster = fullLayerIds.has(layerId)
      ? await rasterStore.loadRaster(source)
      : await rasterStore.reduceRaster(source);
    if (raster !== rasters.get(layerId)) {
      rasters = replaceRasters(rasters, [layerId, raster]);
    }
  }
  return rasters === drawing.rasters ? drawing : { ...drawing, rasters };
}

/** Returns `drawing` with the layer `layerId` at full resolution. */
export async function loadLayer(
  drawing: DrawingDocument,
  layerId: string,
  rasterStore: RasterStore,
): Promise<DrawingDocument> {
  const source = drawing.rasters.get(layerId);
  if (source === undefined || isRaster(source)) {
    return drawing;
  }
  const raster = await rasterStore.loadRaster(source);
  return {
    ...drawing,
    rasters: replaceRasters(drawing.rasters, [layerId, raster]),
  };
}

/** Returns the exact pixels of any layer, or null if it is blank. */
export async function readRaster(
  drawing: DrawingDocument,
  layerId: string,
  rasterStore: RasterStore,
): Promise<Raster | null> {
  const source = drawing.rasters.get(layerId);
  return source === undefined ? null : rasterStore.loadRaster(source);
}
