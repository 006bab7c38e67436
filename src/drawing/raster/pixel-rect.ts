'worklet';

import type { Rect } from '../../geometry/rect';

/** Grows `rect` by `margin` on each side, and then to whole pixels. */
export function expandToPixels(rect: Rect, margin: number): Rect {
  const x = Math.floor(rect.x - margin);
  const y = Math.floor(rect.y - margin);
  return {
    x,
    y,
    width: Math.ceil(rect.x + rect.width + margin) - x,
    height: Math.ceil(rect.y + rect.height + margin) - y,
  };
}

/** Returns null if the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function uniteRects(first: Rect, second: Rect | undefined): Rect {
  if (second === undefined) {
    return first;
  }
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  return {
    x,
    y,
    width: Math.max(first.x + first.width, second.x + second.width) - x,
    height: Math.max(first.y + first.height, second.y + second.height) - y,
  };
}
