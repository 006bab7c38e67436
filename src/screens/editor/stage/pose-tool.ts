import { storePose } from '../../../animation/gesture-edits';
import { samplePose } from '../../../animation/sample-pose';
import type { Interaction } from '../../../components/stage/touch-tracker';
import { normalizeAngle } from '../../../geometry/angle';
import { invertMatrix, transformPoint } from '../../../geometry/matrix';
import { addPoints, type Point, subtractPoints } from '../../../geometry/point';
import { getById } from '../../../project/list-operations';
import { createPoseAccessor, updateTrack } from '../../../project/scene-tracks';
import type { Character } from '../../../project/schema/character';
import { hasReachedLimit } from '../../../rig/angle-limits';
import { dragPoseHandle } from '../../../rig/drag-pose-handle';
import { getRiggedCharacter, getSelectedNode } from '../active-track';
import { createDraftInteraction } from '../draft-interaction';
import type { EditorContext } from '../editor-context';
import {
  findHandleAt,
  isSameHandle,
  listDraggableHandles,
  type StageHandle,
} from './stage-handles';
import { findNodeAt, getNodeViewMatrix, type StageModel } from './stage-model';

export interface JointHit extends StageHandle {
  character: Character;
}

/** Looks for a joint of the selected character, then of the character under `point`. */
export function findJointAt(
  model: StageModel,
  point: Point,
): JointHit | undefined {
  for (const node of [model.selectedNode, findNodeAt(model, point)]) {
    const character = getRiggedCharacter(node);
    const stageHandle = character && findHandleAt(model, character, point);
    if (character && stageHandle) {
      return { ...stageHandle, character };
    }
  }
  return undefined;
}

export function selectJoint(
  { editor, view }: EditorContext,
  { character, handle }: JointHit,
): void {
  editor.selectNode(character.id);
  view.store.setState({ activeJoint: { characterId: character.id, handle } });
}

/** Opens the inspector on the selected character's next or previous joint. */
export function selectAdjacentJoint(
  { editor, view }: EditorContext,
  indexOffset: -1 | 1,
): void {
  const character = getRiggedCharacter(
    getSelectedNode(editor.store.getState()),
  );
  if (character) {
    const handles = listDraggableHandles(character.bones);
    const index = handles.findIndex(handle =>
      isSameHandle(handle, view.store.getState().activeJoint?.handle),
    );
    const handle =
      handles[(index + indexOffset + handles.length) % handles.length];
    view.store.setState({
      mode: 'pose',
      selection: { kind: 'joint' },
      activeJoint: { characterId: character.id, handle },
    });
  }
}

export function beginJointDrag(
  context: EditorContext,
  model: StageModel,
  hit: JointHit,
  startPoint: Point,
): Interaction<Point> {
  const { id, bones } = hit.character;
  const characterMatrix = invertMatrix(
    getNodeViewMatrix(model, getById(model.evaluatedScene.nodes, id)),
  );
  const grabOffset = subtractPoints(hit.position, startPoint);
  let pose = samplePose(hit.character, model.frame);
  let unwrappedAngles = pose.angles;

  return createDraftInteraction(context, point => {
    const previousPose = pose;
    pose = dragPoseHandle(
      bones,
      pose,
      hit.handle,
      transformPoint(characterMatrix, addPoints(point, grabOffset)),
    );
    unwrappedAngles = unwrappedAngles.map(
      (angle, index) => angle + normalizeAngle(pose.angles[index] - angle),
    );
    if (hasReachedLimit(bones, previousPose, pose)) {
      context.triggerHaptic('light');
    }
    return updateTrack(model.scene, createPoseAccessor(id), track =>
      storePose(bones, track, model.frame, {
        ...pose,
        angles: unwrappedAngles,
      }),
    );
  });
}
