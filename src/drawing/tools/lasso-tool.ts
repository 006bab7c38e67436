'worklet';

import { getDistance, type Point } from '../../geometry/point';
import { convertToView, type Viewport } from '../canvas/viewport';
import { drawDashedLine } from './draw-overlay';
import type { ToolGesture } from './tool';

/** Screen points between the outline's vertices. */
const MIN_VERTEX_DISTANCE = 3;

/** Traces the outline of a selection. A tap deselects. */
export function beginLasso(viewport: Viewport, start: Point): ToolGesture {
  const outline: Point[] = [{ x: start.x, y: start.y }];
  const viewOutline = [convertToView(viewport, start)];
  return {
    updateGesture: ({ x, y }) => {
      const viewPoint = convertToView(viewport, { x, y });
      if (
        getDistance(viewOutline[viewOutline.length - 1], viewPoint) >=
        MIN_VERTEX_DISTANCE
      ) {
        outline.push({ x, y });
        viewOutline.push(viewPoint);
      }
    },
    endGesture: () =>
      outline.length < 3 ? { type: 'deselect' } : { type: 'select', outline },
    cancelGesture: () => {},
    drawOverlay: canvas => drawDashedLine(canvas, viewOutline, true),
  };
}
