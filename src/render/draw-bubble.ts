import {
  BlurStyle,
  type SkCanvas,
  Skia,
  type SkPaint,
  TextAlign,
} from '@shopify/react-native-skia';
import type { EvaluatedBubble } from '../animation/evaluate-bubble';
import { createScaleMatrix } from '../geometry/matrix';
import { addPoints, type Point } from '../geometry/point';
import { fitRect, getRectCenter, insetRect, type Rect } from '../geometry/rect';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Bubble, BubbleStyle } from '../project/schema/bubble';
import {
  getBodyOutline,
  getTailedOutline,
  listThoughtDots,
} from './bubble-outline';
import { drawArtwork, drawWithMatrix } from './draw-artwork';
import { drawWithPaint } from './draw-shapes';
import { fitParagraph } from './fit-paragraph';
import type { RenderResources } from './render-resources';

interface BubbleAppearance {
  feltColor?: string;
  threadColor?: string;
  /** The margin around the content, as a fraction of each side. */
  paddingFraction: number;
}

const APPEARANCES: Record<BubbleStyle, BubbleAppearance> = {
  speech: {
    feltColor: '#FFFBF2',
    threadColor: '#F2665A',
    paddingFraction: 0.14,
  },
  thought: {
    feltColor: '#F3F9FF',
    threadColor: '#7DB7DD',
    paddingFraction: 0.2,
  },
  shout: { feltColor: '#FFD95A', paddingFraction: 0.21 },
  whisper: {
    feltColor: '#FFFBF2B8',
    threadColor: '#7A7190',
    paddingFraction: 0.16,
  },
  text: { paddingFraction: 0.02 },
};

// Lengths are scene units.
const MAX_FONT_SIZE = 200;
const STITCH_INSET = 16;
const STITCH_INTERVALS = [16, 15];
const STITCH_WIDTH = 4.5;
const SHADOW = { color: '#24100C55', offsetY: 6, blur: 7 };

/** Outlines are computed once per bubble, not per frame. A whisper is stitched along its very edge. */
const getOutlines = memoizeByReference(
  (bubble: Bubble): { edge: Point[]; seam: Point[] } => {
    const edge = getTailedOutline(bubble);
    return {
      edge,
      seam:
        bubble.style === 'whisper'
          ? edge
          : getBodyOutline(
              bubble.style,
              insetRect(bubble.bounds, STITCH_INSET),
            ),
    };
  },
);

function drawPolygon(canvas: SkCanvas, points: Point[], paint: SkPaint): void {
  const builder = Skia.PathBuilder.Make();
  const path = builder.addPoly(points, true).build();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

function drawSilhouette(
  canvas: SkCanvas,
  bubble: Bubble,
  paint: SkPaint,
): void {
  drawPolygon(canvas, getOutlines(bubble).edge, paint);
  listThoughtDots(bubble).forEach(({ center, radius }) =>
    canvas.drawCircle(center.x, center.y, radius, paint),
  );
}

function drawBody(
  canvas: SkCanvas,
  bubble: Bubble,
  { feltColor, threadColor }: BubbleAppearance,
): void {
  // A shadow would show through a whisper's translucent felt.
  if (feltColor !== undefined && bubble.style !== 'whisper') {
    drawWithPaint(SHADOW, paint => {
      const blur = Skia.MaskFilter.MakeBlur(
        BlurStyle.Normal,
        SHADOW.blur,
        true,
      );
      paint.setMaskFilter(blur);
      canvas.save();
      canvas.translate(0, SHADOW.offsetY);
      drawSilhouette(canvas, bubble, paint);
      canvas.restore();
      blur.dispose();
    });
  }
  if (feltColor !== undefined) {
    drawWithPaint({ color: feltColor }, paint =>
      drawSilhouette(canvas, bubble, paint),
    );
  }
  if (threadColor !== undefined) {
    drawWithPaint(
      {
        color: threadColor,
        strokeWidth: STITCH_WIDTH,
        dashIntervals: STITCH_INTERVALS,
      },
      paint => drawPolygon(canvas, getOutlines(bubble).seam, paint),
    );
  }
}

function drawContent(
  canvas: SkCanvas,
  bubble: Bubble,
  area: Rect,
  { images, fonts }: RenderResources,
): void {
  if (bubble.ink !== null) {
    const rect = fitRect(bubble.ink.bounds, area);
    drawArtwork(
      canvas,
      { ...bubble.ink, bounds: { ...rect, ...addPoints(rect, area) } },
      images,
    );
    return;
  }
  const isBold = bubble.style === 'shout' || bubble.style === 'text';
  const paragraph = fitParagraph(fonts, bubble.text, area, {
    fontName: isBold ? 'display' : 'handwriting',
    fontSize: MAX_FONT_SIZE,
    color: bubble.textColor,
    textAlign: TextAlign.Center,
    lineHeight: 1.05,
  });
  paragraph.paint(
    canvas,
    area.x,
    area.y + (area.height - paragraph.getHeight()) / 2,
  );
  paragraph.dispose();
}

/** Grows from 0 to 1 with a small overshoot. */
function getPopScale(progress: number): number {
  return 1 + 2.7 * (progress - 1) ** 3 + 1.7 * (progress - 1) ** 2;
}

/** Draws a bubble in scene space. */
export function drawBubble(
  canvas: SkCanvas,
  { bubble, offset, popProgress }: EvaluatedBubble,
  resources: RenderResources,
): void {
  const { bounds } = bubble;
  const appearance = APPEARANCES[bubble.style];
  const pivot = getRectCenter(bounds);
  const scale = getPopScale(popProgress);
  drawWithMatrix(
    canvas,
    createScaleMatrix(pivot, addPoints(pivot, offset), scale),
    () => {
      drawBody(canvas, bubble, appearance);
      drawContent(
        canvas,
        bubble,
        insetRect(
          bounds,
          bounds.width * appearance.paddingFraction,
          bounds.height * appearance.paddingFraction,
        ),
        resources,
      );
    },
  );
}
