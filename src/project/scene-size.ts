import type { Point } from '../geometry/point';
import type { Size } from '../geometry/rect';
import type { Aspect } from './schema/project';

const SCENE_SIZES: Record<Aspect, Size> = {
  '16:9': { width: 1920, height: 1080 },
  '9:16': { width: 1080, height: 1920 },
  '1:1': { width: 1080, height: 1080 },
  '4:5': { width: 1080, height: 1350 },
};
const SCENE_CANVAS_LONG_SIDE = 2560;

/** Pixels of the canvas that a character is drawn on. */
export const CHARACTER_CANVAS_SIZE: Size = { width: 1536, height: 2048 };

/** Returns the size of scene space, whose origin is the top-left corner. */
export function getSceneSize(aspect: Aspect): Size {
  return SCENE_SIZES[aspect];
}

export function getSceneCenter(aspect: Aspect): Point {
  const { width, height } = getSceneSize(aspect);
  return { x: width / 2, y: height / 2 };
}

/** Returns the pixels of the canvas that a scene layer is drawn on. */
export function getSceneCanvasSize(aspect: Aspect): Size {
  const { width, height } = getSceneSize(aspect);
  const scale = SCENE_CANVAS_LONG_SIDE / Math.max(width, height);
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}
