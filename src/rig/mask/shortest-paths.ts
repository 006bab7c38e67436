import type { PixelGrid } from './mask';
import { MinHeap } from './min-heap';

const STEP_XS = [1, -1, 0, 0, 1, 1, -1, -1];
const STEP_YS = [0, 0, 1, -1, 1, -1, 1, -1];
const STEP_LENGTHS = STEP_XS.map((x, index) => Math.hypot(x, STEP_YS[index]));

export interface PathSource {
  pixelIndex: number;
  initialCost: number;
}

export interface ShortestPaths {
  /** Infinity for a pixel that was not reached. */
  costs: Float64Array;
  /** The previous pixel of each pixel's path; -1 at a source. */
  predecessors: Int32Array;
  /** The reached pixels by increasing cost, so each follows its predecessor. */
  visitOrder: number[];
}

/** Dijkstra's algorithm over 8-connected pixels. `stepCosts` is the cost per unit length of entering a pixel. */
export function findShortestPaths(
  stepCosts: PixelGrid<Float32Array>,
  sources: readonly PathSource[],
  maxCost = Infinity,
): ShortestPaths {
  const { width, height, values } = stepCosts;
  const costs = new Float64Array(values.length).fill(Infinity);
  const predecessors = new Int32Array(values.length).fill(-1);
  const isVisited = new Uint8Array(values.length);
  const visitOrder: number[] = [];
  const heap = new MinHeap();
  for (const { pixelIndex, initialCost } of sources) {
    costs[pixelIndex] = Math.min(costs[pixelIndex], initialCost);
    heap.pushItem(pixelIndex, initialCost);
  }

  while (heap.size > 0) {
    const index = heap.popItem();
    if (isVisited[index] === 1) {
      continue;
    }
    isVisited[index] = 1;
    visitOrder.push(index);
    const x = index % width;
    const y = (index - x) / width;
    for (let step = 0; step < STEP_XS.length; step++) {
      const nextX = x + STEP_XS[step];
      const nextY = y + STEP_YS[step];
      if (nextX < 0 || nextX >= width || nextY < 0 || nextY >= height) {
        continue;
      }
      const nextIndex = nextY * width + nextX;
      const cost = costs[index] + STEP_LENGTHS[step] * values[nextIndex];
      if (cost < costs[nextIndex] && cost < maxCost) {
        costs[nextIndex] = cost;
        predecessors[nextIndex] = index;
        heap.pushItem(nextIndex, cost);
      }
    }
  }
  return { costs, predecessors, visitOrder };
}
