'worklet';

import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
  type SkPicture,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';
import { getBoundingRect, type Rect, type Size } from '../../geometry/rect';
import { interpolateNumber } from '../../geometry/scalar';
import { expandToPixels } from '../raster/pixel-rect';
import { recordPicture } from '../record-picture';
import {
  type Brush,
  BRUSHES,
  type BrushName,
  type BrushPoint,
} from './brushes';
import {
  disposeMask,
  drawStrokeMask,
  listDirtyRects,
  stampMask,
  type StrokeMask,
} from './stroke-mask';
import {
  createStrokePath,
  extendStrokePath,
  finishStrokePath,
  type PointerSample,
  type StrokePath,
  type StrokePoint,
} from './stroke-path';

const TAPER_TIP_RATIO = 0.22;
const MAX_TAPER_LENGTH = 160;
/** Keeps repeated stamps off the line's anti-aliased edge, which they would harden. */
const TAIL_INSET = 1;
const MIN_PRESSURE_INTENSITY = 0.25;
/** A stylus is fully opaque from this pressure on, so an ordinary line is solid. */
const OPAQUE_PRESSURE = 0.6;

export interface StrokeStyle {
  brushName: BrushName;
  color: string;
  /** Diameter at full weight, in canvas pixels. */
  size: number;
  /** From 0 to 1. */
  opacity: number;
  /** From 0 to 1. */
  stabilization: number;
  /** Whether the stroke is mirrored about the canvas's vertical centre line. */
  isSymmetric: boolean;
}

export interface StrokeContext {
  canvasSize: Size;
  /** Screen points per canvas pixel. */
  viewScale: number;
  /** Called only for a brush with grain. */
  getPaperGrain(): SkImage;
  /** Shifts the grain, so that a later stroke fills the gaps of an earlier one. */
  strokeId: number;
}

export interface LiveStroke {
  style: StrokeStyle;
  brush: Brush;
  isStylus: boolean;
  taperLength: number;
  path: StrokePath;
  /** The points that may still widen as the end moves away, preceded by the last final one. */
  tail: StrokePoint[];
  mask: StrokeMask;
  stampPaint: SkPaint;
}

export interface FinishedStroke {
  /** Paints the stroke onto a layer. The receiver disposes it. */
  picture: SkPicture;
  /** Disjoint rectangles that contain the stroke. Empty if it missed the canvas. */
  dirtyRects: Rect[];
}

function createBlankPaint(brush: Brush, context: StrokeContext): SkPaint {
  const paint = Skia.Paint();
  if (brush.hasGrain) {
    const matrix = Skia.Matrix().translate(
      context.strokeId * 37,
      context.strokeId * 101,
    );
    const shader = context
      .getPaperGrain()
      .makeShaderOptions(
        TileMode.Repeat,
        TileMode.Repeat,
        FilterMode.Nearest,
        MipmapMode.None,
        matrix,
      );
    paint.setShader(shader);
    shader.dispose();
    matrix.dispose();
  }
  return paint;
}

function createColorPaint(
  brush: Brush,
  { color, opacity }: StrokeStyle,
): SkPaint {
  const [red, green, blue] = Skia.Color(color);
  const brushFilter = Skia.ColorFilter.MakeMatrix(
    brush.getColorMatrix([red, green, blue]),
  );
  // A paint's own alpha is applied before its colour filter, which would discard it.
  const opacityFilter = Skia.ColorFilter.MakeBlend(
    Float32Array.of(0, 0, 0, opacity),
    BlendMode.DstIn,
  );
  const colorFilter = Skia.ColorFilter.MakeCompose(opacityFilter, brushFilter);
  const paint = Skia.Paint();
  paint.setColorFilter(colorFilter);
  paint.setBlendMode(brush.blendMode);
  // Anti-aliased tile edges would show as seams.
  paint.setAntiAlias(false);
  [colorFilter, opacityFilter, brushFilter].forEach(filter => filter.dispose());
  return paint;
}

function getBrushPoint(
  { style, brush, isStylus }: LiveStroke,
  { x, y, weight }: StrokePoint,
  widthRatio: number,
): BrushPoint {
  return {
    x,
    y,
    radius:
      (style.size / 2) *
      interpolateNumber(brush.minWidthRatio, 1, weight) *
      widthRatio,
    intensity: isStylus
      ? interpolateNumber(
          MIN_PRESSURE_INTENSITY,
          1,
          Math.min(1, weight / OPAQUE_PRESSURE),
        )
      : 1,
  };
}

function getTaperedPoint(stroke: LiveStroke, point: StrokePoint): BrushPoint {
  const tipDistance = Math.min(
    point.distance,
    stroke.path.end.distance - point.distance,
  );
  const taper =
    stroke.taperLength === 0
      ? 0
      : Math.max(0, 1 - tipDistance / stroke.taperLength);
  return getBrushPoint(
    stroke,
    point,
    interpolateNumber(1, TAPER_TIP_RATIO, taper ** 2),
  );
}

function stampSegment(
  { style, brush, mask, stampPaint }: LiveStroke,
  start: BrushPoint,
  end: BrushPoint,
): void {
  const segments = [[start, end]];
  if (style.isSymmetric) {
    segments.push(
      [start, end].map(point => ({
        ...point,
        x: mask.canvasSize.width - point.x,
      })),
    );
  }
  const margin = brush.getExtent(Math.max(start.radius, end.radius)) + 1;
  for (const [from, to] of segments) {
    stampMask(
      mask,
      expandToPixels(getBoundingRect([from, to]), margin),
      canvas => brush.stampSegment(canvas, stampPaint, from, to),
    );
  }
}

function stampPoints(
  stroke: LiveStroke,
  points: readonly StrokePoint[],
  inset: number,
): void {
  const brushPoints = points.map(point => {
    const brushPoint = getTaperedPoint(stroke, point);
    brushPoint.radius = Math.max(
      brushPoint.radius / 4,
      brushPoint.radius - inset,
    );
    return brushPoint;
  });
  for (let index = 1; index < points.length; index++) {
    stampSegment(stroke, brushPoints[index - 1], brushPoints[index]);
  }
}

/** `sample` is in canvas pixels. The stroke must be passed to `finishStroke` or `disposeStroke`. */
export function beginStroke(
  style: StrokeStyle,
  context: StrokeContext,
  sample: PointerSample,
): LiveStroke {
  const brush = BRUSHES[style.brushName];
  const isStylus = sample.pressure !== null;
  const path = createStrokePath(sample, {
    spacing: brush.getSpacing(style.size),
    stabilization: style.stabilization,
    viewScale: context.viewScale,
  });
  const stampPaint = Skia.Paint();
  stampPaint.setStrokeCap(StrokeCap.Round);
  const stroke: LiveStroke = {
    style,
    brush,
    isStylus,
    taperLength: isStylus
      ? 0
      : Math.min(brush.taperRatio * style.size, MAX_TAPER_LENGTH),
    path,
    tail: [path.end],
    mask: {
      canvasSize: context.canvasSize,
      blankPaint: createBlankPaint(brush, context),
      colorPaint: createColorPaint(brush, style),
      tiles: new Map(),
    },
    stampPaint,
  };
  stampPoints(stroke, [path.end, path.end], TAIL_INSET);
  return stroke;
}

/** The tapered tail lies inside the line that it later becomes, so it is stamped again and never erased. */
export function extendStroke(stroke: LiveStroke, sample: PointerSample): void {
  const newPoints = extendStrokePath(stroke.path, sample);
  if (newPoints.length === 0) {
    return;
  }
  const points = [...stroke.tail, ...newPoints];
  const finalPoints = points.filter(
    (point, index) =>
      index === 0 ||
      point.distance <= stroke.path.end.distance - stroke.taperLength,
  );
  stroke.tail = points.slice(finalPoints.length - 1);
  stampPoints(stroke, finalPoints, 0);
  stampPoints(stroke, stroke.tail, TAIL_INSET);
}

export function disposeStroke(stroke: LiveStroke): void {
  disposeMask(stroke.mask);
  stroke.stampPaint.dispose();
}

/** A stroke that is shorter than its radius becomes a round dot. */
export function finishStroke(stroke: LiveStroke): FinishedStroke {
  const { path, mask, style, brush } = stroke;
  stampPoints(stroke, [...stroke.tail, ...finishStrokePath(path)], 0);
  if (path.end.distance < style.size / 2) {
    const dot = getBrushPoint(stroke, path.end, 1);
    for (let index = 0; index < brush.dotStampCount; index++) {
      stampSegment(stroke, dot, dot);
    }
  }
  const finishedStroke = {
    picture: recordPicture(canvas => drawStrokeMask(canvas, mask)),
    dirtyRects: listDirtyRects(mask),
  };
  disposeStroke(stroke);
  return finishedStroke;
}
