import { transformPoint } from '../geometry/matrix';
import { addPoints, type Point, subtractPoints } from '../geometry/point';
import { getCharacter } from '../project/node-operations';
import type { Bubble } from '../project/schema/bubble';
import type { Character } from '../project/schema/character';
import type { Scene } from '../project/schema/scene';
import { samplePose } from './sample-pose';
import { sampleTransform } from './sample-transform';
import { getNodeMatrix } from './scene-matrices';

const POP_SECONDS = 0.2;

export interface EvaluatedBubble {
  bubble: Bubble;
  /** Displacement of the attached character, in scene space. */
  offset: Point;
  /** Rises to 1 as the bubble appears and falls before it disappears. */
  popProgress: number;
}

function getCharacterPosition(character: Character, frame: number): Point {
  const matrix = getNodeMatrix(
    character,
    sampleTransform(character.transformTrack, frame),
  );
  return transformPoint(
    matrix,
    addPoints(character.pivot, samplePose(character, frame)),
  );
}

function getBubbleOffset(bubble: Bubble, scene: Scene, frame: number): Point {
  if (bubble.attachedCharacterId === null) {
    return { x: 0, y: 0 };
  }
  const character = getCharacter(scene, bubble.attachedCharacterId);
  return subtractPoints(
    getCharacterPosition(character, frame),
    getCharacterPosition(character, bubble.startFrame),
  );
}

/** Returns the first frame at which the bubble is as large as it gets. */
export function getFullSizeFrame(
  { startFrame, endFrame }: Bubble,
  fps: number,
): number {
  return Math.min(
    startFrame + Math.ceil(POP_SECONDS * fps) - 1,
    Math.floor((startFrame + endFrame) / 2),
  );
}

/** `frame` is in the bubble's range. */
export function evaluateBubble(
  bubble: Bubble,
  scene: Scene,
  frame: number,
  fps: number,
): EvaluatedBubble {
  const { startFrame, endFrame } = bubble;
  // A transition freezes a scene's first and last frames, so a bubble does not pop there.
  const startDistance = startFrame > 0 ? frame - startFrame : Infinity;
  const endDistance =
    endFrame < scene.durationFrames - 1 ? endFrame - frame : Infinity;
  const edgeDistance = Math.min(startDistance, endDistance) + 1;
  return {
    bubble,
    offset: getBubbleOffset(bubble, scene, frame),
    popProgress: Math.min(1, edgeDistance / (POP_SECONDS * fps)),
  };
}
