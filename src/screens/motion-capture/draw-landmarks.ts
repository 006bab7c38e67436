import type { SkCanvas } from '@shopify/react-native-skia';
import {
  JOINT_INDICES,
  type LandmarkFrame,
  MIN_CONFIDENCE,
} from '../../capture/landmarks';
import { interpolatePoint, type Point } from '../../geometry/point';
import { containsPoint, fitRect, type Size } from '../../geometry/rect';
import { drawCircle, drawLine } from '../../render/draw-shapes';
import { SIDES } from '../../rig/limb-roles';
import { DARK_COLORS } from '../../theme/colors';

const { ear, shoulder, elbow, wrist, hip, knee, ankle } = JOINT_INDICES;
/** Each side's joints, connected in this order. */
const CHAINS = SIDES.map(side =>
  [wrist, elbow, shoulder, hip, knee, ankle].map(joint => joint[side]),
);
const SEGMENTS = [
  [shoulder.left, shoulder.right],
  [hip.left, hip.right],
  ...CHAINS.flatMap(chain =>
    chain.slice(1).map((endIndex, index) => [chain[index], endIndex]),
  ),
];
const JOINT_RADIUS = 5.5;
const TRACKED_COLOR = DARK_COLORS.trackLayer;

function drawJoint(canvas: SkCanvas, center: Point, isTracked: boolean): void {
  if (isTracked) {
    drawCircle(canvas, center, JOINT_RADIUS, { color: DARK_COLORS.primary });
  }
  drawCircle(canvas, center, JOINT_RADIUS, {
    color: isTracked ? TRACKED_COLOR : DARK_COLORS.warningText,
    strokeWidth: 2,
  });
}

/** Draws a skeleton over a camera image that is fitted into `view`. A joint that is not tracked is hollow. */
export function drawLandmarks(
  canvas: SkCanvas,
  frame: LandmarkFrame,
  view: Size,
  isPersonInView: boolean,
): void {
  const imageRect = fitRect(frame, view);
  const points = frame.landmarks.map(({ x, y }) => ({
    x: imageRect.x + x * imageRect.width,
    y: imageRect.y + y * imageRect.height,
  }));
  const isTracked = (index: number): boolean =>
    isPersonInView && frame.landmarks[index].confidence >= MIN_CONFIDENCE;

  for (const [startIndex, endIndex] of SEGMENTS.filter(segment =>
    segment.every(isTracked),
  )) {
    drawLine(canvas, points[startIndex], points[endIndex], {
      color: TRACKED_COLOR,
      strokeWidth: 8,
      opacity: 0.25,
    });
    drawLine(canvas, points[startIndex], points[endIndex], {
      color: TRACKED_COLOR,
      strokeWidth: 3,
    });
  }
  for (const index of CHAINS.flat()) {
    if (containsPoint(imageRect, points[index])) {
      drawJoint(canvas, points[index], isTracked(index));
    }
  }
  drawJoint(
    canvas,
    interpolatePoint(points[ear.left], points[ear.right], 0.5),
    isTracked(ear.left),
  );
}
