'worklet';

import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { convertToRect } from '../../geometry/rect';
import { drawSelectionHandles } from '../tools/transform-tool';
import type { CanvasSession } from './canvas-session';
import { drawLayers } from './draw-layers';

/** Draws one frame of the canvas, in screen points. */
export function drawSession(canvas: SkCanvas, session: CanvasSession): void {
  const { content, viewport, input } = session;
  if (content === null) {
    return;
  }
  canvas.save();
  canvas.translate(viewport.x, viewport.y);
  canvas.scale(viewport.scale, viewport.scale);
  canvas.clipRect(convertToRect(viewport.canvasSize), ClipOp.Intersect, false);
  drawLayers(canvas, session, content);
  canvas.drawPicture(content.pictures.guides);
  canvas.restore();
  if (content.selectionFrame !== null) {
    drawSelectionHandles(canvas, content.selectionFrame, viewport);
  }
  if (input.kind === 'tool') {
    input.gesture.drawOverlay?.(canvas);
  }
}
