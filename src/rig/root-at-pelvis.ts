import { normalizeAngle } from '../geometry/angle';
import type { Bone } from '../project/schema/bone';
import { computeBoneGeometry } from './create-bone';
import { findBestItem } from './find-best';
import { getParentIndices, getRestTip } from './forward-kinematics';
import { getChildIndices } from './ik-chain';
import { areCoincident, isHandlePinned } from './pose-handles';

/** In degrees from straight down. */
const MAX_SPINE_LEAN = 30;
/** A leg ends this fraction of the spine's length below the pelvis, which a toe does not. */
const MIN_LEG_FRACTION = 0.22;

/** Lists the downward bones from the root's joint through the bone at `index`. Returns null if there is no such chain. */
function traceSpine(bones: readonly Bone[], index: number): Bone[] | null {
  const bone: Bone | undefined = bones[index];
  if (
    bone === undefined ||
    Math.abs(normalizeAngle(bone.restAngle - 90)) > MAX_SPINE_LEAN
  ) {
    return null;
  }
  const upperSpine = areCoincident(bone, bones[0])
    ? []
    : traceSpine(bones, getParentIndices(bones)[index]);
  return upperSpine && [...upperSpine, bone];
}

function getLowestY(bones: readonly Bone[], index: number): number {
  return Math.max(
    getRestTip(bones[index]).y,
    ...getChildIndices(bones)[index].map(childIndex =>
      getLowestY(bones, childIndex),
    ),
  );
}

function endsInTwoLegs(bones: readonly Bone[], index: number): boolean {
  const pelvis = getRestTip(bones[index]);
  const minFootY = pelvis.y + MIN_LEG_FRACTION * (pelvis.y - bones[0].y);
  const legIndices = getChildIndices(bones)[index].filter(
    childIndex =>
      bones[childIndex].y > (bones[index].y + pelvis.y) / 2 &&
      getLowestY(bones, childIndex) > minFootY,
  );
  return legIndices.length >= 2;
}

/**
 * Reverses a spine that was drawn down from the head, neck or chest, so that the body leans about
 * its hips and the head turns alone. No joint moves. Any other skeleton is returned unchanged.
 */
export function rootAtPelvis(bones: readonly Bone[]): readonly Bone[] {
  const spines = bones
    .map((_, index) =>
      endsInTwoLegs(bones, index) ? traceSpine(bones, index) : null,
    )
    .filter(spine => spine !== null);
  const spine = findBestItem(spines, ({ length }) => length);
  if (spine === undefined) {
    return bones;
  }
  const reversedSpine = spine
    .map((bone, index) => ({
      ...bone,
      ...computeBoneGeometry(getRestTip(bone), bone),
      parentId: index + 1 < spine.length ? spine[index + 1].id : null,
      pinned: isHandlePinned(bones, {
        boneIndex: bones.indexOf(bone),
        end: 'tip',
      }),
      tipPinned: index === 0 && bone.pinned,
    }))
    .reverse();
  const otherBones = bones
    .filter(bone => !spine.includes(bone))
    .map(bone => ({
      ...bone,
      parentId:
        spine.find(spineBone => areCoincident(spineBone, bone))?.id ??
        bone.parentId,
    }));
  return [...reversedSpine, ...otherBones];
}
