import { measureContour } from '../svg/contour';
import { applyClip, drawFill, drawStroke, type Markup } from '../svg/markup';
import { buildEllipse, buildRepeated } from '../svg/paths';
import {
  buildCutEdge,
  drawInnerShadow,
  drawShadow,
  drawStrayFibers,
  type Shadow,
} from './edges';
import { getTonalThread } from './palette';
import { drawTexture } from './textures';
import { drawSeam } from './thread';

interface Depth {
  edgeShade: Shadow;
  dropShadow: Shadow;
}

const FLAT: Depth = {
  edgeShade: { offsetY: -0.8, blur: 1.5, opacity: 0.2 },
  dropShadow: { offsetY: 1.4, blur: 1.2, opacity: 0.34 },
};
const PADDED: Depth = {
  edgeShade: { offsetY: -4.4, blur: 8, opacity: 0.32 },
  dropShadow: { offsetY: 4, blur: 3.4, opacity: 0.52 },
};
const SCENERY: Depth = {
  edgeShade: { offsetY: -1.6, blur: 3, opacity: 0.2 },
  dropShadow: { offsetY: 3, blur: 6, opacity: 0.4 },
};
const RIM_LIGHT: Shadow = { offsetY: 2.2, blur: 1.2, opacity: 0.24 };

export interface PieceOptions {
  /** Colour of the seam along the edge; null omits the seam. */
  thread?: string | null;
  /** Distance of the seam from the edge, before `stitchScale` is applied. */
  inset?: number;
  stitchScale?: number;
  /** A pattern that is dyed into the piece and clipped to it. */
  inlay?: Markup;
  hasStrayFibers?: boolean;
}

function drawPiece(
  path: string,
  color: string,
  depth: Depth,
  {
    thread = getTonalThread(color),
    inset = 7,
    stitchScale = 1,
    inlay = [],
    hasStrayFibers = true,
  }: PieceOptions,
): Markup {
  const contour = measureContour(path);
  const cutEdge = buildCutEdge(contour);
  return [
    drawShadow(path, depth.dropShadow),
    applyClip(
      cutEdge,
      drawFill(cutEdge, color),
      inlay,
      drawTexture(path, color),
      drawInnerShadow(contour, depth.edgeShade, '#45171A'),
      drawInnerShadow(contour, RIM_LIGHT, '#FFFAEB'),
    ),
    hasStrayFibers ? drawStrayFibers(contour, color) : [],
    thread === null
      ? []
      : drawSeam(contour, thread, inset * stitchScale, stitchScale),
  ];
}

/** One layer of felt. It has no seam unless `options.thread` is set. */
export function drawFlat(
  path: string,
  color: string,
  options: PieceOptions = {},
): Markup {
  return drawPiece(path, color, FLAT, { thread: null, ...options });
}

/** A flat piece without stray fibers, which look like stubble around a mouth or an eye. */
export function drawTrimmed(
  path: string,
  color: string,
  inlay?: Markup,
): Markup {
  return drawFlat(path, color, { inlay, hasStrayFibers: false });
}

/** A stuffed piece. It has no seam unless `options.thread` is set. */
export function drawPadded(
  path: string,
  color: string,
  options: PieceOptions = {},
): Markup {
  return drawPiece(path, color, PADDED, { thread: null, ...options });
}

/** A stuffed piece with a seam, by default in tonal thread. */
export function drawSewn(
  path: string,
  color: string,
  options: PieceOptions = {},
): Markup {
  return drawPiece(path, color, PADDED, options);
}

/** A large background piece with a soft shadow and long stitches. */
export function drawScenery(
  path: string,
  color: string,
  options: PieceOptions = {},
): Markup {
  return drawPiece(path, color, SCENERY, { stitchScale: 1.25, ...options });
}

export type Circle = readonly [x: number, y: number, radius: number];

export function drawDots(color: string, ...circles: Circle[]): Markup {
  return circles.map(circle => drawFlat(buildEllipse(...circle), color));
}

interface StripeOptions {
  top: number;
  count: number;
  period: number;
  thickness?: number;
}

/** An inlay of slightly curved horizontal stripes, 300 units wide. */
export function drawStripes(
  color: string,
  { top, count, period, thickness = period / 2 }: StripeOptions,
): Markup {
  return drawStroke(
    buildRepeated(
      count,
      index => `M-150,${top - 7 + index * period}q150,26 300,0`,
    ),
    color,
    thickness,
  );
}
