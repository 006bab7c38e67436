import type { Rect } from '../../geometry/rect';
import { MAX_UNDO_STEP_COUNT } from '../../project/limits';
import type { Bitmap } from '../../project/schema/layer';
import { StorageFullError } from '../../services/file-system';
import { intersectRects } from '../raster/pixel-rect';
import { copyRaster, patchRaster, type Raster } from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import {
  type DrawingDocument,
  getRaster,
  replaceRasters,
} from './drawing-document';

/** Leaves room below 128 MB for the largest step: two whole 2560x2560 layers. */
const DEFAULT_BUDGET_BYTES = 72_000_000;

/** What a layer held in a step's `dirtyRect`: in memory, on disk, or nothing. */
interface Patch {
  layerId: string;
  content: Raster | Bitmap | null;
}

/** Restores the document as it was before an edit. */
interface Step extends Pick<DrawingDocument, 'layers' | 'activeLayerId'> {
  /** Undefined if the patches replace whole layers. */
  dirtyRect: Rect | undefined;
  patches: Patch[];
}

function cropToRect(raster: Raster | null, rect: Rect): Raster | null {
  const overlap = raster && intersectRects(raster.bounds, rect);
  return overlap && copyRaster(raster, overlap);
}

function createStep(
  before: DrawingDocument,
  after: DrawingDocument,
  dirtyRect: Rect | undefined,
): Step {
  const patches = [
    ...new Set([...before.rasters.keys(), ...after.rasters.keys()]),
  ]
    .filter(layerId => getRaster(before, layerId) !== getRaster(after, layerId))
    .map(layerId => {
      const raster = getRaster(before, layerId);
      return {
        layerId,
        content:
          dirtyRect === undefined ? raster : cropToRect(raster, dirtyRect),
      };
    });
  return {
    layers: before.layers,
    activeLayerId: before.activeLayerId,
    dirtyRect,
    patches,
  };
}

function isInMemory(content: Patch['content']): content is Raster {
  return content !== null && 'pixels' in content;
}

/** One history for pixels and layers. Past the memory budget, the most distant steps move to disk. */
export class DrawingHistory {
  /** The nearest step of each stack is last. */
  private readonly stacks: Record<'undo' | 'redo', Step[]> = {
    undo: [],
    redo: [],
  };

  constructor(
    private readonly rasterStore: RasterStore,
    private readonly budgetBytes = DEFAULT_BUDGET_BYTES,
  ) {}

  getStepCount(direction: 'undo' | 'redo'): number {
    return this.stacks[direction].length;
  }

  getMemoryBytes(): number {
    return [...this.stacks.undo, ...this.stacks.redo]
      .flatMap(step => step.patches)
      .reduce(
        (sum, { content }) =>
          sum + (isInMemory(content) ? content.pixels.byteLength : 0),
        0,
      );
  }

  recordStep(
    before: DrawingDocument,
    after: DrawingDocument,
    dirtyRect: Rect | undefined,
  ): void {
    this.stacks.undo = [
      ...this.stacks.undo,
      createStep(before, after, dirtyRect),
    ].slice(-MAX_UNDO_STEP_COUNT);
    this.stacks.redo = [];
  }

  /** Returns `current` one step back or forward. If reading from disk fails, the history is unchanged. */
  async applyStep(
    direction: 'undo' | 'redo',
    current: DrawingDocument,
  ): Promise<DrawingDocument> {
    const stack = this.stacks[direction];
    if (stack.length === 0) {
      return current;
    }
    const { layers, activeLayerId, dirtyRect, patches } =
      stack[stack.length - 1];
    let { rasters } = current;
    for (const { layerId, content } of patches) {
      const patch =
        content === null || isInMemory(content)
          ? content
          : await this.rasterStore.loadRaster(content);
      const raster =
        dirtyRect === undefined
          ? patch
          : patchRaster(getRaster(current, layerId), [
              copyRaster(patch, dirtyRect),
            ]);
      rasters = replaceRasters(rasters, [layerId, raster]);
    }
    const restored = {
      ...current,
      layers,
      activeLayerId,
      rasters,
      selection: null,
    };
    stack.pop();
    this.stacks[direction === 'undo' ? 'redo' : 'undo'].push(
      createStep(current, restored, dirtyRect),
    );
    return restored;
  }

  /** With a full disk, the steps that do not fit in memory are dropped. */
  async enforceBudget(): Promise<void> {
    while (this.getMemoryBytes() > this.budgetBytes) {
      const [{ stack, index }] = Object.values(this.stacks)
        .map(steps => ({
          stack: steps,
          index: steps.findIndex(step =>
            step.patches.some(patch => isInMemory(patch.content)),
          ),
        }))
        .filter(candidate => candidate.index >= 0)
        .sort(
          (first, second) =>
            second.stack.length -
            second.index -
            (first.stack.length - first.index),
        );
      try {
        await this.moveToDisk(stack[index]);
      } catch (error) {
        if (!(error instanceof StorageFullError)) {
          throw error;
        }
        stack.splice(0, index + 1);
      }
    }
  }

  private async moveToDisk(step: Step): Promise<void> {
    for (const patch of step.patches) {
      if (isInMemory(patch.content)) {
        patch.content = await this.rasterStore.saveRaster(patch.content);
      }
    }
  }
}
