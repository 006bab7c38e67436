// The canvas shows each layer where it was drawn. These functions find what the stage adds to that.
import { createSceneLayer } from '../../project/create-node';
import { roundTransform } from '../../project/round-values';
import type { Aspect } from '../../project/schema/project';
import type { SceneNode } from '../../project/schema/scene';
import {
  type DrawingDocument,
  type DrawingLayer,
  getActiveIndex,
  getActiveLayer,
} from './drawing-document';
import { isDrawnLayer } from './drawing-target';
import { canMergeDown } from './layer-edits';

/** What the active layer exchanges for that of the layer behind it when it merges down. */
export type MergeConflict = 'keyframes' | 'transform' | 'binding' | 'depth';

/** Layers with equal results have the same transform on the stage at every frame. */
function serializePlacement(layer: DrawingLayer): string {
  if ('binding' in layer) {
    return layer.binding === 'rigid' ? `rigid:${layer.boneId}` : layer.binding;
  }
  const { constantValue, keyframes } = layer.transformTrack;
  return JSON.stringify([
    layer.isMirrored,
    keyframes.length > 0 ? keyframes : roundTransform(constantValue),
  ]);
}

function hasKeyframes(layer: DrawingLayer): boolean {
  return 'transformTrack' in layer && layer.transformTrack.keyframes.length > 0;
}

/** Returns null if merging down moves no artwork on the stage and deletes no animation. */
export function findMergeConflict(
  drawing: DrawingDocument,
  sceneNodes: readonly SceneNode[],
): MergeConflict | null {
  if (!canMergeDown(drawing)) {
    return null;
  }
  const upper = getActiveLayer(drawing);
  const lower = drawing.layers[getActiveIndex(drawing) - 1];
  if (serializePlacement(upper) === serializePlacement(lower)) {
    const nodeIndex = sceneNodes.findIndex(node => node.id === upper.id);
    return nodeIndex > 0 && !isDrawnLayer(sceneNodes[nodeIndex - 1])
      ? 'depth'
      : null;
  }
  if ('binding' in upper) {
    return 'binding';
  }
  return hasKeyframes(upper) ? 'keyframes' : 'transform';
}

/** Whether `deleteLayer` would delete keyframes. A drawing's only layer is cleared and keeps them. */
export function wouldDeleteKeyframes(drawing: DrawingDocument): boolean {
  return drawing.layers.length > 1 && hasKeyframes(getActiveLayer(drawing));
}

/** Whether the stage shows a scene layer with another transform than the canvas does. */
export function hasTransformedLayer(
  { layers }: DrawingDocument,
  aspect: Aspect,
): boolean {
  const canvasPlacement = serializePlacement(createSceneLayer('', aspect));
  return layers.some(
    layer =>
      'transformTrack' in layer &&
      serializePlacement(layer) !== canvasPlacement,
  );
}
