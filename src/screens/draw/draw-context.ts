import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { DrawingActions } from '../../components/ink-pad/useDrawingActions';
import type { DrawingDocument } from '../../drawing/document/drawing-document';
import type { DrawingEditor } from '../../drawing/document/drawing-editor';
import type { DrawingTarget } from '../../drawing/document/drawing-target';
import type { ToolSettings } from './tool-settings';

export interface DrawContextValue extends DrawingActions {
  target: DrawingTarget;
  drawingEditor: DrawingEditor;
  toolStore: StoreApi<ToolSettings>;
}

export const DrawContext = createContext<DrawContextValue | null>(null);

export function useDrawContext(): DrawContextValue {
  const value = useContext(DrawContext);
  if (value === null) {
    throw new Error('useDrawContext requires a DrawContext ancestor');
  }
  return value;
}

export function useDrawing<Selected>(
  selector: (drawing: DrawingDocument) => Selected,
): Selected {
  return useStore(useDrawContext().drawingEditor.store, state =>
    selector(state.drawing),
  );
}

export function useToolSettings<Selected>(
  selector: (settings: ToolSettings) => Selected,
): Selected {
  return useStore(useDrawContext().toolStore, selector);
}
