import { clampNumber } from '../../geometry/scalar';

export interface ReorderDrag {
  fromIndex: number;
  toIndex: number;
  itemHeight: number;
}

export function sumHeights(heights: readonly number[]): number {
  return heights.reduce((sum, height) => sum + height, 0);
}

/** Keeps the dragged item between the ends of the list. */
export function clampDragOffset(
  heights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  return clampNumber(
    offset,
    -sumHeights(heights.slice(0, fromIndex)),
    sumHeights(heights.slice(fromIndex + 1)),
  );
}

/** The dragged item passes a neighbour once it has moved over half of that neighbour. */
export function findDropIndex(
  heights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const direction = offset < 0 ? -1 : 1;
  const neighborHeights =
    offset < 0
      ? heights.slice(0, fromIndex).reverse()
      : heights.slice(fromIndex + 1);
  let remainingDistance = Math.abs(offset);
  let dropIndex = fromIndex;
  for (const height of neighborHeights) {
    if (remainingDistance <= height / 2) {
      break;
    }
    remainingDistance -= height;
    dropIndex += direction;
  }
  return dropIndex;
}

/** Returns how far the item at `index` moves to open a gap at the drop index. */
export function getItemShift(
  index: number,
  { fromIndex, toIndex, itemHeight }: ReorderDrag,
): number {
  if (index > fromIndex && index <= toIndex) {
    return -itemHeight;
  }
  return index < fromIndex && index >= toIndex ? itemHeight : 0;
}
