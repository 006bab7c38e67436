// Small pictures as data URIs. An `Image` is far cheaper than a Skia canvas in each of 30 rows.
import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import { drawRaster } from '../../drawing/raster/paint-raster';
import {
  getDisplayRaster,
  type LayerRaster,
} from '../../drawing/raster/raster';
import { renderImage } from '../../render/surface';
import {
  beginStroke,
  extendStroke,
  finishStroke,
  type StrokeStyle,
} from '../../drawing/stroke/live-stroke';
import type { PointerSample } from '../../drawing/stroke/stroke-path';
import { convertToRect, fitRect, type Size } from '../../geometry/rect';
import { interpolateNumber } from '../../geometry/scalar';
import { memoizeByReference } from '../../project/memoize-by-reference';

const THUMBNAIL_SIZE: Size = { width: 114, height: 114 };
const SAMPLE_SIZE: Size = { width: 192, height: 96 };
const SAMPLE_MARGIN = 34;
const SAMPLE_AMPLITUDE = 14;
const SAMPLE_POINT_COUNT = 12;
/** Larger brushes are shown reduced, so that the sample stays a line. */
const MAX_SAMPLE_WIDTH = 52;
const ERASER_SAMPLE_COLOR = '#B9B3C7';

function renderDataUri(size: Size, draw: (canvas: SkCanvas) => void): string {
  const image = renderImage(convertToRect(size), draw);
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

export const renderLayerThumbnail = memoizeByReference(
  (layerRaster: LayerRaster): string =>
    renderDataUri(THUMBNAIL_SIZE, canvas => {
      const raster = getDisplayRaster(layerRaster);
      const { x, y, width } = fitRect(raster.bounds, THUMBNAIL_SIZE);
      const scale = width / raster.bounds.width;
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      canvas.translate(-raster.bounds.x, -raster.bounds.y);
      drawRaster(canvas, raster);
    }),
);

function getWaveSample(t: number): PointerSample {
  return {
    x: interpolateNumber(SAMPLE_MARGIN, SAMPLE_SIZE.width - SAMPLE_MARGIN, t),
    y: SAMPLE_SIZE.height / 2 - SAMPLE_AMPLITUDE * Math.sin(2 * Math.PI * t),
    pressure: null,
    timeMs: t * 1000,
  };
}

/** Draws a wave with the real brush. */
export function renderBrushSample(
  style: Omit<StrokeStyle, 'stabilization' | 'isSymmetric'>,
  getPaperGrain: () => SkImage,
): string {
  const size = MAX_SAMPLE_WIDTH * Math.tanh(style.size / MAX_SAMPLE_WIDTH);
  const stroke = beginStroke(
    { ...style, size, stabilization: 0, isSymmetric: false },
    { canvasSize: SAMPLE_SIZE, viewScale: 1, getPaperGrain, strokeId: 0 },
    getWaveSample(0),
  );
  for (let index = 1; index <= SAMPLE_POINT_COUNT; index++) {
    extendStroke(stroke, getWaveSample(index / SAMPLE_POINT_COUNT));
  }
  const { picture } = finishStroke(stroke);
  const uri = renderDataUri(SAMPLE_SIZE, canvas => {
    if (style.brushName === 'eraser') {
      canvas.drawColor(Skia.Color(ERASER_SAMPLE_COLOR));
    }
    canvas.drawPicture(picture);
  });
  picture.dispose();
  return uri;
}
