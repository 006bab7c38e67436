'worklet';

import type { CanvasSession } from '../canvas/canvas-session';
import { recordPicture } from '../record-picture';
import {
  beginStroke,
  disposeStroke,
  extendStroke,
  finishStroke,
  type StrokeContext,
  type StrokeStyle,
} from '../stroke/live-stroke';
import { createPaperGrain } from '../stroke/paper-grain';
import { drawStrokeMask } from '../stroke/stroke-mask';
import type { PointerSample } from '../stroke/stroke-path';
import type { ToolGesture } from './tool';

export function beginBrush(
  session: CanvasSession,
  style: StrokeStyle,
  start: PointerSample,
): ToolGesture {
  const strokeId = session.lastStrokeId + 1;
  const context: StrokeContext = {
    canvasSize: session.viewport.canvasSize,
    viewScale: session.viewport.scale,
    getPaperGrain: () => (session.paperGrain ??= createPaperGrain()),
    strokeId,
  };
  const liveStroke = beginStroke(style, context, start);
  return {
    updateGesture: sample => extendStroke(liveStroke, sample),
    endGesture: () => {
      const stroke = finishStroke(liveStroke);
      // Each thread disposes its own picture.
      session.pendingStrokes.push({
        strokeId,
        picture: recordPicture(canvas => canvas.drawPicture(stroke.picture)),
      });
      session.lastStrokeId = strokeId;
      return { type: 'stroke', strokeId, stroke };
    },
    cancelGesture: () => disposeStroke(liveStroke),
    drawOnLayer: canvas => drawStrokeMask(canvas, liveStroke.mask),
  };
}
