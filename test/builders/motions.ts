import { samplePose } from '../../src/animation/sample-pose';
import { sampleTransform } from '../../src/animation/sample-transform';
import { getNodeMatrix } from '../../src/animation/scene-matrices';
import { transformPoint } from '../../src/geometry/matrix';
import type { Point } from '../../src/geometry/point';
import type { BoneRole } from '../../src/project/schema/bone';
import type { Character } from '../../src/project/schema/character';
import { computeBoneMatrices } from '../../src/rig/forward-kinematics';

const GROUND_TOLERANCE = 0.02;

/** Returns the keyed scene position of the joint of the bone with `role`. */
export function locateJoint(
  character: Character,
  role: BoneRole,
  frame: number,
): Point {
  const { bones, transformTrack } = character;
  const index = bones.findIndex(bone => bone.role === role);
  return transformPoint(
    getNodeMatrix(character, sampleTransform(transformTrack, frame)),
    transformPoint(
      computeBoneMatrices(bones, samplePose(character, frame))[index],
      bones[index],
    ),
  );
}

/** Measures how far an ankle sinks below its first height, and how far it slides in one frame at that height. */
export function measureFootErrors(character: Character) {
  let maxSinking = 0;
  let maxSliding = 0;
  for (const role of ['leftFoot', 'rightFoot'] as const) {
    const ankles = character.poseTrack.keyframes.map(({ frame }) =>
      locateJoint(character, role, frame),
    );
    const isPlanted = (ankle: Point) =>
      ankle.y > ankles[0].y - GROUND_TOLERANCE;
    ankles.slice(1).forEach((ankle, previousIndex) => {
      maxSinking = Math.max(maxSinking, ankle.y - ankles[0].y);
      if (isPlanted(ankle) && isPlanted(ankles[previousIndex])) {
        maxSliding = Math.max(
          maxSliding,
          Math.abs(ankle.x - ankles[previousIndex].x),
        );
      }
    });
  }
  return { maxSinking, maxSliding };
}
