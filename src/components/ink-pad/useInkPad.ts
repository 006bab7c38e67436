import { useStore } from 'zustand';
import { createDrawingDocument } from '../../drawing/document/drawing-document';
import { saveLayers } from '../../drawing/document/drawing-saver';
import type { Size } from '../../geometry/rect';
import { createCharacterLayer } from '../../project/create-node';
import type { Bitmap } from '../../project/schema/layer';
import { type OpenDrawing, useDrawingEditor } from './useDrawingEditor';

export interface InkPadController extends OpenDrawing {
  isEmpty: boolean;
  isModified: boolean;
  /** Stores the pad as a cropped PNG, or resolves to null if it is blank. Rejects if the write fails, and the pad keeps its pixels. */
  saveBitmap: () => Promise<Bitmap | null>;
}

/** Holds the pixels and history of an `InkPad`. The arguments are read at mount; bitmap bounds are in canvas pixels. */
export function useInkPad(
  canvasSize: Size,
  initialBitmap: Bitmap | null = null,
): InkPadController {
  const openDrawing = useDrawingEditor(() =>
    createDrawingDocument(canvasSize, [
      { ...createCharacterLayer(''), bitmap: initialBitmap },
    ]),
  );
  const { drawingEditor, loadStatus } = openDrawing;
  const hasPixels = useStore(
    drawingEditor.store,
    state => state.drawing.rasters.size > 0,
  );
  const isModified = useStore(
    drawingEditor.store,
    state => state.undoCount > 0,
  );

  async function saveBitmap(): Promise<Bitmap | null> {
    if (loadStatus !== 'ready') {
      return initialBitmap;
    }
    await drawingEditor.waitForEdits();
    const [layer] = await saveLayers(
      drawingEditor.getDrawing(),
      drawingEditor.rasterStore,
    );
    return layer.bitmap;
  }

  return {
    ...openDrawing,
    isEmpty: loadStatus === 'ready' ? !hasPixels : initialBitmap === null,
    isModified,
    saveBitmap,
  };
}
