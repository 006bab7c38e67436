import type { SkCanvas } from '@shopify/react-native-skia';
import type { CharacterState } from '../../animation/evaluate-character';
import { getRectCenter, type Rect, type Size } from '../../geometry/rect';
import { drawCharacter } from '../../render/draw-character';
import type { LoadedImages } from '../../render/render-resources';

/** The side of a puppet's thumbnail over the puppet's longer side. */
const THUMBNAIL_MARGIN_FACTOR = 1.16;

/** Returns the scale at which artwork with `bounds` matches the catalog's thumbnails. */
export function getCardScale(bounds: Rect, cardSize: Size): number {
  return (
    cardSize.height /
    (Math.max(bounds.width, bounds.height) * THUMBNAIL_MARGIN_FACTOR)
  );
}

interface CardCharacter {
  state: CharacterState;
  /** The artwork at rest, which is centred on the card. */
  bounds: Rect;
  images: LoadedImages;
}

export function drawCardCharacter(
  canvas: SkCanvas,
  cardSize: Size,
  { state, bounds, images }: CardCharacter,
): void {
  const scale = getCardScale(bounds, cardSize);
  const center = getRectCenter(bounds);
  canvas.translate(
    cardSize.width / 2 - center.x * scale,
    cardSize.height / 2 - center.y * scale,
  );
  canvas.scale(scale, scale);
  drawCharacter(canvas, state, images);
}
