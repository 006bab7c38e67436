import type { SkCanvas } from '@shopify/react-native-skia';
import type { CharacterState } from '../animation/evaluate-character';
import { getPuppet } from '../catalog/puppets';
import { drawDrawnCharacter } from './draw-drawn-character';
import { drawPuppet } from './draw-puppet';
import { createLayerPaint } from './layer-paint';
import type { LoadedImages } from './render-resources';

/**
 * Draws a character in its own space, as one group: its layers blend with each
 * other but not with the scene, and overlapping parts fade together.
 */
export function drawCharacter(
  canvas: SkCanvas,
  state: CharacterState,
  images: LoadedImages,
  opacity = 1,
): void {
  const { puppetId, layers } = state.character;
  if (opacity < 1 || layers.some(layer => layer.blend !== 'normal')) {
    const paint = createLayerPaint(opacity);
    canvas.saveLayer(paint);
    paint.dispose();
  } else {
    canvas.save();
  }
  if (puppetId === null) {
    drawDrawnCharacter(canvas, state, images);
  } else {
    drawPuppet(canvas, getPuppet(puppetId), state, images);
  }
  canvas.restore();
}
