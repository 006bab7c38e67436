import {
  ClipOp,
  PointMode,
  type SkCanvas,
  Skia,
} from '@shopify/react-native-skia';
import { createCharacterState } from '../../../animation/evaluate-character';
import { composeMatrix, transformPoint } from '../../../geometry/matrix';
import type { Point } from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import { memoizeByReference } from '../../../project/memoize-by-reference';
import { drawWithMatrix } from '../../../render/draw-artwork';
import { drawCharacter } from '../../../render/draw-character';
import { drawCircle, drawWithPaint } from '../../../render/draw-shapes';
import type { FontLibrary } from '../../../render/font-library';
import type { LoadedImages } from '../../../render/render-resources';
import { drawLimitArc, drawLimitHandles } from './draw-limit-arc';
import { drawSkeleton } from './draw-skeleton';
import { OVERLAY_COLORS } from './overlay-colors';
import { getArcBone, type RigModel } from './rig-model';

const GRID_SPACING = 22;
/** The artwork is dimmed while bones are edited. */
const BUILD_OPACITY = 0.62;
const MAGNIFIER_RADIUS = 46;
const MAGNIFIER_OFFSET = 84;
const MAGNIFIER_SCALE = 2.2;

/** Never empty, because the native `drawPoints` throws on an empty array. */
const listGridDots = memoizeByReference(({ width, height }: Size): Point[] => {
  const dots: Point[] = [];
  for (let y = GRID_SPACING / 2; y < height + GRID_SPACING; y += GRID_SPACING) {
    for (
      let x = GRID_SPACING / 2;
      x < width + GRID_SPACING;
      x += GRID_SPACING
    ) {
      dots.push({ x, y });
    }
  }
  return dots;
});

function drawArtworkOnPaper(
  canvas: SkCanvas,
  model: RigModel,
  images: LoadedImages,
  opacity: number,
): void {
  canvas.drawColor(Skia.Color(OVERLAY_COLORS.paper));
  drawWithPaint({ color: OVERLAY_COLORS.gridDot, strokeWidth: 2 }, paint =>
    canvas.drawPoints(PointMode.Points, listGridDots(model.size), paint),
  );
  const state = {
    ...createCharacterState(model.character, model.pose),
    mouthShape: model.previewedMouthShape,
  };
  drawWithMatrix(canvas, model.viewMatrix, () =>
    drawCharacter(canvas, state, images, opacity),
  );
}

/** The magnifier is above the finger, or beside it where the canvas ends. */
function getMagnifierCenter(focus: Point, { width }: Size): Point {
  const margin = MAGNIFIER_RADIUS + 4;
  if (focus.y - MAGNIFIER_OFFSET >= margin) {
    return {
      x: clampNumber(focus.x, margin, width - margin),
      y: focus.y - MAGNIFIER_OFFSET,
    };
  }
  return {
    x: focus.x + (focus.x < width / 2 ? MAGNIFIER_OFFSET : -MAGNIFIER_OFFSET),
    y: margin,
  };
}

function drawMagnifier(
  canvas: SkCanvas,
  model: RigModel,
  images: LoadedImages,
  focus: Point,
): void {
  const center = getMagnifierCenter(focus, model.size);
  const lens = Skia.Path.Circle(center.x, center.y, MAGNIFIER_RADIUS);
  const matrix = composeMatrix({
    pivot: focus,
    position: center,
    rotation: 0,
    scaleX: MAGNIFIER_SCALE,
    scaleY: MAGNIFIER_SCALE,
  });
  canvas.save();
  canvas.clipPath(lens, ClipOp.Intersect, true);
  drawWithMatrix(canvas, matrix, () =>
    drawArtworkOnPaper(canvas, model, images, 1),
  );
  canvas.restore();
  lens.dispose();
  for (const radius of [6, MAGNIFIER_RADIUS]) {
    drawCircle(canvas, center, radius, {
      color: OVERLAY_COLORS.highlight,
      strokeWidth: 5,
    });
    drawCircle(canvas, center, radius, {
      color: OVERLAY_COLORS.selection,
      strokeWidth: 2.5,
    });
  }
}

export function drawRig(
  canvas: SkCanvas,
  model: RigModel,
  images: LoadedImages,
  fonts: FontLibrary,
): void {
  const { mode, magnifiedPoint, viewMatrix } = model;
  const arcBone = getArcBone(model);
  drawArtworkOnPaper(
    canvas,
    model,
    images,
    mode === 'build' ? BUILD_OPACITY : 1,
  );
  if (arcBone !== null) {
    drawLimitArc(canvas, model, arcBone);
  }
  if (mode !== 'face') {
    drawSkeleton(canvas, model);
  }
  if (arcBone !== null) {
    drawLimitHandles(canvas, model, arcBone, fonts);
  }
  if (magnifiedPoint !== null) {
    drawMagnifier(
      canvas,
      model,
      images,
      transformPoint(viewMatrix, magnifiedPoint),
    );
  }
}
