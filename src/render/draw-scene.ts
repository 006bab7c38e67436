import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import type {
  EvaluatedNode,
  EvaluatedScene,
} from '../animation/evaluate-scene';
import { getProp } from '../catalog/props';
import { convertToRowMajor } from '../geometry/matrix';
import { convertToRect } from '../geometry/rect';
import { getSceneSize } from '../project/scene-size';
import type { Sprite } from '../catalog/artwork-types';
import type { Bitmap, SceneLayer } from '../project/schema/layer';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import { drawBackground } from './draw-background';
import { drawBubble } from './draw-bubble';
import { drawCharacter } from './draw-character';
import { createLayerPaint } from './layer-paint';
import type { LoadedImages, RenderResources } from './render-resources';

export function getLayerArtwork(layer: SceneLayer): Sprite | Bitmap | null {
  return layer.propId === null ? layer.bitmap : getProp(layer.propId).sprite;
}

function drawSceneLayer(
  canvas: SkCanvas,
  layer: SceneLayer,
  images: LoadedImages,
  opacity: number,
): void {
  const artwork = getLayerArtwork(layer);
  if (layer.visible && artwork !== null) {
    const paint = createLayerPaint(layer.opacity * opacity, layer.blend);
    drawArtwork(canvas, artwork, images, paint);
    paint.dispose();
  }
}

/** Draws a node in scene space. */
export function drawNode(
  canvas: SkCanvas,
  node: EvaluatedNode,
  images: LoadedImages,
): void {
  drawWithMatrix(canvas, node.matrix, () => {
    if (node.kind === 'character') {
      drawCharacter(canvas, node.state, images, node.opacity);
    } else {
      drawSceneLayer(canvas, node.layer, images, node.opacity);
    }
  });
}

/** Draws one frame into the rectangle from the origin to the scene's size. The stage and every export call it. */
export function drawScene(
  canvas: SkCanvas,
  scene: EvaluatedScene,
  resources: RenderResources,
): void {
  canvas.save();
  canvas.clipRect(
    convertToRect(getSceneSize(scene.aspect)),
    ClipOp.Intersect,
    false,
  );
  canvas.concat(convertToRowMajor(scene.cameraMatrix));
  if (scene.background !== null) {
    drawBackground(canvas, scene.background, scene.aspect, resources.images);
  }
  for (const node of scene.nodes) {
    drawNode(canvas, node, resources.images);
  }
  for (const bubble of scene.bubbles) {
    drawBubble(canvas, bubble, resources);
  }
  canvas.restore();
}
