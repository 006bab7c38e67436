import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useRequiredContext } from '../../app/useRequiredContext';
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
  return useRequiredContext(DrawContext, 'DrawContext');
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
