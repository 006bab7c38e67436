import { type SkCanvas, TextAlign } from '@shopify/react-native-skia';
import type { Point } from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import type { Bone } from '../../../project/schema/bone';
import {
  drawCircle,
  drawLine,
  drawRoundedRect,
  drawWithPaint,
} from '../../../render/draw-shapes';
import type { FontLibrary } from '../../../render/font-library';
import { formatAngle } from '../rig-labels';
import { OVERLAY_COLORS } from './overlay-colors';
import { ARC_RADIUS, getArcPoint, type RigModel } from './rig-model';

const TICK_DEGREES = 10;
const TICK_LENGTH = 6;
const LABEL_RADIUS = ARC_RADIUS + 32;
const LABEL_SIZE = { width: 44, height: 22 };

const { highlight, label, selection } = OVERLAY_COLORS;

function isUnlimited({ minAngle, maxAngle }: Bone): boolean {
  return maxAngle - minAngle === 360;
}

export function drawLimitArc(
  canvas: SkCanvas,
  model: RigModel,
  bone: Bone,
): void {
  const { minAngle, maxAngle, restAngle } = bone;
  const { x, y } = getArcPoint(model, bone, 0, 0);
  const oval = {
    x: x - ARC_RADIUS,
    y: y - ARC_RADIUS,
    width: 2 * ARC_RADIUS,
    height: 2 * ARC_RADIUS,
  };
  // A full circle restricts nothing, so it is faint.
  const opacity = isUnlimited(bone) ? 0.35 : 1;
  for (const style of [
    { opacity: 0.19 * opacity },
    { opacity, strokeWidth: 2 },
  ]) {
    drawWithPaint({ color: selection, ...style }, paint =>
      canvas.drawArc(
        oval,
        restAngle + minAngle,
        maxAngle - minAngle,
        true,
        paint,
      ),
    );
  }
  for (
    let angle = Math.ceil(minAngle / TICK_DEGREES) * TICK_DEGREES;
    angle < maxAngle;
    angle += TICK_DEGREES
  ) {
    drawLine(
      canvas,
      getArcPoint(model, bone, angle, ARC_RADIUS - TICK_LENGTH),
      getArcPoint(model, bone, angle),
      {
        color: selection,
        opacity,
        strokeWidth: 1,
      },
    );
  }
}

/** Keeps the label inside a canvas of `size`. */
function drawLabel(
  canvas: SkCanvas,
  text: string,
  center: Point,
  size: Size,
  fonts: FontLibrary,
): void {
  const { width, height } = LABEL_SIZE;
  const x = clampNumber(center.x - width / 2, 4, size.width - width - 4);
  const y = clampNumber(center.y - height / 2, 4, size.height - height - 4);
  drawRoundedRect(canvas, { x, y, width, height }, height / 2, {
    color: label,
  });
  const paragraph = fonts.createParagraph(text, width, {
    fontName: 'display',
    fontSize: 12,
    color: highlight,
    textAlign: TextAlign.Center,
  });
  paragraph.paint(canvas, x, y + (height - paragraph.getHeight()) / 2);
  paragraph.dispose();
}

export function drawLimitHandles(
  canvas: SkCanvas,
  model: RigModel,
  bone: Bone,
  fonts: FontLibrary,
): void {
  for (const angle of [bone.minAngle, bone.maxAngle]) {
    if (!isUnlimited(bone)) {
      drawLabel(
        canvas,
        formatAngle(angle),
        getArcPoint(model, bone, angle, LABEL_RADIUS),
        model.size,
        fonts,
      );
    }
    drawCircle(canvas, getArcPoint(model, bone, angle), 9.5, {
      color: selection,
    });
    drawCircle(canvas, getArcPoint(model, bone, angle), 6.5, {
      color: highlight,
    });
  }
}
