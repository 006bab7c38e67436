'worklet';

import type { Point } from '../../geometry/point';
import { clampNumber } from '../../geometry/scalar';
import type { CanvasSession } from '../canvas/canvas-session';
import { drawLayers } from '../canvas/draw-layers';
import { convertToView } from '../canvas/viewport';
import { convertToHexColor } from '../raster/pixel-color';
import { renderPixels } from '../../render/surface';
import { drawDisc } from './draw-overlay';
import type { ToolGesture } from './tool';

const PREVIEW_RADIUS = 26;
/** Screen points between the pointer and the preview, which a finger would otherwise cover. */
const PREVIEW_OFFSET = 64;

function getNearestPixel({ viewport }: CanvasSession, point: Point): Point {
  return {
    x: clampNumber(Math.floor(point.x), 0, viewport.canvasSize.width - 1),
    y: clampNumber(Math.floor(point.y), 0, viewport.canvasSize.height - 1),
  };
}

/** Returns the colour that the canvas shows at `point`, which is approximate on a reduced layer. */
function sampleColor(session: CanvasSession, point: Point): string {
  const { content } = session;
  const { x, y } = getNearestPixel(session, point);
  const pixels = renderPixels({ x, y, width: 1, height: 1 }, canvas => {
    if (content !== null) {
      drawLayers(canvas, session, content);
    }
  });
  return convertToHexColor(pixels[0]);
}

export function beginEyedropper(
  session: CanvasSession,
  start: Point,
): ToolGesture {
  let position = start;
  return {
    updateGesture: sample => {
      position = sample;
    },
    endGesture: () => ({
      type: 'pickColor',
      color: sampleColor(session, position),
      pixel: getNearestPixel(session, position),
    }),
    cancelGesture: () => {},
    drawOverlay: canvas => {
      const color = sampleColor(session, position);
      const { x, y } = convertToView(session.viewport, position);
      const offsetY =
        y > PREVIEW_OFFSET + PREVIEW_RADIUS ? -PREVIEW_OFFSET : PREVIEW_OFFSET;
      drawDisc(canvas, { x, y }, 3, color);
      drawDisc(canvas, { x, y: y + offsetY }, PREVIEW_RADIUS, color);
    },
  };
}
