import { createId } from '../../project/create-id';
import { LimitExceededError } from '../../project/limits';
import {
  insertAtIndex,
  moveToIndex,
  removeById,
  updateById,
} from '../../project/list-operations';
import type { Layer } from '../../project/schema/layer';
import { blendRasters } from '../raster/paint-raster';
import type { RasterStore } from '../raster/raster-store';
import {
  type DrawingDocument,
  type DrawingEdit,
  type DrawingLayer,
  getActiveIndex,
  getActiveLayer,
  getRaster,
  replaceRasters,
  setActiveRaster,
} from './drawing-document';
import { readRaster } from './layer-memory';

export type LayerChanges = Partial<
  Pick<Layer, 'name' | 'opacity' | 'blend' | 'visible'>
>;

export function canAddLayer({
  layers,
  maxLayerCount,
}: DrawingDocument): boolean {
  return layers.length < maxLayerCount;
}

/** Inserts `layer` in front of the active layer and activates it. */
export function addLayer(
  drawing: DrawingDocument,
  layer: DrawingLayer,
): DrawingEdit {
  if (!canAddLayer(drawing)) {
    throw new LimitExceededError(
      'layerCount',
      drawing.layers.length + 1,
      drawing.maxLayerCount,
    );
  }
  return {
    layers: insertAtIndex(drawing.layers, getActiveIndex(drawing) + 1, layer),
    activeLayerId: layer.id,
  };
}

/** The copy keeps the active layer's binding or track. */
export function copyActiveLayer(
  drawing: DrawingDocument,
  name: string,
): DrawingLayer {
  return { ...getActiveLayer(drawing), id: createId(), name };
}

export function duplicateLayer(
  drawing: DrawingDocument,
  name: string,
): DrawingEdit {
  const copy = copyActiveLayer(drawing, name);
  return {
    ...addLayer(drawing, copy),
    rasters: replaceRasters(drawing.rasters, [copy.id, getRaster(drawing)]),
  };
}

/** Deletes the active layer. The only layer is cleared instead. */
export function deleteLayer(drawing: DrawingDocument): DrawingEdit {
  if (drawing.layers.length === 1) {
    return setActiveRaster(drawing, null);
  }
  const layers = removeById(drawing.layers, drawing.activeLayerId);
  return {
    ...setActiveRaster(drawing, null),
    layers,
    activeLayerId: layers[Math.max(0, getActiveIndex(drawing) - 1)].id,
  };
}

export function updateLayer(
  drawing: DrawingDocument,
  layerId: string,
  changes: LayerChanges,
): DrawingEdit {
  return {
    layers: updateById(drawing.layers, layerId, layer => ({
      ...layer,
      ...changes,
    })),
  };
}

export function moveLayer(
  { layers }: DrawingDocument,
  layerId: string,
  toIndex: number,
): DrawingEdit {
  const fromIndex = layers.findIndex(layer => layer.id === layerId);
  return fromIndex === toIndex || toIndex < 0 || toIndex >= layers.length
    ? {}
    : { layers: moveToIndex(layers, fromIndex, toIndex) };
}

/** Merging a hidden layer would reveal or discard its pixels. */
export function canMergeDown(drawing: DrawingDocument): boolean {
  const index = getActiveIndex(drawing);
  return (
    index > 0 &&
    drawing.layers[index].visible &&
    drawing.layers[index - 1].visible
  );
}

/** Merges the active layer into the one behind it, which keeps its id and blend mode. Both opacities go into the pixels. */
export async function mergeLayerDown(
  drawing: DrawingDocument,
  rasterStore: RasterStore,
): Promise<DrawingEdit> {
  if (!canMergeDown(drawing)) {
    return {};
  }
  const upper = getActiveLayer(drawing);
  const lower = drawing.layers[getActiveIndex(drawing) - 1];
  const merged = blendRasters(
    blendRasters(null, await readRaster(drawing, lower.id, rasterStore), lower),
    getRaster(drawing),
    upper,
  );
  return {
    layers: updateById(
      removeById(drawing.layers, upper.id),
      lower.id,
      layer => ({ ...layer, opacity: 1 }),
    ),
    rasters: replaceRasters(
      drawing.rasters,
      [upper.id, null],
      [lower.id, merged],
    ),
    activeLayerId: lower.id,
  };
}

/** Does nothing if an earlier edit in the queue has removed the layer. */
export function activateLayer(
  { layers }: DrawingDocument,
  layerId: string,
): DrawingEdit {
  return layers.some(layer => layer.id === layerId)
    ? { activeLayerId: layerId }
    : {};
}
