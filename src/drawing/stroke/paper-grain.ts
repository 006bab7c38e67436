'worklet';

import { Skia, type SkImage } from '@shopify/react-native-skia';
import { renderImage } from '../../render/surface';

const GRAIN_SIZE = 256;
/** Cycles per pixel. The difference gives the paper a horizontal weave. */
const FREQUENCY_X = 0.19;
const FREQUENCY_Y = 0.29;
const OCTAVE_COUNT = 2;
/** Clears red, stretches the contrast of green and makes the noise opaque. */
const GRAIN_MATRIX = [
  [0, 0, 0, 0, 0],
  [0, 2, 0, 0, -0.5],
  [0, 0, 1, 0, 0],
  [0, 0, 0, 0, 1],
].flat();

/** Returns a seamless tile of noise in the green and blue channels. The caller disposes it. */
export function createPaperGrain(): SkImage {
  const shader = Skia.Shader.MakeFractalNoise(
    FREQUENCY_X,
    FREQUENCY_Y,
    OCTAVE_COUNT,
    0,
    GRAIN_SIZE,
    GRAIN_SIZE,
  );
  const colorFilter = Skia.ColorFilter.MakeMatrix(GRAIN_MATRIX);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setColorFilter(colorFilter);
  const image = renderImage(
    { x: 0, y: 0, width: GRAIN_SIZE, height: GRAIN_SIZE },
    canvas => canvas.drawPaint(paint),
  );
  [paint, colorFilter, shader].forEach(resource => resource.dispose());
  return image;
}
