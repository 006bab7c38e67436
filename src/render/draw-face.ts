import { BlurStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';
import { getEyeSet, getMouthSet } from '../catalog/faces';
import { composeMatrix, type Matrix } from '../geometry/matrix';
import type { Rect } from '../geometry/rect';
import type {
  FaceAttachment,
  MouthAttachment,
  MouthShape,
} from '../project/schema/character';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import { drawWithPaint } from './draw-shapes';
import type { LoadedImages } from './render-resources';

/** The oval that hides a drawn mouth, in the units of a mouth set. */
export const MOUTH_COVER_BOUNDS: Rect = {
  x: -72,
  y: -42,
  width: 144,
  height: 84,
};
const MOUTH_COVER_BLUR = 2.5;
/** Set units per pixel of a mouth that the user drew. */
const DRAWN_MOUTH_SCALE = 0.25;

/** Returns the matrix from a set's units to character space at rest. */
export function getAttachmentMatrix({
  x,
  y,
  rotation,
  scale,
}: FaceAttachment): Matrix {
  return composeMatrix({
    pivot: { x: 0, y: 0 },
    position: { x, y },
    rotation,
    scaleX: scale,
    scaleY: scale,
  });
}

function drawMouthCover(canvas: SkCanvas, color: string): void {
  const blur = Skia.MaskFilter.MakeBlur(
    BlurStyle.Normal,
    MOUTH_COVER_BLUR,
    true,
  );
  drawWithPaint({ color }, paint => {
    paint.setMaskFilter(blur);
    canvas.drawOval(MOUTH_COVER_BOUNDS, paint);
  });
  blur.dispose();
}

export function drawMouth(
  canvas: SkCanvas,
  mouth: MouthAttachment,
  shape: MouthShape,
  images: LoadedImages,
): void {
  drawWithMatrix(canvas, getAttachmentMatrix(mouth), () => {
    if (mouth.coverColor !== null) {
      drawMouthCover(canvas, mouth.coverColor);
    }
    if (mouth.drawnShapes === null) {
      drawArtwork(canvas, getMouthSet(mouth.setId).sprites[shape], images);
    } else {
      canvas.scale(DRAWN_MOUTH_SCALE, DRAWN_MOUTH_SCALE);
      drawArtwork(canvas, mouth.drawnShapes[shape], images);
    }
  });
}

export function drawEyes(
  canvas: SkCanvas,
  eyes: FaceAttachment,
  isBlinking: boolean,
  images: LoadedImages,
): void {
  drawWithMatrix(canvas, getAttachmentMatrix(eyes), () =>
    drawArtwork(
      canvas,
      getEyeSet(eyes.setId).sprites[isBlinking ? 'closed' : 'open'],
      images,
    ),
  );
}
