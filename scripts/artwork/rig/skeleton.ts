import { getDirectionAngle } from '../../../src/geometry/angle';
import {
  composeMatrix,
  multiplyMatrices,
  transformPoint,
  type Matrix,
} from '../../../src/geometry/matrix';
import { getDistance, type Point } from '../../../src/geometry/point';
import { roundNumber } from '../../../src/geometry/scalar';
import { BONE_ROLES, type Bone } from '../../../src/project/schema/bone';
import type { Appendage, PuppetParts } from '../source-types';
import type { Markup } from '../svg/markup';
import type { LimbAngles, Pose } from './poses';
import type { Proportions } from './proportions';

const ORIGIN: Point = { x: 0, y: 0 };
const FINGERTIP: Point = { x: 0, y: 34 };
const TOE: Point = { x: 32, y: 28 };

/** A bone and the artwork that it carries. */
export interface Segment {
  id: string;
  parentId: string | null;
  /** From the space of `artwork` to character space. */
  matrix: Matrix;
  /** `joint` and `tip` are in the space of `artwork`. */
  joint: Point;
  tip: Point;
  maxAngle: number;
  ikEnabled: boolean;
  artwork: Markup;
}

type Side = 'left' | 'right';
type LimbLink = Pick<Segment, 'id' | 'tip' | 'maxAngle' | 'artwork'>;

const REFLECTION: Matrix = { a: -1, b: 0, c: 0, d: 1, tx: 0, ty: 0 };

function getLocalMatrix(position: Point, rotation: number): Matrix {
  return composeMatrix({
    pivot: ORIGIN,
    position,
    rotation,
    scaleX: 1,
    scaleY: 1,
  });
}

function getSideMatrix(parent: Segment, side: Side): Matrix {
  return side === 'left'
    ? parent.matrix
    : multiplyMatrices(parent.matrix, REFLECTION);
}

function getSideId(side: Side, id: string): string {
  return side + id[0].toUpperCase() + id.slice(1);
}

function createLimb(
  torso: Segment,
  side: Side,
  { root, links }: { root: Point; links: LimbLink[] },
  angles: LimbAngles,
): Segment[] {
  let parent = { id: torso.id, matrix: getSideMatrix(torso, side), tip: root };
  return links.map((link, index) => {
    const segment: Segment = {
      ...link,
      id: getSideId(side, link.id),
      parentId: parent.id,
      matrix: multiplyMatrices(
        parent.matrix,
        getLocalMatrix(parent.tip, -angles[index]),
      ),
      joint: ORIGIN,
      ikEnabled: index < links.length - 1,
    };
    parent = segment;
    return segment;
  });
}

function createAppendages(
  parent: Segment,
  appendages: readonly Appendage[],
): Segment[] {
  return appendages
    .filter(({ parentId }) => parentId === parent.id)
    .flatMap(appendage => {
      const segment = { ...appendage, matrix: parent.matrix, ikEnabled: false };
      if (!appendage.isPaired) {
        return [segment];
      }
      return (['right', 'left'] as const).map(side => ({
        ...segment,
        id: getSideId(side, segment.id),
        matrix: getSideMatrix(parent, side),
      }));
    });
}

/** Returns the segments in paint order. Arms are last, so that a raised hand is not hidden by the head. */
export function createSegments(
  parts: PuppetParts,
  proportions: Proportions,
  pose: Pose,
): Segment[] {
  const torso: Segment = {
    id: 'torso',
    parentId: null,
    matrix: getLocalMatrix(ORIGIN, pose.torso),
    joint: ORIGIN,
    tip: proportions.neck,
    maxAngle: 180,
    ikEnabled: false,
    artwork: parts.torso,
  };
  const head: Segment = {
    id: 'head',
    parentId: torso.id,
    matrix: multiplyMatrices(
      torso.matrix,
      getLocalMatrix(proportions.neck, pose.head),
    ),
    joint: ORIGIN,
    tip: { x: 0, y: -proportions.headLength },
    maxAngle: 50,
    ikEnabled: false,
    artwork: parts.head,
  };
  const arm = {
    root: proportions.shoulder,
    links: [
      {
        id: 'upperArm',
        tip: { x: 0, y: proportions.upperArmLength },
        maxAngle: 180,
        artwork: parts.upperArm,
      },
      {
        id: 'lowerArm',
        tip: { x: 0, y: proportions.lowerArmLength },
        maxAngle: 155,
        artwork: parts.lowerArm,
      },
      { id: 'hand', tip: FINGERTIP, maxAngle: 90, artwork: parts.hand },
    ],
  };
  const leg = {
    root: proportions.hip,
    links: [
      {
        id: 'upperLeg',
        tip: { x: 0, y: proportions.upperLegLength },
        maxAngle: 120,
        artwork: parts.upperLeg,
      },
      {
        id: 'lowerLeg',
        tip: { x: 0, y: proportions.lowerLegLength },
        maxAngle: 150,
        artwork: parts.lowerLeg,
      },
      { id: 'foot', tip: TOE, maxAngle: 90, artwork: parts.foot },
    ],
  };
  const backAppendages = parts.appendages.filter(({ isInFront }) => !isInFront);
  const frontAppendages = parts.appendages.filter(({ isInFront }) => isInFront);
  return [
    ...createAppendages(torso, backAppendages),
    ...createLimb(torso, 'right', leg, pose.rightLeg),
    ...createLimb(torso, 'left', leg, pose.leftLeg),
    torso,
    ...createAppendages(torso, frontAppendages),
    ...createAppendages(head, backAppendages),
    head,
    ...createAppendages(head, frontAppendages),
    ...createLimb(torso, 'right', arm, pose.rightArm),
    ...createLimb(torso, 'left', arm, pose.leftArm),
  ];
}

function createBone(segment: Segment): Bone {
  const joint = transformPoint(segment.matrix, segment.joint);
  const tip = transformPoint(segment.matrix, segment.tip);
  const role = BONE_ROLES.find(candidate => candidate === segment.id) ?? null;
  return {
    id: segment.id,
    parentId: segment.parentId,
    role,
    x: roundNumber(joint.x, 4),
    y: roundNumber(joint.y, 4),
    length: roundNumber(getDistance(joint, tip), 4),
    restAngle: roundNumber(getDirectionAngle(joint, tip), 4),
    minAngle: -segment.maxAngle,
    maxAngle: segment.maxAngle,
    pinned: false,
    tipPinned: false,
    ikEnabled: segment.ikEnabled,
    hasFollowThrough: role === null,
  };
}

/** Returns the role bones in the order of `BONE_ROLES`, then the appendages. */
export function createBones(segments: readonly Segment[]): Bone[] {
  const getRank = ({ role }: Bone): number =>
    role === null ? BONE_ROLES.length : BONE_ROLES.indexOf(role);
  return segments
    .map(createBone)
    .sort((first, second) => getRank(first) - getRank(second));
}
