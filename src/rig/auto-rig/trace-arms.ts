import { interpolatePoint } from '../../geometry/point';
import type { Pair } from '../limb-roles';
import {
  extendToShoulder,
  findLoopPartner,
  joinLoop,
  removeHeldObject,
  rerouteFromTorso,
} from './arm-paths';
import type { Appendage } from './biped-bones';
import {
  findArms,
  type Limb,
  listDistinctLimbs,
  type Trunk,
} from './find-limbs';
import { getPathPoint } from './limb-joints';
import type { AxisPoint, MedialAxis } from './medial-axis';

// Fractions of the figure's height.
const MIN_APPENDAGE_LENGTH = 0.1;
const NECK_TOLERANCE = 0.04;
const MIN_ARM_REACH = 0.15;
/** An appendage has left the arms by this fraction of its path. */
const APPENDAGE_FORK_FRACTION = 0.3;

interface TracedArms {
  /** From the shoulder to the fingertips. Null for an arm that the silhouette does not show. */
  armPaths: Pair<AxisPoint[] | null>;
  appendages: Appendage[];
}

/** Distinguishes an ear or a tail from a bump or a corner. */
function isSlender(path: readonly AxisPoint[], height: number): boolean {
  return (
    path.length > Math.max(MIN_APPENDAGE_LENGTH * height, 3 * path[0].radius)
  );
}

function isOnHead({ path, junction }: Limb, { head, height }: Trunk): boolean {
  return (
    head !== null &&
    Math.max(junction.y, path[0].y) < head.neck.y - NECK_TOLERANCE * height
  );
}

/** Long hair merges the head with the shoulders, so a limb that reaches sideways from the head's lower half qualifies. */
function isArmCandidate(limb: Limb, trunk: Trunk): boolean {
  const { head, height } = trunk;
  if (head === null || !isOnHead(limb, trunk)) {
    return true;
  }
  const [base, tip] = [0, 1].map(fraction => getPathPoint(limb.path, fraction));
  return (
    base.y > interpolatePoint(head.neck, head.top, 0.5).y &&
    Math.abs(tip.x - base.x) >
      Math.max(MIN_ARM_REACH * height, Math.abs(tip.y - base.y))
  );
}

/** Chooses the arms among `branches`. The other slender branches are appendages. */
export function traceArms(
  axis: MedialAxis,
  branches: readonly Limb[],
  trunk: Trunk,
): TracedArms {
  const { height, shoulderY } = trunk;
  const limbs = branches.map(limb =>
    isOnHead(limb, trunk) ? rerouteFromTorso(axis, limb, trunk) : limb,
  );
  const arms = findArms(
    limbs.filter(limb => isArmCandidate(limb, trunk)),
    trunk,
  );
  const otherLimbs = new Set(
    listDistinctLimbs(
      limbs,
      [arms.left, arms.right].flatMap(arm => arm?.path ?? []),
      APPENDAGE_FORK_FRACTION,
    ),
  );

  function completePath(arm: Limb): AxisPoint[] {
    const partner = findLoopPartner(axis, arm, [...otherLimbs], height);
    if (partner === undefined) {
      return extendToShoulder(axis, arm.path, shoulderY);
    }
    otherLimbs.delete(partner);
    return joinLoop(arm, partner);
  }

  const left = arms.left && completePath(arms.left);
  const right = arms.right && completePath(arms.right);
  const areComparable =
    left !== null &&
    right !== null &&
    isSlender(left, height) &&
    isSlender(right, height);
  return {
    armPaths: areComparable
      ? {
          left: removeHeldObject(left, right),
          right: removeHeldObject(right, left),
        }
      : { left, right },
    appendages: [...otherLimbs]
      .filter(({ path }) => isSlender(path, height))
      .map(limb => ({
        parent: isOnHead(limb, trunk) ? 'head' : 'torso',
        joints: [0, 0.5, 1].map(fraction => getPathPoint(limb.path, fraction)),
      })),
  };
}
