import { useCallback, useEffect, useState } from 'react';
import { useApplication } from '../../app/useApplication';
import type { DrawingDocument } from '../../drawing/document/drawing-document';
import { DrawingEditor } from '../../drawing/document/drawing-editor';
import { RasterStore } from '../../drawing/raster/raster-store';

export interface OpenDrawing {
  drawingEditor: DrawingEditor;
  /** The drawing must not be edited or saved until it is `ready`. */
  loadStatus: 'loading' | 'ready' | 'failed';
  retryLoad: () => void;
}

/** Opens the drawing that `createDrawing` returns at mount, and loads its bitmaps. */
export function useDrawingEditor(
  createDrawing: () => DrawingDocument,
): OpenDrawing {
  const { services, storage } = useApplication();
  const [drawingEditor] = useState(
    () =>
      new DrawingEditor(
        createDrawing(),
        new RasterStore(services.imageCodec, storage.blobs),
      ),
  );
  const [loadStatus, setLoadStatus] =
    useState<OpenDrawing['loadStatus']>('loading');

  const loadRasters = useCallback(() => {
    setLoadStatus('loading');
    drawingEditor.loadRasters().then(
      () => setLoadStatus('ready'),
      () => setLoadStatus('failed'),
    );
  }, [drawingEditor]);
  useEffect(loadRasters, [loadRasters]);

  return { drawingEditor, loadStatus, retryLoad: loadRasters };
}
