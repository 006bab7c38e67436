'worklet';

// A brush stamps intensities into the channels of an opaque mask, and a colour
// matrix turns the mask into paint. Stamps that keep the greater intensity
// cannot darken each other, so a translucent stroke is even.
import {
  BlendMode,
  type SkCanvas,
  Skia,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';
import type { Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';

export type BrushName = 'ink' | 'neon' | 'pastel' | 'eraser';

export interface BrushPoint extends Point {
  radius: number;
  /** From 0 to 1. */
  intensity: number;
}

/** Red, green and blue from 0 to 1. */
type Channels = readonly number[];

export interface Brush {
  /** Width at zero weight, as a fraction of the size. */
  minWidthRatio: number;
  /** Length of a finger stroke's tapered ends, as a multiple of the size. */
  taperRatio: number;
  /** Whether the mask starts with paper grain in its green and blue channels. */
  hasGrain: boolean;
  /** Stamps that make a tap as dense as a line. */
  dotStampCount: number;
  /** How the paint combines with the layer. */
  blendMode: BlendMode;
  getSpacing(size: number): number;
  /** Returns how far from its centre a stamp of `radius` changes the mask. */
  getExtent(radius: number): number;
  stampSegment(
    canvas: SkCanvas,
    paint: SkPaint,
    from: BrushPoint,
    to: BrushPoint,
  ): void;
  getColorMatrix(color: Channels): number[];
}

/** Intensities at equal steps from the centre of a soft stamp to its edge. */
const GLOW_FALLOFF = [1, 0.9, 0.68, 0.44, 0.25, 0.12, 0.05, 0.015, 0];
const PASTEL_FALLOFF = [1, 1, 1, 1, 1, 0.97, 0.8, 0.15];
const GLOW_OPACITY = 0.8;
const NEON_CORE_RATIO = 0.38;
const NEON_CORE_WHITENESS = 0.94;
const NEON_MIN_BRIGHTNESS = 0.9;
const PASTEL_COAT = 0.5;
const PASTEL_FLOW = 0.065;

function stampLine(
  canvas: SkCanvas,
  paint: SkPaint,
  from: Point,
  to: Point,
  width: number,
  [red, green, blue]: Channels,
): void {
  paint.setBlendMode(BlendMode.Lighten);
  paint.setColor(Float32Array.of(red, green, blue, 1));
  paint.setStrokeWidth(width);
  canvas.drawLine(from.x, from.y, to.x, to.y, paint);
}

/** Stamps a soft disc into the red channel. */
function stampDisc(
  canvas: SkCanvas,
  { x, y, radius, intensity }: BrushPoint,
  falloff: readonly number[],
  blendMode: BlendMode,
): void {
  const colors = falloff.map(level =>
    Float32Array.of(level * intensity, 0, 0, 1),
  );
  const shader = Skia.Shader.MakeRadialGradient(
    { x, y },
    radius,
    colors,
    null,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setBlendMode(blendMode);
  paint.setAntiAlias(false);
  canvas.drawCircle(x, y, radius, paint);
  paint.dispose();
  shader.dispose();
}

function getGlowRadius(radius: number): number {
  return radius + Math.min(radius * 2.5 + 16, 72);
}

const INK: Brush = {
  minWidthRatio: 0.2,
  taperRatio: 4,
  hasGrain: false,
  dotStampCount: 1,
  blendMode: BlendMode.SrcOver,
  getSpacing: size => clampNumber(size * 0.25, 3, 12),
  getExtent: radius => radius,
  stampSegment: (canvas, paint, from, to) =>
    stampLine(canvas, paint, from, to, from.radius + to.radius, [
      to.intensity,
      0,
      0,
    ]),
  getColorMatrix: color => [
    ...color.flatMap(channel => [0, 0, 0, 0, channel]),
    ...[1, 0, 0, 0, 0],
  ],
};

/** Red is the glow, green the tube and blue its white core. A dark colour is brightened. */
const NEON: Brush = {
  ...INK,
  minWidthRatio: 0.45,
  taperRatio: 0,
  getSpacing: size => clampNumber(size * 0.3, 3, 16),
  getExtent: getGlowRadius,
  stampSegment: (canvas, paint, from, to) => {
    const width = from.radius + to.radius;
    stampDisc(
      canvas,
      { ...to, radius: getGlowRadius(to.radius) },
      GLOW_FALLOFF,
      BlendMode.Lighten,
    );
    stampLine(canvas, paint, from, to, width, [0, to.intensity, 0]);
    stampLine(canvas, paint, from, to, width * NEON_CORE_RATIO, [0, 0, 1]);
  },
  getColorMatrix: color => {
    const brightness = Math.max(...color);
    const litColor = color.map(channel =>
      brightness === 0
        ? NEON_MIN_BRIGHTNESS
        : channel * Math.max(1, NEON_MIN_BRIGHTNESS / brightness),
    );
    return [
      ...litColor.flatMap(channel => [
        0,
        0,
        (1 - channel) * NEON_CORE_WHITENESS,
        0,
        channel,
      ]),
      ...[GLOW_OPACITY, 1, 0, 0, 0],
    ];
  },
};

/**
 * Red is the pigment: an even first coat, and more wherever the stroke passes.
 * It shows where it exceeds the grain's depth in green; blue varies its tone.
 */
const PASTEL: Brush = {
  ...INK,
  minWidthRatio: 0.55,
  taperRatio: 0,
  hasGrain: true,
  dotStampCount: 6,
  getSpacing: size => Math.max(1.5, size * 0.14),
  stampSegment: (canvas, _paint, _from, to) => {
    stampDisc(
      canvas,
      { ...to, intensity: Math.sqrt(to.intensity) * PASTEL_COAT },
      PASTEL_FALLOFF,
      BlendMode.Lighten,
    );
    stampDisc(
      canvas,
      { ...to, intensity: to.intensity * PASTEL_FLOW },
      PASTEL_FALLOFF,
      BlendMode.Screen,
    );
  },
  getColorMatrix: color => [
    ...color.flatMap(channel => [0, 0, 0.2, 0, channel - 0.1]),
    ...[2.3, -1.5, 0, 0, 0],
  ],
};

export const BRUSHES: Record<BrushName, Brush> = {
  ink: INK,
  neon: NEON,
  pastel: PASTEL,
  eraser: {
    ...INK,
    minWidthRatio: 0.7,
    taperRatio: 0,
    blendMode: BlendMode.DstOut,
  },
};
