import type { Rect, Size } from '../../geometry/rect';
import { getById } from '../../project/list-operations';
import type { CharacterLayer, SceneLayer } from '../../project/schema/layer';
import { isRaster, type LayerRaster, type Raster } from '../raster/raster';
import type { SelectionFrame } from '../tools/selection-frame';

/** A project layer with its binding or track. Its `bitmap` is read once, into `rasters`. */
export type DrawingLayer = CharacterLayer | SceneLayer;

/** Every transform starts again from `content`, so repeated ones do not blur it. */
export interface Selection {
  frame: SelectionFrame;
  /** The selected pixels, where they were lifted. */
  content: Raster;
  /** The active layer without them. */
  remainder: Raster | null;
}

export interface DrawingDocument {
  canvasSize: Size;
  maxLayerCount: number;
  /** Back to front, and never empty. */
  layers: readonly DrawingLayer[];
  /** By layer id. A blank layer has no entry. The active layer is never reduced. */
  rasters: ReadonlyMap<string, LayerRaster>;
  activeLayerId: string;
  selection: Selection | null;
  /** The newest stroke that `rasters` includes. The canvas shows later ones itself. */
  lastStrokeId: number;
}

/** An edit that sets `layers` or `rasters` is one undo step. An edit without `selection` clears it. */
export interface DrawingEdit extends Partial<DrawingDocument> {
  /** Contains every changed pixel. Without it, the history keeps each changed raster whole. */
  dirtyRect?: Rect;
  /** Consecutive edits of layer properties with the same `mergeId` are one undo step. */
  mergeId?: string;
}

export function createDrawingDocument(
  canvasSize: Size,
  layers: readonly DrawingLayer[],
): DrawingDocument {
  return {
    canvasSize,
    maxLayerCount: layers.length,
    layers,
    rasters: new Map(),
    activeLayerId: layers[layers.length - 1].id,
    selection: null,
    lastStrokeId: 0,
  };
}

export function getActiveLayer({
  layers,
  activeLayerId,
}: DrawingDocument): DrawingLayer {
  return getById(layers, activeLayerId);
}

export function getActiveIndex({
  layers,
  activeLayerId,
}: DrawingDocument): number {
  return layers.findIndex(layer => layer.id === activeLayerId);
}

/** The layer must not be reduced. `readRaster` reads any layer. */
export function getRaster(
  drawing: DrawingDocument,
  layerId = drawing.activeLayerId,
): Raster | null {
  const raster = drawing.rasters.get(layerId) ?? null;
  if (raster !== null && !isRaster(raster)) {
    throw new Error(`layerId ${layerId} is not loaded at full resolution`);
  }
  return raster;
}

/** Returns `rasters` with `changes` applied. Null makes a layer blank. */
export function replaceRasters(
  rasters: ReadonlyMap<string, LayerRaster>,
  ...changes: [layerId: string, raster: LayerRaster | null][]
): ReadonlyMap<string, LayerRaster> {
  const result = new Map(rasters);
  for (const [layerId, raster] of changes) {
    if (raster === null) {
      result.delete(layerId);
    } else {
      result.set(layerId, raster);
    }
  }
  return result;
}

export function setActiveRaster(
  drawing: DrawingDocument,
  raster: Raster | null,
  dirtyRect?: Rect,
): DrawingEdit {
  return raster === getRaster(drawing)
    ? {}
    : {
        rasters: replaceRasters(drawing.rasters, [
          drawing.activeLayerId,
          raster,
        ]),
        dirtyRect,
      };
}
