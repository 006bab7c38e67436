import { getDistance, interpolatePoint } from '../geometry/point';
import { getRectCenter, type Rect } from '../geometry/rect';
import { clampNumber, roundNumber } from '../geometry/scalar';
import type { Bone } from '../project/schema/bone';
import type { Character, FaceAttachment } from '../project/schema/character';
import { getRestTip } from './forward-kinematics';
import { findClosestBone } from './skeleton-edits';

export const FACE_PARTS = ['mouth', 'eyes'] as const;
export type FacePart = (typeof FACE_PARTS)[number];

export const MIN_FACE_SCALE = 0.3;
export const MAX_FACE_SCALE = 8;

/** Along the head, from the neck. */
const DEFAULT_FRACTIONS: Record<FacePart, number> = { mouth: 0.35, eyes: 0.78 };
/** The head length, in character units, that suits a set at scale 1. */
const UNIT_HEAD_LENGTHS: Record<FacePart, number> = { mouth: 220, eyes: 120 };

/** Binds to the closest bone, but never to an arm or an ear if there is a head. */
export function bindAttachment<Attachment extends FaceAttachment>(
  attachment: Attachment,
  bones: readonly Bone[],
): Attachment {
  const candidates = bones.some(({ role }) => role === 'head')
    ? bones.filter(({ role }) => role === 'head' || role === 'torso')
    : bones;
  return {
    ...attachment,
    boneId: findClosestBone(candidates, attachment)?.id ?? null,
  };
}

/** Without a head bone, the head is taken to be the top quarter of `artworkBounds`. */
function createAttachment(
  part: FacePart,
  setId: string,
  bones: readonly Bone[],
  artworkBounds: Rect,
): FaceAttachment {
  const head = bones.find(({ role }) => role === 'head');
  const top = head
    ? getRestTip(head)
    : { x: getRectCenter(artworkBounds).x, y: artworkBounds.y };
  const neck = head ?? { x: top.x, y: top.y + artworkBounds.height / 4 };
  const scale = clampNumber(
    roundNumber(getDistance(neck, top) / UNIT_HEAD_LENGTHS[part], 1),
    MIN_FACE_SCALE,
    MAX_FACE_SCALE,
  );
  const position = interpolatePoint(neck, top, DEFAULT_FRACTIONS[part]);
  return bindAttachment(
    { ...position, setId, scale, rotation: 0, boneId: null },
    bones,
  );
}

/** Shows a catalog set. An existing attachment keeps its placement. */
export function setFaceSet(
  character: Character,
  part: FacePart,
  setId: string,
  artworkBounds: Rect,
): Character {
  const attachment = {
    ...(character[part] ??
      createAttachment(part, setId, character.bones, artworkBounds)),
    setId,
  };
  return part === 'eyes'
    ? { ...character, eyes: attachment }
    : {
        ...character,
        mouth: { coverColor: null, ...attachment, drawnShapes: null },
      };
}

export type FacePlacement = Partial<
  Pick<FaceAttachment, 'x' | 'y' | 'scale' | 'rotation'>
>;

export function placeFacePart(
  character: Character,
  part: FacePart,
  placement: FacePlacement,
): Character {
  const attachment = character[part];
  return {
    ...character,
    [part]:
      attachment &&
      bindAttachment({ ...attachment, ...placement }, character.bones),
  };
}
