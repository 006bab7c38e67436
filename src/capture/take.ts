import { getAvailableFrameCount } from '../project/cartoon-duration';
import { MAX_MOTION_TAKE_MS } from '../project/limits';
import { addNodeMovement } from '../project/node-movement';
import type { Project } from '../project/schema/project';
import type { Scene } from '../project/schema/scene';
import type { FrameRange, Pose } from '../project/schema/track';

export interface Take {
  characterId: string;
  /** The scene frame of the first pose. */
  startFrame: number;
  /** One per frame. */
  poses: Pose[];
  /** The scene frames to keep. Trimming does not shift them, so they stay in time with the audio. */
  keptRange: FrameRange;
}

export function getMaxTakeFrameCount(
  project: Project,
  scene: Scene,
  startFrame: number,
): number {
  return Math.min(
    (MAX_MOTION_TAKE_MS * project.fps) / 1000,
    getAvailableFrameCount(project, scene, startFrame),
  );
}

/** Replaces the character's keyframes in the kept range with a motion block called `name`. */
export function addTake(
  scene: Scene,
  { characterId, startFrame, poses, keptRange }: Take,
  name: string,
): Scene {
  return addNodeMovement(scene, name, {
    nodeId: characterId,
    startFrame: keptRange.startFrame,
    poses: poses.slice(
      keptRange.startFrame - startFrame,
      keptRange.endFrame - startFrame + 1,
    ),
    transforms: [],
  });
}
