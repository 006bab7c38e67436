import {
  type SkCanvas,
  type SkPaint,
  TextAlign,
} from '@shopify/react-native-skia';
import type { TFunction } from 'i18next';
import type { Point } from '../../../geometry/point';
import type { Language } from '../../../i18n/language';
import { drawWithPaint } from '../../../render/draw-shapes';
import type { RenderResources } from '../../../render/render-resources';
import type { Colors } from '../../../theme/colors';
import type { TimelineModel } from './timeline-model';

const MIN_LABEL_WIDTH = 16;

export interface TimelineStyle extends RenderResources {
  colors: Colors;
  t: TFunction;
  language: Language;
}

/** What every drawing function of the timeline needs. */
export interface TimelinePainter extends TimelineStyle {
  canvas: SkCanvas;
  model: TimelineModel;
}

interface Label extends Point {
  maxWidth: number;
  color: string;
  isCentered?: boolean;
}

/** Draws one line whose vertical centre is at `y`. Returns its width. */
export function drawLabel(
  { canvas, fonts }: TimelinePainter,
  text: string,
  { x, y, maxWidth, color, isCentered }: Label,
): number {
  if (maxWidth < MIN_LABEL_WIDTH) {
    return 0;
  }
  const paragraph = fonts.createParagraph(text, maxWidth, {
    fontName: 'display',
    fontSize: 12,
    color,
    isSingleLine: true,
    textAlign: isCentered ? TextAlign.Center : TextAlign.Left,
  });
  paragraph.paint(
    canvas,
    isCentered ? x - maxWidth / 2 : x,
    y - paragraph.getHeight() / 2,
  );
  const width = paragraph.getLongestLine();
  paragraph.dispose();
  return width;
}

interface DiamondStyle {
  size: number;
  color: string;
  outlineColor?: string;
}

/** Draws squares on a rotated canvas, so that a dense track costs one call per keyframe. */
export function drawDiamonds(
  canvas: SkCanvas,
  centers: readonly Point[],
  { size, color, outlineColor }: DiamondStyle,
): void {
  const rects = centers.map(({ x, y }) => ({
    x: (x + y) * Math.SQRT1_2 - size / 2,
    y: (y - x) * Math.SQRT1_2 - size / 2,
    width: size,
    height: size,
  }));
  const drawSquares = (paint: SkPaint): void =>
    rects.forEach(rect => canvas.drawRRect({ rect, rx: 2, ry: 2 }, paint));
  canvas.save();
  canvas.rotate(45, 0, 0);
  drawWithPaint({ color }, drawSquares);
  if (outlineColor !== undefined) {
    drawWithPaint({ color: outlineColor, strokeWidth: 2 }, drawSquares);
  }
  canvas.restore();
}
