import {
  getContentFrameCount,
  getTransitionFrameCount,
} from '../project/cartoon-duration';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Project } from '../project/schema/project';

export interface CartoonPosition {
  itemIndex: number;
  /** The frame of the item. A transition holds its last one. */
  contentFrame: number;
  /** Progress towards the first frame of the next item, in (0, 1). Null outside a transition. */
  transitionProgress: number | null;
}

/** Returns the cartoon frame at which each item starts. */
export const listItemStartFrames = memoizeByReference(
  (project: Project): number[] => {
    let nextStartFrame = 0;
    return project.items.map(({ content }, index) => {
      const startFrame = nextStartFrame;
      nextStartFrame +=
        getContentFrameCount(content, project.fps) +
        getTransitionFrameCount(project, index);
      return startFrame;
    });
  },
);

/** A `frame` past the end gives the last frame. */
export function locateCartoonFrame(
  project: Project,
  frame: number,
): CartoonPosition {
  const startFrames = listItemStartFrames(project);
  const nextIndex = startFrames.findIndex(startFrame => startFrame > frame);
  const itemIndex = (nextIndex === -1 ? startFrames.length : nextIndex) - 1;
  const itemFrame = frame - startFrames[itemIndex];
  const lastContentFrame =
    getContentFrameCount(project.items[itemIndex].content, project.fps) - 1;
  const transitionFrameCount = getTransitionFrameCount(project, itemIndex);
  return {
    itemIndex,
    contentFrame: Math.min(itemFrame, lastContentFrame),
    transitionProgress:
      itemFrame > lastContentFrame && transitionFrameCount > 0
        ? (itemFrame - lastContentFrame) / (transitionFrameCount + 1)
        : null,
  };
}

/** Returns the frame that stands for the cartoon: the middle of its first scene. */
export function getPosterFrame(project: Project): number {
  const index = Math.max(
    0,
    project.items.findIndex(({ content }) => content.kind === 'scene'),
  );
  const { content } = project.items[index];
  return (
    listItemStartFrames(project)[index] +
    Math.floor(getContentFrameCount(content, project.fps) / 2)
  );
}
