import { type SkCanvas, Skia, TileMode } from '@shopify/react-native-skia';
import type { CharacterState } from '../animation/evaluate-character';
import type { Puppet, PuppetPart, Sprite } from '../catalog/artwork-types';
import { IDENTITY_MATRIX, type Matrix } from '../geometry/matrix';
import { getById } from '../project/list-operations';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import type { LoadedImages } from './render-resources';

const SHADOW_RADIUS_X = 145;
const SHADOW_RADIUS_Y = 28;
const SHADOW_COLORS = ['#24100C52', '#24100C45', '#24100C00'];
const SHADOW_STOPS = [0, 0.55, 1];

export function getPartSprite(
  part: PuppetPart,
  { mouthShape, isBlinking }: CharacterState,
): Sprite {
  switch (part.kind) {
    case 'body':
      return part.sprite;
    case 'mouth':
      return part.sprites[mouthShape];
    case 'eyes':
      return part.sprites[isBlinking ? 'closed' : 'open'];
  }
}

/** A part whose bone the user deleted follows the closest remaining ancestor. */
export function getPartMatrix(
  puppet: Puppet,
  boneId: string | null,
  state: CharacterState,
): Matrix {
  if (boneId === null) {
    return state.boneMatrices[0] ?? IDENTITY_MATRIX;
  }
  const boneIndex = state.character.bones.findIndex(bone => bone.id === boneId);
  return boneIndex >= 0
    ? state.boneMatrices[boneIndex]
    : getPartMatrix(puppet, getById(puppet.bones, boneId).parentId, state);
}

/** Draws the contact shadow under the pelvis, at the rest height of the soles. */
function drawGroundShadow(
  canvas: SkCanvas,
  puppet: Puppet,
  state: CharacterState,
): void {
  const colors = SHADOW_COLORS.map(color => Skia.Color(color));
  const shader = Skia.Shader.MakeRadialGradient(
    { x: 0, y: 0 },
    1,
    colors,
    SHADOW_STOPS,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.translate(
    state.boneMatrices[0]?.tx ?? 0,
    puppet.bounds.y + puppet.bounds.height,
  );
  canvas.scale(SHADOW_RADIUS_X, SHADOW_RADIUS_Y);
  canvas.drawCircle(0, 0, 1, paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}

export function drawPuppet(
  canvas: SkCanvas,
  puppet: Puppet,
  state: CharacterState,
  images: LoadedImages,
): void {
  drawGroundShadow(canvas, puppet, state);
  for (const part of puppet.parts) {
    drawWithMatrix(canvas, getPartMatrix(puppet, part.boneId, state), () =>
      drawArtwork(canvas, getPartSprite(part, state), images),
    );
  }
}
