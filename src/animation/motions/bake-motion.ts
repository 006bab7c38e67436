import { transformPoint } from '../../geometry/matrix';
import { addPoints } from '../../geometry/point';
import type { NodeMovement } from '../../project/node-movement';
import { roundPose, roundTransform } from '../../project/round-values';
import type { Bone } from '../../project/schema/bone';
import type { Character } from '../../project/schema/character';
import type { Pose, Transform } from '../../project/schema/track';
import { samplePose } from '../sample-pose';
import { sampleTransform } from '../sample-transform';
import { getNodeMatrix } from '../scene-matrices';
import { turnCharacter } from '../turn-character';
import { mirrorControls } from './controls';
import { getLegLength } from './legs';
import {
  getRepeatedSeconds,
  hasTravel,
  type Motion,
  repeatCycle,
  sampleMotion,
} from './motion';
import { closeSeam, createPoseAnchor, getSeamWeight } from './pose-blending';
import { solveControls } from './solve-controls';

export interface MotionSettings {
  /** 1 is the motion's own tempo. */
  speed: number;
  /** Swaps left and right. Before a motion that travels, the character turns around instead. */
  isMirrored: boolean;
  cycleCount: number;
}

export const DEFAULT_MOTION_SETTINGS: MotionSettings = {
  speed: 1,
  isMirrored: false,
  cycleCount: 1,
};

export interface BakeOptions extends MotionSettings {
  startFrame: number;
  fps: number;
}

export function getMotionPose(
  bones: readonly Bone[],
  motion: Motion,
  seconds: number,
  isMirrored = false,
): Pose {
  const controls = sampleMotion(motion, seconds);
  return hasTravel(motion)
    ? solveControls(bones, controls, 'forward')
    : solveControls(
        bones,
        isMirrored ? mirrorControls(controls) : controls,
        'outward',
      );
}

/** The poses lead out of the existing pose and, if keyframes follow, back into it. */
function bakePoses(
  character: Character,
  motion: Motion,
  times: readonly number[],
  { startFrame, fps, isMirrored }: BakeOptions,
): Pose[] {
  const { bones, poseTrack } = character;
  const { anchorPose } = createPoseAnchor(character, startFrame);
  const poses = times.map(seconds =>
    anchorPose(getMotionPose(bones, motion, seconds, isMirrored)),
  );
  const lastIndex = poses.length - 1;
  const [startSeam, endSeam] = [0, lastIndex].map(index => ({
    generatedPose: poses[index],
    existingPose: samplePose(character, startFrame + index),
  }));
  const isFollowed = poseTrack.keyframes.some(
    ({ frame }) => frame > startFrame + lastIndex,
  );
  return poses.map((pose, index) => {
    const startWeight = getSeamWeight(index / fps);
    const endWeight = isFollowed ? getSeamWeight((lastIndex - index) / fps) : 0;
    return roundPose(
      closeSeam(
        bones,
        closeSeam(bones, pose, startSeam, startWeight),
        endSeam,
        endWeight,
      ),
    );
  });
}

function bakeTravel(
  character: Character,
  motion: Motion,
  times: readonly number[],
  { startFrame, isMirrored }: BakeOptions,
): Transform[] {
  const existing = sampleTransform(character.transformTrack, startFrame);
  const start = isMirrored
    ? turnCharacter(
        character,
        existing,
        createPoseAnchor(character, startFrame).origin,
      )
    : existing;
  const matrix = getNodeMatrix(character, start);
  const legLength = getLegLength(character.bones);
  return times.map((seconds, index) => {
    const offset = {
      x: sampleMotion(motion, seconds).travel * legLength,
      y: 0,
    };
    // A track holds its first value backward in time, so the turn starts on the second frame.
    return roundTransform(
      index === 0
        ? existing
        : {
            ...start,
            ...transformPoint(matrix, addPoints(character.pivot, offset)),
          },
    );
  });
}

export function getBakedSeconds(
  motion: Motion,
  { cycleCount, speed }: MotionSettings,
): number {
  return getRepeatedSeconds(motion, cycleCount) / speed;
}

/** Applies `motion` to the character's bones by role, with one value per frame. */
export function bakeMotion(
  character: Character,
  motion: Motion,
  options: BakeOptions,
): NodeMovement {
  const repeatedMotion = repeatCycle(motion, options.cycleCount);
  const { durationSeconds } = repeatedMotion;
  const lastIndex = Math.round(getBakedSeconds(motion, options) * options.fps);
  const times = Array.from(
    { length: lastIndex + 1 },
    (_, index) => (durationSeconds * index) / lastIndex,
  );
  return {
    nodeId: character.id,
    startFrame: options.startFrame,
    poses: bakePoses(character, repeatedMotion, times, options),
    transforms: hasTravel(motion)
      ? bakeTravel(character, repeatedMotion, times, options)
      : [],
  };
}
