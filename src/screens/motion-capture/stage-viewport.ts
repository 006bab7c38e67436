import { getRectCenter, type Rect, type Size } from '../../geometry/rect';
import { clampNumber } from '../../geometry/scalar';

/** Room for raised arms and jumps, as a factor of the character's size at rest. */
const FOCUS_MARGIN = 1.2;

function getOffset(
  viewLength: number,
  sceneLength: number,
  focusCenter: number,
): number {
  return sceneLength <= viewLength
    ? (viewLength - sceneLength) / 2
    : clampNumber(viewLength / 2 - focusCenter, viewLength - sceneLength, 0);
}

/** Returns where to draw the scene so that it fills as much of `view` as it can while `focus`, a part of the scene, stays visible. */
export function getStageViewport(view: Size, scene: Size, focus: Rect): Rect {
  const axisScales = [view.width / scene.width, view.height / scene.height];
  const scale = clampNumber(
    Math.min(view.width / focus.width, view.height / focus.height) /
      FOCUS_MARGIN,
    Math.min(...axisScales),
    Math.max(...axisScales),
  );
  const center = getRectCenter(focus);
  const width = scene.width * scale;
  const height = scene.height * scale;
  return {
    x: getOffset(view.width, width, center.x * scale),
    y: getOffset(view.height, height, center.y * scale),
    width,
    height,
  };
}
