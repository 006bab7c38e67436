import { interpolatePoint, type Point } from '../../geometry/point';
import type { Rect } from '../../geometry/rect';
import { findBestIndex } from '../find-best';
import type { AxisPoint, MedialAxis } from './medial-axis';

/** A neck is at most this fraction of the head's radius. */
const MAX_NECK_RATIO = 0.8;
/** Narrower discs above the head, as a fraction of the spine's widest, are ears, hair or antennae. */
const MIN_HEAD_RATIO = 0.3;

export interface Head {
  neck: Point;
  top: Point;
}

/** Returns the path from the top of the figure down to `base`. It prefers a wide, central top to a raised hand. */
export function findSpine(
  axis: MedialAxis,
  bounds: Rect,
  base: AxisPoint,
): AxisPoint[] {
  const top = axis.findBestPoint(
    ({ x, y, radius }) =>
      radius - 0.6 * (y - bounds.y) - 0.5 * Math.abs(x - base.x),
  );
  return axis.tracePath(top, base);
}

/** Finds the first constriction below a wide part of `spine`. Returns null for a figure without a neck. */
export function findHead(spine: readonly AxisPoint[]): Head | null {
  const minHeadRadius =
    MIN_HEAD_RATIO * Math.max(...spine.map(point => point.radius));
  let center = spine[0];
  for (const [index, point] of spine.entries()) {
    if (point.radius > center.radius) {
      center = point;
    } else if (
      center.radius >= minHeadRadius &&
      point.radius < MAX_NECK_RATIO * center.radius
    ) {
      const chinY = center.y + 1.15 * center.radius;
      const candidates = [
        point,
        ...spine.slice(index).filter(({ y }) => y <= chinY),
      ];
      // A small body keeps narrowing below a large head, so a lower point must be much narrower.
      const neck =
        candidates[
          findBestIndex(
            candidates,
            ({ y, radius }) =>
              -radius - Math.max(0, y - center.y - center.radius),
          )
        ];
      // A body that only tapers toward the legs has no neck.
      const hasTorso =
        spine[spine.length - 1].y - neck.y > 0.25 * center.radius;
      return hasTorso
        ? { neck, top: interpolatePoint(neck, center, 1.5) }
        : null;
    }
  }
  return null;
}
