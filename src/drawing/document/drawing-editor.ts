import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Raster } from '../raster/raster';
import type { RasterStore } from '../raster/raster-store';
import type { DrawingDocument, DrawingEdit } from './drawing-document';
import { DrawingHistory } from './drawing-history';

export interface DrawingState {
  drawing: DrawingDocument;
  undoCount: number;
  redoCount: number;
}

export type EditFunction = (
  drawing: DrawingDocument,
) => DrawingEdit | Promise<DrawingEdit>;

/** One open drawing. Edits, undo and redo run one at a time, in the order of the calls. */
export class DrawingEditor {
  readonly store: StoreApi<DrawingState>;
  private readonly editLock = new Mutex();
  private lastMergeId: string | undefined;

  constructor(
    drawing: DrawingDocument,
    readonly rasterStore: RasterStore,
    private readonly history = new DrawingHistory(rasterStore),
  ) {
    this.store = createStore<DrawingState>(() => ({
      drawing,
      undoCount: 0,
      redoCount: 0,
    }));
  }

  getDrawing(): DrawingDocument {
    return this.store.getState().drawing;
  }

  /** Reads each layer's `bitmap`. This is not an undo step. */
  loadRasters(): Promise<void> {
    return this.replaceDrawing(async drawing => {
      const rasters = new Map<string, Raster>();
      for (const { id, bitmap } of drawing.layers) {
        if (bitmap !== null) {
          rasters.set(id, await this.rasterStore.loadRaster(bitmap));
        }
      }
      return { ...drawing, rasters };
    });
  }

  applyEdit(edit: EditFunction): Promise<void> {
    return this.replaceDrawing(async drawing => {
      const { dirtyRect, mergeId, ...changes } = await edit(drawing);
      const edited = { ...drawing, selection: null, ...changes };
      const isChanged =
        edited.layers !== drawing.layers || edited.rasters !== drawing.rasters;
      if (
        isChanged &&
        (mergeId === undefined || mergeId !== this.lastMergeId)
      ) {
        this.history.recordStep(drawing, edited, dirtyRect);
      }
      this.lastMergeId = mergeId;
      return edited;
    });
  }

  applyHistoryStep(direction: 'undo' | 'redo'): Promise<void> {
    return this.replaceDrawing(drawing => {
      this.lastMergeId = undefined;
      return this.history.applyStep(direction, drawing);
    });
  }

  /** Resolves when every edit that has been requested is applied. */
  waitForEdits(): Promise<void> {
    return this.editLock.runExclusive(() => {});
  }

  private replaceDrawing(
    update: (drawing: DrawingDocument) => Promise<DrawingDocument>,
  ): Promise<void> {
    return this.editLock.runExclusive(async () => {
      const drawing = await update(this.getDrawing());
      this.store.setState({
        drawing,
        undoCount: this.history.getStepCount('undo'),
        redoCount: this.history.getStepCount('redo'),
      });
      await this.history.enforceBudget();
    });
  }
}
