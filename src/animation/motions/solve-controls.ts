import { getDirectionAngle, getPolarPoint } from '../../geometry/angle';
import { transformPoint } from '../../geometry/matrix';
import { addPoints, type Point } from '../../geometry/point';
import { interpolateNumber } from '../../geometry/scalar';
import type { Bone } from '../../project/schema/bone';
import type { Pose } from '../../project/schema/track';
import { aimBones, type RoleTargets } from '../../rig/aim-bones';
import { computeBoneMatrices, getRestTip } from '../../rig/forward-kinematics';
import { groundPose } from '../../rig/ground-pose';
import { SIDES } from '../../rig/limb-roles';
import type { Controls } from './controls';
import { findKnee, getLegLength, type Leg, listLegs } from './legs';

const OUTWARD_SIGNS = { left: 1, right: -1 };
/** A foot at this height, in leg lengths, no longer holds the hips down. */
const RELEASE_HEIGHT = 0.25;

/** Forward is +x, the direction of travel. */
export type KneeDirection = 'outward' | 'forward';

interface LegGoal {
  leg: Leg;
  /** Before the hips are raised or lowered. */
  hip: Point;
  ankle: Point;
}

function getUpperBodyTargets(controls: Controls): RoleTargets {
  const { torso, head } = controls;
  const targets: RoleTargets = {
    directions: {},
    tilts: { torso, head: torso + head },
  };
  for (const side of SIDES) {
    const sign = OUTWARD_SIGNS[side];
    const upperArm = 90 + torso - sign * controls[`${side}Arm`];
    const lowerArm = upperArm - sign * controls[`${side}Elbow`];
    targets.directions[`${side}UpperArm`] = upperArm;
    targets.directions[`${side}LowerArm`] = lowerArm;
    targets.directions[`${side}Hand`] =
      lowerArm - sign * controls[`${side}Wrist`];
  }
  return targets;
}

/** A foot that tilts onto its toes raises the ankle. */
function getAnkleGoal(
  { side, upper, foot, ankle }: Leg,
  controls: Controls,
  legLength: number,
): Point {
  const toeDrop = foot
    ? getPolarPoint(
        foot,
        foot.restAngle + controls[`${side}FootTilt`],
        foot.length,
      ).y - getRestTip(foot).y
    : 0;
  return {
    x:
      interpolateNumber(ankle.x, upper.x, controls[`${side}FootTuck`]) +
      (controls[`${side}FootX`] - controls.travel) * legLength,
    y: ankle.y - Math.max(toeDrop, controls[`${side}FootHeight`] * legLength),
  };
}

/** Returns the root's vertical displacement: as the controls ask, but low enough that each planted foot is in reach. */
function getRootY(
  goals: readonly LegGoal[],
  controls: Controls,
  legLength: number,
): number {
  const requestedY = -controls.hipsHeight * legLength;
  const rootYs = goals.map(({ leg, hip, ankle }) => {
    // A leg that is drawn splayed or bent is taller once its foot is below the hip.
    const tuckRise =
      controls[`${leg.side}FootTuck`] *
      (leg.length - (leg.ankle.y - leg.upper.y));
    const preferredY = requestedY - tuckRise;
    const reach = Math.sqrt(
      Math.max(0, leg.length ** 2 - (ankle.x - hip.x) ** 2),
    );
    const contact = Math.max(
      0,
      1 - controls[`${leg.side}FootHeight`] / RELEASE_HEIGHT,
    );
    return (
      preferredY + contact * Math.max(0, ankle.y - reach - hip.y - preferredY)
    );
  });
  return goals.length > 0 ? Math.max(...rootYs) : requestedY;
}

/** Poses any skeleton by its roles: the arms by direction, and the legs so that the feet are where `controls` puts them. */
export function solveControls(
  bones: readonly Bone[],
  controls: Controls,
  kneeDirection: KneeDirection,
): Pose {
  const legLength = getLegLength(bones);
  const x = controls.hipsX * legLength;
  const targets = getUpperBodyTargets(controls);
  const matrices = computeBoneMatrices(bones, {
    ...aimBones(bones, targets),
    x,
  });
  const goals = listLegs(bones).map(leg => ({
    leg,
    hip: transformPoint(matrices[bones.indexOf(leg.upper)], leg.upper),
    ankle: getAnkleGoal(leg, controls, legLength),
  }));
  const y = getRootY(goals, controls, legLength);

  for (const { leg, ankle, ...goal } of goals) {
    const { side } = leg;
    const hip = addPoints(goal.hip, { x: 0, y });
    const bendSign = kneeDirection === 'outward' ? OUTWARD_SIGNS[side] : 1;
    const knee = leg.lower ? findKnee(leg, hip, ankle, bendSign) : ankle;
    targets.directions[`${side}UpperLeg`] = getDirectionAngle(hip, knee);
    targets.directions[`${side}LowerLeg`] = getDirectionAngle(knee, ankle);
    targets.tilts[`${side}Foot`] = controls[`${side}FootTilt`];
  }
  // Legs that cannot bend far enough hold the body up instead of sinking.
  const groundedPose = groundPose(bones, { ...aimBones(bones, targets), x, y });
  return { ...groundedPose, y: Math.min(y, groundedPose.y) };
}
