import type { Rect } from '../../geometry/rect';
import { MAX_UNDO_STEP_COUNT } from '../../project/limits';
import type { Bitmap } from '../../project/schema/layer';
import { StorageFullError } from '../../services/file-system';
import { intersectRects } from '../raster/pixel-rect';
import {
  cropRaster,
  isRaster,
  omitPreview,
  patchRaster,
  type Raster,
} from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import {
  type DrawingDocument,
  getRaster,
  replaceRasters,
} from './drawing-document';
import { loadLayer } from './layer-memory';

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

/** With a `dirtyRect`, the layer must not be reduced. */
function getPatchContent(
  drawing: DrawingDocument,
  layerId: string,
  dirtyRect: Rect | undefined,
): Patch['content'] {
  const raster = drawing.rasters.get(layerId);
  if (raster === undefined) {
    return null;
  }
  if (dirtyRect === undefined) {
    return isRaster(raster) ? raster : omitPreview(raster);
  }
  const overlap = intersectRects(raster.bounds, dirtyRect);
  return overlap && cropRaster(getRaster(drawing, layerId), overlap);
}

function createStep(
  before: DrawingDocument,
  after: DrawingDocument,
  dirtyRect: Rect | undefined,
): Step {
  const patches = [
    ...new Set([...before.rasters.keys(), ...after.rasters.keys()]),
  ]
    .filter(
      layerId => before.rasters.get(layerId) !== after.rasters.get(layerId),
    )
    .map(layerId => ({
      layerId,
      content: getPatchContent(before, layerId, dirtyRect),
    }));
  return {
    layers: before.layers,
    activeLayerId: before.activeLayerId,
    dirtyRect,
    patches,
  };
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
          sum + (isRaster(content) ? content.pixels.byteLength : 0),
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
    let before = current;
    const changes: [layerId: string, raster: Raster | null][] = [];
    for (const { layerId, content } of patches) {
      const patch = content && (await this.rasterStore.loadRaster(content));
      if (dirtyRect === undefined) {
        changes.push([layerId, patch]);
      } else {
        before = await loadLayer(before, layerId, this.rasterStore);
        changes.push([
          layerId,
          patchRaster(getRaster(before, layerId), [
            cropRaster(patch, dirtyRect),
          ]),
        ]);
      }
    }
    const restored = {
      ...before,
      layers,
      activeLayerId,
      rasters: replaceRasters(before.rasters, ...changes),
      selection: null,
    };
    const loaded = await loadLayer(restored, activeLayerId, this.rasterStore);
    stack.pop();
    this.stacks[direction === 'undo' ? 'redo' : 'undo'].push(
      createStep(before, restored, dirtyRect),
    );
    return loaded;
  }

  /** With a full disk, the steps that do not fit in memory are dropped. */
  async enforceBudget(): Promise<void> {
    while (this.getMemoryBytes() > this.budgetBytes) {
      const [{ stack, index }] = Object.values(this.stacks)
        .map(steps => ({
          stack: steps,
          index: steps.findIndex(step =>
            step.patches.some(patch => isRaster(patch.content)),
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
      if (isRaster(patch.content)) {
        patch.content = await this.rasterStore.saveRaster(patch.content);
      }
    }
  }
}
