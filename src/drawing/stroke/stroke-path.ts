'worklet';

// Converts pointer samples to evenly spaced points on a smooth curve. The work
// for a sample does not depend on the length of the stroke.
import {
  getDistance,
  interpolatePoint,
  type Point,
} from '../../geometry/point';
import { clampNumber, interpolateNumber } from '../../geometry/scalar';

/** Screen points per millisecond at which a finger's line is thinnest. */
const FULL_SPEED = 2.5;
const FULL_SPEED_WEIGHT = 0.3;
/** Screen points over which the weight settles. Speed is noisier than pressure. */
const SPEED_SMOOTHING_LENGTH = 28;
const PRESSURE_SMOOTHING_LENGTH = 3;
/** Screen points by which the brush trails the pointer at full stabilization. */
const MAX_STABILIZER_RADIUS = 24;
/** Canvas pixels per straight piece of a curve. */
const CHORD_LENGTH = 5;

export interface PointerSample extends Point {
  /** Stylus pressure from 0 to 1, or null for a finger. */
  pressure: number | null;
  timeMs: number;
}

interface WeightedPoint extends Point {
  /** From 0 to 1: the pressure of a stylus, or the slowness of a finger. */
  weight: number;
}

export interface StrokePoint extends WeightedPoint {
  /** Canvas pixels along the stroke. */
  distance: number;
}

export interface StrokePathOptions {
  /** Canvas pixels between points. */
  spacing: number;
  /** From 0 to 1. */
  stabilization: number;
  /** Screen points per canvas pixel. */
  viewScale: number;
}

export interface StrokePath {
  options: StrokePathOptions;
  lastSample: PointerSample;
  /** The stabilized position, which is the control point of the next curve. */
  control: WeightedPoint;
  /** Where the curve ends so far. */
  end: StrokePoint;
}

export function createStrokePath(
  sample: PointerSample,
  options: StrokePathOptions,
): StrokePath {
  const start = {
    x: sample.x,
    y: sample.y,
    weight: sample.pressure ?? 1,
    distance: 0,
  };
  return { options, lastSample: sample, control: start, end: start };
}

function interpolateWeighted(
  from: WeightedPoint,
  to: WeightedPoint,
  t: number,
): WeightedPoint {
  return {
    x: interpolateNumber(from.x, to.x, t),
    y: interpolateNumber(from.y, to.y, t),
    weight: interpolateNumber(from.weight, to.weight, t),
  };
}

/** Appends a straight piece, and adds to `points` each multiple of the spacing that lies on it. */
function appendChord(
  path: StrokePath,
  target: WeightedPoint,
  points: StrokePoint[],
): void {
  const { end, options } = path;
  const length = getDistance(end, target);
  for (
    let index = Math.floor(end.distance / options.spacing) + 1;
    index <= (end.distance + length) / options.spacing;
    index++
  ) {
    const distance = index * options.spacing;
    const { x, y, weight } = interpolateWeighted(
      end,
      target,
      (distance - end.distance) / length,
    );
    points.push({ x, y, weight, distance });
  }
  path.end = {
    x: target.x,
    y: target.y,
    weight: target.weight,
    distance: end.distance + length,
  };
}

/** Appends a quadratic curve about `path.control`. */
function appendCurve(path: StrokePath, target: WeightedPoint): StrokePoint[] {
  const { end: start, control } = path;
  const chordCount = Math.ceil(
    (getDistance(start, control) + getDistance(control, target)) / CHORD_LENGTH,
  );
  const points: StrokePoint[] = [];
  for (let index = 1; index <= chordCount; index++) {
    const t = index / chordCount;
    appendChord(
      path,
      interpolateWeighted(
        interpolateWeighted(start, control, t),
        interpolateWeighted(control, target, t),
        t,
      ),
      points,
    );
  }
  return points;
}

function getNextWeight(
  { lastSample, control, options }: StrokePath,
  sample: PointerSample,
): number {
  const screenDistance = getDistance(lastSample, sample) * options.viewScale;
  const speed = screenDistance / Math.max(1, sample.timeMs - lastSample.timeMs);
  const targetWeight =
    sample.pressure ??
    interpolateNumber(
      1,
      FULL_SPEED_WEIGHT,
      clampNumber(speed / FULL_SPEED, 0, 1),
    );
  const smoothingLength =
    sample.pressure === null
      ? SPEED_SMOOTHING_LENGTH
      : PRESSURE_SMOOTHING_LENGTH;
  return interpolateNumber(
    targetWeight,
    control.weight,
    Math.exp(-screenDistance / smoothingLength),
  );
}

/** Returns the points that `sample` adds. The brush moves only while the pointer is outside the stabilizer's radius. */
export function extendStrokePath(
  path: StrokePath,
  sample: PointerSample,
): StrokePoint[] {
  const { control, options } = path;
  const radius =
    (options.stabilization * MAX_STABILIZER_RADIUS) / options.viewScale;
  const distance = getDistance(control, sample);
  const { x, y } =
    distance > radius
      ? interpolatePoint(control, sample, 1 - radius / distance)
      : control;
  const nextControl = { x, y, weight: getNextWeight(path, sample) };
  const points = appendCurve(
    path,
    interpolateWeighted(control, nextControl, 0.5),
  );
  path.control = nextControl;
  path.lastSample = sample;
  return points;
}

/** Returns the remaining points, which end where the pointer was lifted. */
export function finishStrokePath(path: StrokePath): StrokePoint[] {
  const { x, y } = path.lastSample;
  const points = appendCurve(path, { x, y, weight: path.control.weight });
  return [...points, path.end];
}
