import type { SkCanvas } from '@shopify/react-native-skia';
import type { CharacterState } from '../animation/evaluate-character';
import { IDENTITY_MATRIX, type Matrix } from '../geometry/matrix';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import { drawEyes, drawMouth } from './draw-face';
import { createSkinVertices, drawSkinnedBitmap } from './draw-skinned-bitmap';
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

function drawLayers(
  canvas: SkCanvas,
  state: CharacterState,
  images: LoadedImages,
): void {
  const skinVertices = createSkinVertices(state, images);
  for (const layer of state.character.layers) {
    const { bitmap } = layer;
    if (!layer.visible || bitmap === null) {
      continue;
    }
    const paint = createLayerPaint(layer.opacity, layer.blend);
    if (layer.binding === 'skinned' && skinVertices !== null) {
      drawSkinnedBitmap(canvas, skinVertices, bitmap, images, paint);
    } else {
      drawWithMatrix(canvas, getBoneMatrix(state, layer.boneId), () =>
        drawArtwork(canvas, bitmap, images, paint),
      );
    }
    paint.dispose();
  }
  skinVertices?.dispose();
}

export function drawDrawnCharacter(
  canvas: SkCanvas,
  state: CharacterState,
  images: LoadedImages,
): void {
  const { eyes, mouth } = state.character;
  drawLayers(canvas, state, images);
  if (mouth !== null) {
    drawWithMatrix(canvas, getBoneMatrix(state, mouth.boneId), () =>
      drawMouth(canvas, mouth, state.mouthShape, images),
    );
  }
  if (eyes !== null) {
    drawWithMatrix(canvas, getBoneMatrix(state, eyes.boneId), () =>
      drawEyes(canvas, eyes, state.isBlinking, images),
    );
  }
}
