import {
  type BlendMode,
  type SkCanvas,
  Skia,
  type SkImage,
  TileMode,
} from '@shopify/react-native-skia';
import { createRasterImage } from './raster/paint-raster';
import { renderImage } from '../render/surface';
import { convertToRect, type Rect } from '../geometry/rect';
import type { Mask } from '../rig/mask/mask';
import { drawImageInRect } from '../render/draw-image';

const OPAQUE_WHITE = 0xffffffff;
/** The mask is blurred at this multiple of its size, which rounds its steps. */
const SMOOTHING_SCALE = 2;
const SMOOTHING_SIGMA = 1.2;
/** Keeps the colour white and maps alpha from [0.375, 0.625] to [0, 1], which sharpens the blurred edge. */
const SHARPENING_MATRIX = [
  [0, 0, 0, 0, 1],
  [0, 0, 0, 0, 1],
  [0, 0, 0, 0, 1],
  [0, 0, 0, 4, -1.5],
].flat();

/** The caller disposes the image. */
function createBlurredImage(mask: Mask): SkImage {
  const pixels = new Uint32Array(mask.values).map(
    value => value * OPAQUE_WHITE,
  );
  const image = createRasterImage({ bounds: convertToRect(mask), pixels });
  const bounds = convertToRect({
    width: mask.width * SMOOTHING_SCALE,
    height: mask.height * SMOOTHING_SCALE,
  });
  const blur = Skia.ImageFilter.MakeBlur(
    SMOOTHING_SIGMA,
    SMOOTHING_SIGMA,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setImageFilter(blur);
  const blurredImage = renderImage(bounds, canvas =>
    drawImageInRect(canvas, image, bounds, paint),
  );
  [paint, blur, image].forEach(object => object.dispose());
  return blurredImage;
}

/** Draws `mask` in white, enlarged to `bounds` with a smooth edge. */
export function drawMask(
  canvas: SkCanvas,
  mask: Mask,
  bounds: Rect,
  blendMode: BlendMode,
): void {
  const image = createBlurredImage(mask);
  const sharpening = Skia.ColorFilter.MakeMatrix(SHARPENING_MATRIX);
  const paint = Skia.Paint();
  paint.setColorFilter(sharpening);
  paint.setBlendMode(blendMode);
  drawImageInRect(canvas, image, bounds, paint);
  [paint, sharpening, image].forEach(object => object.dispose());
}
