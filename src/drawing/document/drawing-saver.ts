import type { Editor } from '../../editor/editor';
import { createId } from '../../project/create-id';
import type { RasterStore } from '../raster/raster-store';
import type { DrawingDocument, DrawingLayer } from './drawing-document';
import type { DrawingTarget } from './drawing-target';

/** Returns the drawing's layers with their pixels stored as cropped PNGs. */
export async function saveLayers(
  drawing: DrawingDocument,
  rasterStore: RasterStore,
): Promise<DrawingLayer[]> {
  const layers: DrawingLayer[] = [];
  for (const layer of drawing.layers) {
    const raster = drawing.rasters.get(layer.id) ?? null;
    layers.push({
      ...layer,
      bitmap: raster && (await rasterStore.saveRaster(raster)),
    });
  }
  return layers;
}

/** Returns a function that saves a drawing into the active scene and selects it. All its saves are one undo step of the project. */
export function createDrawingSaver(
  editor: Editor,
  target: DrawingTarget,
  rasterStore: RasterStore,
): (drawing: DrawingDocument) => Promise<void> {
  const mergeId = createId();
  return async drawing => {
    const layers = await saveLayers(drawing, rasterStore);
    editor.editScene(scene => target.applyLayers(scene, layers), { mergeId });
    const nodeId = target.characterId ?? drawing.activeLayerId;
    if (editor.store.getState().scene.nodes.some(node => node.id === nodeId)) {
      editor.selectNode(nodeId);
    }
    // From here the project editor holds the change, and reports and retries a failure itself.
    await editor.flushChanges();
  };
}
