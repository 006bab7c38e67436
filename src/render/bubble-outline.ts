import {
  convertToRadians,
  getDirectionAngle,
  normalizeAngle,
} from '../geometry/angle';
import { interpolatePoint, type Point } from '../geometry/point';
import { containsPoint, getRectCenter, type Rect } from '../geometry/rect';
import type { Bubble, BubbleStyle } from '../project/schema/bubble';

type BubbleShape = Pick<Bubble, 'style' | 'bounds' | 'tailX' | 'tailY'>;

const STEP_DEGREES = 2.5;
const LOBE_COUNT = 9;
const SPIKE_PERIOD_DEGREES = 20;
/** Between an ellipse at 2 and a rectangle at infinity. */
const BALLOON_EXPONENT = 3.2;
const TAIL_HALF_ANGLE = 9;

/** Returns the outline's distance from the centre, where the bounds are a square from -1 to 1. */
function getUnitRadius(style: BubbleStyle, angle: number): number {
  const radians = convertToRadians(angle);
  if (style === 'thought') {
    return 0.84 + 0.18 * Math.abs(Math.sin((radians * LOBE_COUNT) / 2));
  }
  if (style === 'shout') {
    return 0.8 + 0.5 * Math.abs(((angle / SPIKE_PERIOD_DEGREES) % 1) - 0.5);
  }
  return (
    (Math.abs(Math.cos(radians)) ** BALLOON_EXPONENT +
      Math.abs(Math.sin(radians)) ** BALLOON_EXPONENT) **
    (-1 / BALLOON_EXPONENT)
  );
}

function getOutlinePoint(
  style: BubbleStyle,
  bounds: Rect,
  angle: number,
): Point {
  const center = getRectCenter(bounds);
  const radius = getUnitRadius(style, angle) / 2;
  return {
    x: center.x + Math.cos(convertToRadians(angle)) * radius * bounds.width,
    y: center.y + Math.sin(convertToRadians(angle)) * radius * bounds.height,
  };
}

export function getTailPoint({ tailX, tailY }: BubbleShape): Point {
  return { x: tailX, y: tailY };
}

/** Returns the outline angle that points at the tail, or null if the body covers the tail. */
function getTailAngle(bubble: BubbleShape): number | null {
  const { bounds, tailX, tailY } = bubble;
  const center = getRectCenter(bounds);
  const direction = {
    x: (tailX - center.x) / bounds.width,
    y: (tailY - center.y) / bounds.height,
  };
  return containsPoint(bounds, getTailPoint(bubble))
    ? null
    : getDirectionAngle({ x: 0, y: 0 }, direction);
}

/** Returns the body as a closed polygon. */
export function getBodyOutline(style: BubbleStyle, bounds: Rect): Point[] {
  return Array.from({ length: 360 / STEP_DEGREES }, (_, index) =>
    getOutlinePoint(style, bounds, index * STEP_DEGREES),
  );
}

/** Returns the body with the points that face the tail pulled out to it. */
export function getTailedOutline(bubble: BubbleShape): Point[] {
  const tailAngle = bubble.style === 'thought' ? null : getTailAngle(bubble);
  return getBodyOutline(bubble.style, bubble.bounds).map((point, index) =>
    tailAngle !== null &&
    Math.abs(normalizeAngle(index * STEP_DEGREES - tailAngle)) < TAIL_HALF_ANGLE
      ? getTailPoint(bubble)
      : point,
  );
}

/** Returns the shrinking circles that lead from a thought bubble to its tail point. */
export function listThoughtDots(
  bubble: BubbleShape,
): { center: Point; radius: number }[] {
  const tailAngle = bubble.style === 'thought' ? getTailAngle(bubble) : null;
  if (tailAngle === null) {
    return [];
  }
  const edge = getOutlinePoint('speech', bubble.bounds, tailAngle);
  const maxRadius = Math.min(bubble.bounds.width, bubble.bounds.height) / 12;
  return [0.2, 0.66, 1].map(t => ({
    center: interpolatePoint(edge, getTailPoint(bubble), t),
    radius: maxRadius * (1.15 - 0.7 * t),
  }));
}
