import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { applyCanvasEvent } from '../../drawing/canvas/apply-canvas-event';
import type {
  DrawingEditor,
  EditFunction,
} from '../../drawing/document/drawing-editor';
import type { CanvasEvent } from '../../drawing/tools/tool';
import { LimitExceededError } from '../../project/limits';
import { useToast } from '../toast/useToast';

/** A failed action leaves the drawing unchanged and is explained in a toast. */
export interface DrawingActions {
  applyEdit: (edit: EditFunction) => Promise<void>;
  applyEvent: (event: CanvasEvent) => Promise<void>;
}

export function useDrawingActions(
  drawingEditor: DrawingEditor,
): DrawingActions {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useMemo(() => {
    function reportFailure(error: unknown): void {
      showToast({
        message: t(
          error instanceof LimitExceededError
            ? 'draw.layerLimit'
            : 'draw.editFailed',
        ),
        kind: 'error',
      });
    }
    return {
      applyEdit: edit => drawingEditor.applyEdit(edit).catch(reportFailure),
      applyEvent: event =>
        applyCanvasEvent(drawingEditor, event).catch(reportFailure),
    };
  }, [drawingEditor, showToast, t]);
}
