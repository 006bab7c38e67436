import { invertMatrix, transformVector } from '../../geometry/matrix';
import { addPoints, subtractPoints } from '../../geometry/point';
import type { Character } from '../../project/schema/character';
import type { SceneNode } from '../../project/schema/scene';
import { getLegLength, listLegs } from '../motions/legs';
import {
  closeSeam,
  createPoseAnchor,
  getSeamWeight,
} from '../motions/pose-blending';
import { solveControls } from '../motions/solve-controls';
import { samplePose } from '../sample-pose';
import { sampleTransform } from '../sample-transform';
import { getNodeMatrix } from '../scene-matrices';
import { turnCharacter } from '../turn-character';
import { keepAnimatedArm, listAnimatedArms } from './animated-arms';
import type { DragFollower } from './drag-follower';
import { advanceGait, type GaitMotions, STANDING_GAIT, turnGait } from './gait';

/** Leg lengths that a character steps backward before it turns, so that a trembling finger does not turn it. */
const TURN_DISTANCE = 0.15;

function createWalkFollower(
  character: Character,
  motions: GaitMotions,
  startFrame: number,
  fps: number,
): DragFollower {
  const { bones } = character;
  const legLength = getLegLength(bones);
  const { origin, anchorPose } = createPoseAnchor(character, startFrame);
  const animatedArms = listAnimatedArms(character, startFrame);
  const seam = {
    generatedPose: anchorPose(
      solveControls(bones, STANDING_GAIT.controls, 'forward'),
    ),
    existingPose: samplePose(character, startFrame),
  };
  let gait = STANDING_GAIT;
  let transform = sampleTransform(character.transformTrack, startFrame);
  let previousOffset = { x: 0, y: 0 };
  let backwardDistance = 0;

  return ({ frame, offset }) => {
    const movement = subtractPoints(offset, previousOffset);
    const { x, y } = transformVector(
      invertMatrix(getNodeMatrix(character, transform)),
      movement,
    );
    let forwardDistance = x / legLength;
    previousOffset = offset;
    transform = { ...transform, ...addPoints(transform, movement) };
    backwardDistance = Math.max(0, backwardDistance - forwardDistance);
    if (backwardDistance > TURN_DISTANCE) {
      transform = turnCharacter(character, transform, origin);
      gait = turnGait(gait);
      forwardDistance = -forwardDistance;
      backwardDistance = 0;
    }
    gait = advanceGait(gait, motions, {
      forwardDistance,
      distance: Math.hypot(x, y) / legLength,
      seconds: 1 / fps,
    });

    const pose = closeSeam(
      bones,
      anchorPose(solveControls(bones, gait.controls, 'forward')),
      seam,
      getSeamWeight((frame - startFrame) / fps),
    );
    return {
      pose: animatedArms.reduce(
        (result, arm) => keepAnimatedArm(character, result, arm, frame, fps),
        pose,
      ),
      transform,
      isSettled: gait.activity === 0,
    };
  };
}

/** The node's keyed scale, rotation and opacity continue to play. */
function createSlideFollower(
  { transformTrack }: SceneNode,
  startFrame: number,
): DragFollower {
  const start = sampleTransform(transformTrack, startFrame);
  return ({ frame, offset }) => ({
    transform: {
      ...sampleTransform(transformTrack, frame),
      ...addPoints(start, offset),
    },
    isSettled: true,
  });
}

/** A character with two legs turns and walks after the finger. Any other node slides. */
export function createNodeFollower(
  node: SceneNode,
  motions: GaitMotions,
  startFrame: number,
  fps: number,
): DragFollower {
  return node.kind === 'character' && listLegs(node.bones).length === 2
    ? createWalkFollower(node, motions, startFrame, fps)
    : createSlideFollower(node, startFrame);
}
