import type { Point } from '../geometry/point';
import type { Rect, Size } from '../geometry/rect';
import { clampNumber } from '../geometry/scalar';
import { removeById, updateById } from './list-operations';
import type { Bubble } from './schema/bubble';
import type { Scene } from './schema/scene';

const MIN_BUBBLE_SIZE: Size = { width: 200, height: 130 };

/** Replaces the bubble that has the same id, or adds it in front. */
export function saveBubble(scene: Scene, bubble: Bubble): Scene {
  const isNew = scene.bubbles.every(({ id }) => id !== bubble.id);
  return {
    ...scene,
    bubbles: isNew
      ? [...scene.bubbles, bubble]
      : updateById(scene.bubbles, bubble.id, () => bubble),
  };
}

export function removeBubble(scene: Scene, bubbleId: string): Scene {
  return { ...scene, bubbles: removeById(scene.bubbles, bubbleId) };
}

/** Moves the body's top-left corner toward `position`, keeping the body inside `area`. The tail point stays. */
export function moveBubble(
  bubble: Bubble,
  position: Point,
  area: Rect,
): Bubble {
  const { width, height } = bubble.bounds;
  const x = clampNumber(position.x, area.x, area.x + area.width - width);
  const y = clampNumber(position.y, area.y, area.y + area.height - height);
  return { ...bubble, bounds: { x, y, width, height } };
}

/** Spans the body from the fixed corner `anchor` toward `corner`, at no less than the minimum size. */
export function resizeBubble(
  bubble: Bubble,
  anchor: Point,
  corner: Point,
): Bubble {
  const width = Math.max(MIN_BUBBLE_SIZE.width, Math.abs(corner.x - anchor.x));
  const height = Math.max(
    MIN_BUBBLE_SIZE.height,
    Math.abs(corner.y - anchor.y),
  );
  const x = corner.x < anchor.x ? anchor.x - width : anchor.x;
  const y = corner.y < anchor.y ? anchor.y - height : anchor.y;
  return { ...bubble, bounds: { x, y, width, height } };
}
