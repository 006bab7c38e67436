import type { DrawingEditor } from '../document/drawing-editor';
import { applyFill, applyStroke } from '../document/paint-edits';
import { selectOutline, transformSelection } from '../document/selection-edits';
import type { CanvasEvent } from '../tools/tool';

/** Applies an event that edits the drawing, and ignores any other. */
export async function applyCanvasEvent(
  editor: DrawingEditor,
  event: CanvasEvent,
): Promise<void> {
  switch (event.type) {
    case 'stroke':
      return editor
        .applyEdit(drawing => ({
          ...applyStroke(drawing, event.stroke),
          lastStrokeId: event.strokeId,
        }))
        .finally(() => event.stroke.picture.dispose());
    case 'fill':
      return editor.applyEdit(drawing =>
        applyFill(drawing, event.options, editor.rasterStore),
      );
    case 'select':
      return editor.applyEdit(drawing => selectOutline(drawing, event.outline));
    case 'deselect':
      return editor.applyEdit(() => ({ selection: null }));
    case 'transform':
      return editor.applyEdit(drawing =>
        transformSelection(drawing, event.frame),
      );
    case 'history':
      return editor.applyHistoryStep(event.direction);
  }
}
