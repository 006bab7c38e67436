import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { createRasterImage } from '../../drawing/raster/paint-raster';
import { expandToPixels } from '../../drawing/raster/pixel-rect';
import { renderImage, renderPixels } from '../../render/surface';
import { convertToRect, fitRect, type Rect } from '../../geometry/rect';
import { CHARACTER_CANVAS_SIZE } from '../../project/scene-size';
import { drawImageInRect } from '../../render/draw-image';
import { drawMask } from '../../drawing/draw-mask';
import type { Checkpoint } from '../../rig/checkpoint';
import {
  countSetPixels,
  createAlphaMask,
  findMaskBounds,
  type RgbaImage,
} from '../../rig/mask/mask';
import { estimatePaperColor } from '../../rig/paper/estimate-paper-color';
import { ANALYSIS_LONG_SIDE, findFigure } from '../../rig/paper/find-figure';

/** Canvas pixels left free around the figure. */
const CANVAS_MARGIN = 96;
const MIN_VISIBLE_ALPHA = 8;
/** An image with fewer visible pixels than this share is already cut out. */
const MIN_PHOTO_COVERAGE = 0.97;
const COLOR_CHANNEL_BITS = 0x00ffffff;

export interface Cutout {
  /** The caller disposes it. */
  image: SkImage;
  /** Where `image` lies on a character's canvas. */
  bounds: Rect;
  /** Where the whole photo would lie on that canvas. */
  photoBounds: Rect;
}

function readAnalysisPixels(photo: SkImage): RgbaImage {
  const scale = ANALYSIS_LONG_SIDE / Math.max(photo.width(), photo.height());
  const bounds = convertToRect({
    width: Math.ceil(photo.width() * scale),
    height: Math.ceil(photo.height() * scale),
  });
  const pixels = renderPixels(bounds, canvas =>
    drawImageInRect(canvas, photo, bounds),
  );
  return { ...bounds, bytes: new Uint8Array(pixels.buffer) };
}

/** Centres `figureBounds`, in pixels of `analysis`, on the canvas. */
function placeFigure(
  analysis: RgbaImage,
  figureBounds: Rect,
): Omit<Cutout, 'image'> {
  const fitted = fitRect(
    figureBounds,
    expandToPixels(convertToRect(CHARACTER_CANVAS_SIZE), -CANVAS_MARGIN),
  );
  const bounds = expandToPixels(
    { ...fitted, x: fitted.x + CANVAS_MARGIN, y: fitted.y + CANVAS_MARGIN },
    0,
  );
  const scaleX = bounds.width / figureBounds.width;
  const scaleY = bounds.height / figureBounds.height;
  return {
    bounds,
    photoBounds: {
      x: bounds.x - figureBounds.x * scaleX,
      y: bounds.y - figureBounds.y * scaleY,
      width: analysis.width * scaleX,
      height: analysis.height * scaleY,
    },
  };
}

/** Divides the canvas by `paperColor`, which removes shadows and tint: colour dodge is `destination / (1 - source)`. */
function whitenPaper(
  canvas: SkCanvas,
  paperColor: RgbaImage,
  photoBounds: Rect,
): void {
  const pixels = new Uint32Array(paperColor.bytes.buffer).map(
    pixel => pixel ^ COLOR_CHANNEL_BITS,
  );
  const invertedImage = createRasterImage({
    bounds: convertToRect(paperColor),
    pixels,
  });
  const paint = Skia.Paint();
  paint.setBlendMode(BlendMode.ColorDodge);
  drawImageInRect(canvas, invertedImage, photoBounds, paint);
  paint.dispose();
  invertedImage.dispose();
}

/** Cuts the drawing out of `photo`. An image with transparency keeps its own. Resolves to null for a blank image. */
export async function createCutout(
  photo: SkImage,
  checkpoint: Checkpoint,
): Promise<Cutout | null> {
  const analysis = readAnalysisPixels(photo);
  const visibleMask = createAlphaMask(analysis, MIN_VISIBLE_ALPHA);
  const hasPaper =
    countSetPixels(visibleMask) >=
    MIN_PHOTO_COVERAGE * visibleMask.values.length;
  const masks = hasPaper ? await findFigure(analysis, checkpoint) : null;
  const figure = hasPaper ? masks?.figure : visibleMask;
  const figureBounds = figure && findMaskBounds(figure);
  if (!figureBounds) {
    return null;
  }

  await checkpoint();
  const { bounds, photoBounds } = placeFigure(analysis, figureBounds);
  const image = renderImage(bounds, canvas => {
    drawImageInRect(canvas, photo, photoBounds);
    if (masks !== null) {
      whitenPaper(
        canvas,
        estimatePaperColor(analysis, masks.paper),
        photoBounds,
      );
      drawMask(canvas, masks.figure, photoBounds, BlendMode.DstIn);
    }
  });
  return { image, bounds, photoBounds };
}
