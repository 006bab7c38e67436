import { transformPoint } from '../geometry/matrix';
import { getBoundingRect } from '../geometry/rect';
import { memoizeByReference } from '../project/memoize-by-reference';
import type { Bone } from '../project/schema/bone';
import type { Pose } from '../project/schema/track';
import { computeBoneMatrices, getRestTip } from './forward-kinematics';
import { getLegRoles, SIDES } from './limb-roles';

const LEG_ROLES = new Set<Bone['role']>(SIDES.flatMap(getLegRoles));

/** Returns the height at rest, by which root movement is scaled to a rig. `bones` is not empty. */
export const getSkeletonHeight = memoizeByReference(
  (bones: readonly Bone[]): number =>
    getBoundingRect([...bones, ...bones.map(getRestTip)]).height,
);

/** Sets `y` so that the lowest point of the legs is as low as at rest. Without legs, returns `pose`. */
export function groundPose(bones: readonly Bone[], pose: Pose): Pose {
  const matrices = computeBoneMatrices(bones, pose);
  let groundY = -Infinity;
  let lowestY = -Infinity;
  bones.forEach((bone, index) => {
    if (LEG_ROLES.has(bone.role)) {
      const restTip = getRestTip(bone);
      groundY = Math.max(groundY, restTip.y);
      lowestY = Math.max(lowestY, transformPoint(matrices[index], restTip).y);
    }
  });
  return groundY === -Infinity
    ? pose
    : { ...pose, y: pose.y + groundY - lowestY };
}
