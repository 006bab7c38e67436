import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import type { Interaction } from '../../../components/stage/touch-tracker';
import { getMatrixScale, transformPoint } from '../../../geometry/matrix';
import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
} from '../../../geometry/point';
import {
  FACE_PARTS,
  type FacePlacement,
  placeFacePart,
} from '../../../rig/face-placement';
import { findClosestItem } from '../../../rig/find-best';
import { refreshMouthCover } from '../mouth-cover';
import type { RigSession } from '../rig-context';
import { NO_DRAFT } from '../rig-view';
import { convertToCharacterSpace, type RigModel } from './rig-model';

/** Half the width of a mouth or eye set, in its own units. */
const SET_RADIUS = 50;

/** Shows `placement` of the active face part without storing it. */
export function previewFacePlacement(
  { character, view }: RigSession,
  placement: FacePlacement,
): void {
  view.setState(({ facePart }) => ({
    draftCharacter: placeFacePart(character, facePart, placement),
  }));
}

export function commitFacePlacement(
  { editCharacter, images, view }: RigSession,
  placement: FacePlacement,
): void {
  editCharacter(character =>
    refreshMouthCover(
      placeFacePart(character, view.getState().facePart, placement),
      images,
    ),
  );
}

/** Moves the active face part to the tap. */
export function handleFaceTap(
  session: RigSession,
  model: RigModel,
  point: Point,
): void {
  if (model.character[model.facePart] !== null) {
    commitFacePlacement(session, convertToCharacterSpace(model, point));
  }
}

/** Returns null if there is no mouth or pair of eyes under the finger. */
export function beginFaceDrag(
  session: RigSession,
  model: RigModel,
  startPoint: Point,
): Interaction<Point> | null {
  const hits = FACE_PARTS.flatMap(facePart => {
    const attachment = model.character[facePart];
    if (attachment === null) {
      return [];
    }
    const center = transformPoint(model.viewMatrix, attachment);
    const radius = Math.max(
      TOUCH_RADIUS,
      SET_RADIUS * attachment.scale * getMatrixScale(model.viewMatrix),
    );
    return getDistance(center, startPoint) <= radius
      ? [{ facePart, center }]
      : [];
  });
  const hit = findClosestItem(hits, ({ center }) =>
    getDistance(center, startPoint),
  );
  if (hit === undefined) {
    return null;
  }
  const grabOffset = subtractPoints(hit.center, startPoint);
  let position = convertToCharacterSpace(model, hit.center);
  session.view.setState({ facePart: hit.facePart });
  return {
    update: point => {
      position = convertToCharacterSpace(model, addPoints(point, grabOffset));
      previewFacePlacement(session, position);
    },
    end: () => commitFacePlacement(session, position),
    cancel: () => session.view.setState(NO_DRAFT),
  };
}
