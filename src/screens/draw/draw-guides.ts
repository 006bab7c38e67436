import type { SkCanvas } from '@shopify/react-native-skia';
import type { Point } from '../../geometry/point';
import type { Size } from '../../geometry/rect';
import { CHARACTER_CANVAS_SIZE } from '../../project/scene-size';
import { drawCircle, drawLine } from '../../render/draw-shapes';

const OUTLINE_COLOR = '#D5C9B0';
const BODY_COLOR = '#FAF3E3';
const OUTLINE_WIDTH = 7;
const JOINT_RADIUS = 10;
const AXIS_STYLE = { color: '#007AFF', opacity: 0.55, strokeWidth: 5 };
const AXIS_DASH_LENGTH = 22;

/** One half of a standing figure, as capsules in canvas pixels. `x` counts from the centre line. */
const BODY_PARTS = [
  { from: { x: 0, y: 440 }, to: { x: 30, y: 440 }, width: 520 },
  { from: { x: 0, y: 890 }, to: { x: 0, y: 1170 }, width: 410 },
  { from: { x: 175, y: 840 }, to: { x: 375, y: 1010 }, width: 135 },
  { from: { x: 375, y: 1010 }, to: { x: 545, y: 1190 }, width: 135 },
  { from: { x: 105, y: 1280 }, to: { x: 145, y: 1550 }, width: 165 },
  { from: { x: 145, y: 1550 }, to: { x: 175, y: 1820 }, width: 165 },
  { from: { x: 175, y: 1820 }, to: { x: 265, y: 1835 }, width: 140 },
];

function listBodyParts(): typeof BODY_PARTS {
  return [-1, 1].flatMap(side => {
    const getCanvasPoint = ({ x, y }: Point): Point => ({
      x: CHARACTER_CANVAS_SIZE.width / 2 + side * x,
      y,
    });
    return BODY_PARTS.map(({ from, to, width }) => ({
      from: getCanvasPoint(from),
      to: getCanvasPoint(to),
      width,
    }));
  });
}

/** Draws a figure with its limbs apart, which is the pose that rigs best. */
export function drawBodyOutline(canvas: SkCanvas): void {
  const parts = listBodyParts();
  parts.forEach(({ from, to, width }) =>
    drawLine(canvas, from, to, {
      color: OUTLINE_COLOR,
      strokeWidth: width + 2 * OUTLINE_WIDTH,
    }),
  );
  parts.forEach(({ from, to, width }) =>
    drawLine(canvas, from, to, { color: BODY_COLOR, strokeWidth: width }),
  );
  parts
    .filter(({ from }) => from.x !== CHARACTER_CANVAS_SIZE.width / 2)
    .forEach(({ from }) =>
      drawCircle(canvas, from, JOINT_RADIUS, { color: OUTLINE_COLOR }),
    );
}

export function drawSymmetryAxis(
  canvas: SkCanvas,
  { width, height }: Size,
): void {
  for (let y = 0; y < height; y += 2 * AXIS_DASH_LENGTH) {
    drawLine(
      canvas,
      { x: width / 2, y },
      { x: width / 2, y: y + AXIS_DASH_LENGTH },
      AXIS_STYLE,
    );
  }
}
