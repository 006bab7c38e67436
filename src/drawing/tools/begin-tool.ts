'worklet';

import type { CanvasContent, CanvasSession } from '../canvas/canvas-session';
import type { PointerSample } from '../stroke/stroke-path';
import { beginBrush } from './brush-tool';
import { beginEyedropper } from './eyedropper-tool';
import { beginFill } from './fill-tool';
import { beginLasso } from './lasso-tool';
import type { ToolGesture } from './tool';
import { beginTransform } from './transform-tool';

/** Starts a gesture of the session's tool at `sample`, in canvas pixels. A hidden layer is never edited. */
export function beginTool(
  session: CanvasSession,
  content: CanvasContent,
  sample: PointerSample,
): ToolGesture {
  const { tool } = session.settings;
  if (tool.kind === 'eyedropper') {
    return beginEyedropper(session, sample);
  }
  if (!content.isActiveVisible) {
    return {
      updateGesture: () => {},
      endGesture: () => ({ type: 'hiddenLayer' }),
      cancelGesture: () => {},
    };
  }
  switch (tool.kind) {
    case 'brush':
      return beginBrush(session, tool.style, sample);
    case 'fill':
      return beginFill(session.viewport.canvasSize, tool.style, sample);
    case 'lasso':
      return (
        beginTransform(session, sample) ?? beginLasso(session.viewport, sample)
      );
  }
}
