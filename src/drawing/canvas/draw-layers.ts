'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';
import { convertToRowMajor } from '../../geometry/matrix';
import { createLayerPaint } from '../../render/layer-paint';
import { getFrameMatrix } from '../tools/selection-frame';
import type { CanvasContent, CanvasSession } from './canvas-session';

function drawActiveLayer(
  canvas: SkCanvas,
  { pendingStrokes, input }: CanvasSession,
  { pictures, activeStyle, selectionFrame }: CanvasContent,
): void {
  const paint = createLayerPaint(activeStyle.opacity, activeStyle.blend);
  canvas.saveLayer(paint);
  paint.dispose();
  canvas.drawPicture(pictures.activeLayer);
  pendingStrokes.forEach(({ picture }) => canvas.drawPicture(picture));
  if (input.kind === 'tool') {
    input.gesture.drawOnLayer?.(canvas);
  }
  if (selectionFrame !== null) {
    canvas.concat(convertToRowMajor(getFrameMatrix(selectionFrame)));
    canvas.drawPicture(pictures.selection);
  }
  canvas.restore();
}

/** Draws the background and the layers, with the gesture in progress, in canvas pixels. */
export function drawLayers(
  canvas: SkCanvas,
  session: CanvasSession,
  content: CanvasContent,
): void {
  canvas.drawPicture(content.pictures.background);
  if (content.isIsolated) {
    canvas.saveLayer();
  } else {
    canvas.save();
  }
  canvas.drawPicture(content.pictures.lowerLayers);
  if (content.isActiveVisible) {
    drawActiveLayer(canvas, session, content);
  }
  canvas.drawPicture(content.pictures.upperLayers);
  canvas.restore();
}
