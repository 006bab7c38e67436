import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { getDirectionAngle, getPolarPoint } from '../../../geometry/angle';
import {
  addPoints,
  getDistance,
  interpolatePoint,
  type Point,
} from '../../../geometry/point';
import {
  drawCircle,
  drawLine,
  drawWithPaint,
} from '../../../render/draw-shapes';
import { getParentIndices } from '../../../rig/forward-kinematics';
import {
  isHandlePinned,
  listPoseHandles,
  type PoseHandle,
} from '../../../rig/pose-handles';
import { OVERLAY_COLORS } from './overlay-colors';
import { getBoneEnds, getHandlePoint, type RigModel } from './rig-model';

const BONE_HALF_WIDTH = 4.5;
const LINK_DOT_SPACING = 5;
/** The strokes of a pushpin about the origin. */
const PIN_STROKES = [
  { from: { x: -2.5, y: -4.5 }, to: { x: 2.5, y: -4.5 }, strokeWidth: 1.8 },
  { from: { x: 0, y: -3 }, to: { x: 0, y: 0 }, strokeWidth: 4 },
  { from: { x: -3.2, y: 1.2 }, to: { x: 3.2, y: 1.2 }, strokeWidth: 2.2 },
  { from: { x: 0, y: 1 }, to: { x: 0, y: 5.5 }, strokeWidth: 1.4 },
];

function drawBone(
  canvas: SkCanvas,
  joint: Point,
  tip: Point,
  color: string,
): void {
  const direction = getDirectionAngle(joint, tip);
  const widestPoint = interpolatePoint(joint, tip, 0.28);
  const [leftCorner, rightCorner] = [-90, 90].map(angle =>
    getPolarPoint(widestPoint, direction + angle, BONE_HALF_WIDTH),
  );
  const path = Skia.Path.Polygon([joint, leftCorner, tip, rightCorner], true);
  drawWithPaint({ color: OVERLAY_COLORS.highlight, strokeWidth: 2 }, paint =>
    canvas.drawPath(path, paint),
  );
  drawWithPaint({ color }, paint => canvas.drawPath(path, paint));
  path.dispose();
}

/** Draws a dotted line from `joint` to the closer end of its parent. */
function drawLink(
  canvas: SkCanvas,
  joint: Point,
  [parentJoint, parentTip]: [Point, Point],
): void {
  const end =
    getDistance(joint, parentJoint) < getDistance(joint, parentTip)
      ? parentJoint
      : parentTip;
  const dotCount = Math.floor(getDistance(joint, end) / LINK_DOT_SPACING);
  for (let index = 1; index < dotCount; index++) {
    drawCircle(canvas, interpolatePoint(joint, end, index / dotCount), 1.1, {
      color: OVERLAY_COLORS.bone,
    });
  }
}

function drawHandle(
  canvas: SkCanvas,
  model: RigModel,
  handle: PoseHandle,
  isSelected: boolean,
): void {
  const { bone, highlight, label, pin, selection } = OVERLAY_COLORS;
  const center = getHandlePoint(model, handle);
  if (isSelected) {
    drawCircle(canvas, center, 17, { color: selection, opacity: 0.25 });
  }
  if (isHandlePinned(model.character.bones, handle)) {
    drawCircle(canvas, center, 12, { color: highlight });
    drawCircle(canvas, center, 10, { color: pin });
    PIN_STROKES.forEach(({ from, to, strokeWidth }) =>
      drawLine(canvas, addPoints(center, from), addPoints(center, to), {
        color: label,
        strokeWidth,
      }),
    );
  } else if (isSelected) {
    drawCircle(canvas, center, 11.5, { color: highlight });
    drawCircle(canvas, center, 8.5, { color: selection });
  } else {
    drawCircle(canvas, center, 6.5, { color: bone });
    drawCircle(canvas, center, 4.2, { color: highlight });
  }
}

export function drawSkeleton(canvas: SkCanvas, model: RigModel): void {
  const { character, selectedHandle } = model;
  getParentIndices(character.bones).forEach((parentIndex, boneIndex) => {
    const [joint, tip] = getBoneEnds(model, boneIndex);
    if (parentIndex >= 0) {
      drawLink(canvas, joint, getBoneEnds(model, parentIndex));
    }
    drawBone(
      canvas,
      joint,
      tip,
      boneIndex === selectedHandle?.boneIndex
        ? OVERLAY_COLORS.selection
        : OVERLAY_COLORS.bone,
    );
  });
  listPoseHandles(character.bones).forEach(handle =>
    drawHandle(canvas, model, handle, false),
  );
  if (selectedHandle !== null) {
    drawHandle(canvas, model, selectedHandle, true);
  }
}
