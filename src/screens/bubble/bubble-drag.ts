import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
} from '../../geometry/point';
import { clampPoint, getRectCorners, type Rect } from '../../geometry/rect';
import { moveBubble, resizeBubble } from '../../project/bubble-operations';
import type { Bubble } from '../../project/schema/bubble';
import { getTailPoint } from '../../render/bubble-outline';
import { findClosestItem } from '../../rig/find-best';

interface DragHandle {
  position: Point;
  moveTo: (position: Point) => Bubble;
}

function listDragHandles(bubble: Bubble): DragHandle[] {
  const corners = getRectCorners(bubble.bounds);
  const cornerHandles = corners.map((position, index): DragHandle => ({
    position,
    moveTo: corner =>
      resizeBubble(bubble, corners[(index + 2) % corners.length], corner),
  }));
  const tailHandle: DragHandle = {
    position: getTailPoint(bubble),
    moveTo: ({ x, y }) => ({ ...bubble, tailX: x, tailY: y }),
  };
  return bubble.style === 'text'
    ? cornerHandles
    : [tailHandle, ...cornerHandles];
}

/**
 * Returns the bubble for each position of a drag, in scene space: it takes the
 * closest handle within `touchRadius`, or else the body, and stays inside `area`.
 */
export function createBubbleDrag(
  bubble: Bubble,
  start: Point,
  touchRadius: number,
  area: Rect,
): (point: Point) => Bubble {
  const bodyHandle: DragHandle = {
    position: bubble.bounds,
    moveTo: position => moveBubble(bubble, position, area),
  };
  const handle =
    findClosestItem(
      listDragHandles(bubble),
      ({ position }) => getDistance(position, start),
      touchRadius,
    ) ?? bodyHandle;
  return point => {
    const position = addPoints(handle.position, subtractPoints(point, start));
    return handle.moveTo(clampPoint(position, area));
  };
}
