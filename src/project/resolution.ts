import type { Size } from '../geometry/rect';
import { getSceneSize } from './scene-size';
import type { Aspect } from './schema/project';

/** Each resolution is the short side of a frame, in pixels. */
export const RESOLUTIONS = [480, 720, 1080, 1440, 2160] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

/** Both sides are even, which H.264 requires. */
export function getFrameSize(aspect: Aspect, shortSide: number): Size {
  const { width, height } = getSceneSize(aspect);
  const scaleSide = (side: number): number =>
    2 * Math.ceil((side * shortSide) / Math.min(width, height) / 2);
  return { width: scaleSide(width), height: scaleSide(height) };
}

export function formatResolution(shortSide: number): string {
  return shortSide === 2160 ? '4K' : `${shortSide}p`;
}
