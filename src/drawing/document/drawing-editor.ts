import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bitmap } from '../../project/schema/layer';
import { StorageFullError } from '../../services/file-system';
import type { RasterStore } from '../raster/raster-store';
import type { DrawingDocument, DrawingEdit } from './drawing-document';
import { DrawingHistory } from './drawing-history';
import { fitRasters, LAYER_BUDGET_BYTES, loadLayer } from './layer-memory';

export interface DrawingState {
  drawing: DrawingDocument;
  /** Counts the changes that need saving. Loading or reducing a layer is not one. */
  changeCount: number;
  undoCount: number;
  redoCount: number;
}

export type EditFunction = (
  drawing: DrawingDocument,
  rasterStore: RasterStore,
) => DrawingEdit | Promise<DrawingEdit>;

/** One open drawing. Edits, undo and redo run one at a time, in the order of the calls. */
export class DrawingEditor {
  readonly store: StoreApi<DrawingState>;
  private readonly editLock = new Mutex();
  private changeCount = 0;
  private lastMergeId: string | undefined;

  constructor(
    drawing: DrawingDocument,
    readonly rasterStore: RasterStore,
    private readonly history = new DrawingHistory(rasterStore),
    private readonly layerBudgetBytes = LAYER_BUDGET_BYTES,
  ) {
    this.store = createStore<DrawingState>(() => ({
      drawing,
      changeCount: 0,
      undoCount: 0,
      redoCount: 0,
    }));
  }

  getDrawing(): DrawingDocument {
    return this.store.getState().drawing;
  }

  /** Reads each layer's `bitmap`. This is not an undo step. */
  loadRasters(): Promise<void> {
    return this.replaceDrawing(drawing => {
      const bitmaps = new Map<string, Bitmap>();
      for (const { id, bitmap } of drawing.layers) {
        if (bitmap !== null) {
          bitmaps.set(id, bitmap);
        }
      }
      return fitRasters(
        drawing,
        bitmaps,
        this.rasterStore,
        this.layerBudgetBytes,
      );
    });
  }

  applyEdit(edit: EditFunction): Promise<void> {
    return this.replaceDrawing(async drawing => {
      const { dirtyRect, mergeId, ...changes } = await edit(
        drawing,
        this.rasterStore,
      );
      const edited = { ...drawing, selection: null, ...changes };
      // This can fail, so it precedes every change to the history.
      const loaded = await loadLayer(
        edited,
        edited.activeLayerId,
        this.rasterStore,
      );
      if (
        edited.layers !== drawing.layers ||
        edited.rasters !== drawing.rasters
      ) {
        this.changeCount++;
        if (mergeId === undefined || mergeId !== this.lastMergeId) {
          this.history.recordStep(drawing, edited, dirtyRect);
        }
      }
      this.lastMergeId = mergeId;
      return loaded;
    });
  }

  applyHistoryStep(direction: 'undo' | 'redo'): Promise<void> {
    return this.replaceDrawing(async drawing => {
      this.lastMergeId = undefined;
      const restored = await this.history.applyStep(direction, drawing);
      if (restored !== drawing) {
        this.changeCount++;
      }
      return restored;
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
        changeCount: this.changeCount,
        undoCount: this.history.getStepCount('undo'),
        redoCount: this.history.getStepCount('redo'),
      });
      await this.enforceLayerBudget();
      await this.history.enforceBudget();
    });
  }

  /** With a full disk the layers stay in memory, and autosave reports the failure. */
  private async enforceLayerBudget(): Promise<void> {
    const current = this.getDrawing();
    try {
      const drawing = await fitRasters(
        current,
        current.rasters,
        this.rasterStore,
        this.layerBudgetBytes,
      );
      if (drawing !== current) {
        this.store.setState({ drawing });
      }
    } catch (error) {
      if (!(error instanceof StorageFullError)) {
        throw error;
      }
    }
  }
}
