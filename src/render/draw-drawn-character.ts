import type { SkCanvas } from '@shopify/react-native-skia';
import type { CharacterState } from '../animation/evaluate-character';
import { IDENTITY_MATRIX, type Matrix } from '../geometry/matrix';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import { createLayerPaint } from './layer-paint';
import type { LoadedImages } from './render-resources';

/** Artwork without a bone follows the root. */
export function getBoneMatrix(
  { character, boneMatrices }: CharacterState,
  boneId: string | null,
): Matrix {
  const boneIndex = character.bones.findIndex(bone => bone.id === boneId);
  return boneMatrices[Math.max(0, boneIndex)] ?? IDENTITY_MATRIX;
}

export function drawDrawnCharacter(
  canvas: SkCanvas,
  state: CharacterState,
  images: LoadedImages,
): void {
  for (const { visible, bitmap, opacity, blend, boneId } of state.character
    .layers) {
    if (visible && bitmap !== null) {
      const paint = createLayerPaint(opacity, blend);
      drawWithMatrix(canvas, getBoneMatrix(state, boneId), () =>
        drawArtwork(canvas, bitmap, images, paint),
      );
      paint.dispose();
    }
  }
}
