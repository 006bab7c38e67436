import type { SkCanvas } from '@shopify/react-native-skia';
import type { DragTarget } from '../../../animation/puppetry/drag-recording';
import { listHandHandles } from '../../../animation/puppetry/hand-follower';
import type { PuppetryTake } from '../../../animation/puppetry/puppetry-take';
import type { Interaction } from '../../../components/stage/touch-tracker';
import { TOUCH_RADIUS } from '../../../components/stage/draw-handles';
import { invertMatrix, transformPoint } from '../../../geometry/matrix';
import {
  getDistance,
  getSegmentDistance,
  type Point,
} from '../../../geometry/point';
import { drawCircle } from '../../../render/draw-shapes';
import { findClosestItem } from '../../../rig/find-best';
import { getHandlePosition, type PoseHandle } from '../../../rig/pose-handles';
import { DARK_COLORS } from '../../../theme/colors';
import {
  findNodeAt,
  getNodeViewMatrix,
  type StageModel,
} from '../stage/stage-model';

const HAND_RING_RADIUS = 9;

/** Positions are in view space. */
interface StageHand extends DragTarget {
  position: Point;
  /** The ends of the character's root bone. */
  spine: [Point, Point];
}

function listStageHands(model: StageModel): StageHand[] {
  return model.evaluatedScene.nodes
    .filter(node => node.kind === 'character')
    .flatMap(node => {
      const { character, boneMatrices } = node.state;
      const viewMatrix = getNodeViewMatrix(model, node);
      const locateHandle = (handle: PoseHandle): Point =>
        transformPoint(
          viewMatrix,
          getHandlePosition(character.bones, boneMatrices, handle),
        );
      return listHandHandles(character.bones).map(handle => ({
        nodeId: node.id,
        handle,
        position: locateHandle(handle),
        spine: [
          locateHandle({ boneIndex: 0, end: 'joint' }),
          locateHandle({ boneIndex: 0, end: 'tip' }),
        ],
      }));
    });
}

/** A touch takes a hand only if it is closer to it than to the spine, so that a small character can still be walked. */
function findDragTarget(
  model: StageModel,
  point: Point,
): DragTarget | undefined {
  const hands = listStageHands(model).filter(
    ({ position, spine }) =>
      getDistance(position, point) <=
      Math.min(TOUCH_RADIUS, getSegmentDistance(point, ...spine)),
  );
  const node = findNodeAt(model, point);
  return (
    findClosestItem(hands, ({ position }) => getDistance(position, point)) ??
    (node && { nodeId: node.id, handle: null })
  );
}

/** A cancelled drag keeps its movement, which has already played. */
export function beginPuppetDrag(
  take: PuppetryTake,
  model: StageModel,
  startPoint: Point,
): Interaction<Point> | null {
  const target = findDragTarget(model, startPoint);
  if (target === undefined) {
    return null;
  }
  const frameMatrix = invertMatrix(model.frameMatrix);
  take.beginDrag(target, transformPoint(frameMatrix, startPoint));
  return {
    update: point => take.movePointer(transformPoint(frameMatrix, point)),
    end: () => take.endDrag(),
    cancel: () => take.endDrag(),
  };
}

/** Marks the hands that can be dragged. */
export function drawHandRings(canvas: SkCanvas, model: StageModel): void {
  for (const { position } of listStageHands(model)) {
    drawCircle(canvas, position, HAND_RING_RADIUS, {
      color: DARK_COLORS.accent,
      strokeWidth: 3,
    });
    drawCircle(canvas, position, HAND_RING_RADIUS, {
      color: DARK_COLORS.onFill,
      strokeWidth: 1.5,
    });
  }
}
