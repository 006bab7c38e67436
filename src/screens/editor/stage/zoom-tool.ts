import type {
  Interaction,
  Pinch,
} from '../../../components/stage/touch-tracker';
import {
  addPoints,
  type Point,
  scalePoint,
  subtractPoints,
} from '../../../geometry/point';
import type { Size } from '../../../geometry/rect';
import { clampNumber } from '../../../geometry/scalar';
import type { EditorView } from '../editor-view';

const MAX_STAGE_ZOOM = 6;

/** Clamps `offset` so that the magnified stage still covers the view. */
function setStageZoom(
  view: EditorView,
  size: Size,
  scale: number,
  offset: Point,
): void {
  view.stageZoom.setState({
    scale,
    x: clampNumber(offset.x, size.width * (1 - scale), 0),
    y: clampNumber(offset.y, size.height * (1 - scale), 0),
  });
}

export function beginStagePan(
  view: EditorView,
  size: Size,
  startPoint: Point,
): Interaction<Point> {
  const start = view.stageZoom.getState();
  return {
    update: point =>
      setStageZoom(
        view,
        size,
        start.scale,
        addPoints(start, subtractPoints(point, startPoint)),
      ),
  };
}

export function beginStageZoom(
  view: EditorView,
  size: Size,
  startCenter: Point,
): Interaction<Pinch> {
  const start = view.stageZoom.getState();
  const anchor = scalePoint(
    subtractPoints(startCenter, start),
    1 / start.scale,
  );
  return {
    update: pinch => {
      const scale = clampNumber(start.scale * pinch.scale, 1, MAX_STAGE_ZOOM);
      setStageZoom(
        view,
        size,
        scale,
        subtractPoints(pinch.center, scalePoint(anchor, scale)),
      );
    },
  };
}
