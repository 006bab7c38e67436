import { MAX_CARTOON_SECONDS } from './limits';
import type { CartoonContent, Project } from './schema/project';
import type { Scene } from './schema/scene';

export function getContentFrameCount(
  content: CartoonContent,
  fps: number,
): number {
  return content.kind === 'scene'
    ? content.durationFrames
    : Math.round(content.durationSec * fps);
}

/** Returns the frames between the item at `itemIndex` and the next one. */
export function getTransitionFrameCount(
  { items, fps }: Project,
  itemIndex: number,
): number {
  const { type, durationSec } = items[itemIndex].transition;
  return type === 'cut' || itemIndex === items.length - 1
    ? 0
    : Math.round(durationSec * fps);
}

export function getCartoonFrameCount(project: Project): number {
  return project.items.reduce(
    (frameCount, { content }, index) =>
      frameCount +
      getContentFrameCount(content, project.fps) +
      getTransitionFrameCount(project, index),
    0,
  );
}

/** Returns the frames that can be added before the cartoon reaches its limit. */
export function getRemainingFrameCount(project: Project): number {
  return MAX_CARTOON_SECONDS * project.fps - getCartoonFrameCount(project);
}

/** Returns the frames from `startFrame` to the end of `scene`, if it were extended to the cartoon's limit. */
export function getAvailableFrameCount(
  project: Project,
  scene: Scene,
  startFrame: number,
): number {
  return scene.durationFrames - startFrame + getRemainingFrameCount(project);
}
