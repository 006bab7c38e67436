import type { AnyTrackAccessor } from '../../../animation/track-edits';
import {
  CAMERA_ACCESSOR,
  createPoseAccessor,
  createTransformAccessor,
} from '../../../project/scene-tracks';
import type { Scene, SceneNode } from '../../../project/schema/scene';
import type { ColorName } from '../../../theme/colors';
import { getRiggedCharacter } from '../active-track';
import {
  listBlockSpans,
  listBubbleSpans,
  listClipSpans,
  packSpans,
  type Span,
} from './timeline-spans';

export const ROW_HEIGHT = 44;
const EXPANDED_ROW_HEIGHT = 64;

export type RowType =
  'pose' | 'position' | 'audio' | 'bubbles' | 'camera' | 'layer';

export const ROW_COLOR_NAMES: Record<RowType, ColorName> = {
  pose: 'trackCharacter',
  position: 'trackCharacter',
  audio: 'trackVoice',
  bubbles: 'trackBubble',
  camera: 'trackCamera',
  layer: 'trackLayer',
};

interface RowContent {
  id: string;
  type: RowType;
  node: SceneNode | null;
  /** Null for a row without keyframes. */
  accessor: AnyTrackAccessor | null;
  spans: Span[];
}

export interface TimelineRow extends RowContent {
  isActive: boolean;
  /** Logical pixels from the top of the first row. */
  top: number;
  height: number;
}

function createTrackRow(
  scene: Scene,
  type: RowType,
  accessor: AnyTrackAccessor,
  node: SceneNode | null,
): RowContent {
  return {
    id: accessor.id,
    type,
    node,
    accessor,
    spans: listBlockSpans(scene, accessor),
  };
}

function listLaneRows(type: RowType, spans: readonly Span[]): RowContent[] {
  return packSpans(spans).map((lane, index) => ({
    id: `${type}:${index}`,
    type,
    node: null,
    accessor: null,
    spans: lane,
  }));
}

/** A rigged character's position row is hidden while it is inactive and has no keyframes. */
function listCharacterRows(
  scene: Scene,
  node: SceneNode,
  activeRowId: string | undefined,
): RowContent[] {
  const positionRow = createTrackRow(
    scene,
    'position',
    createTransformAccessor(node.id),
    node,
  );
  if (!getRiggedCharacter(node)) {
    return [positionRow];
  }
  const poseRow = createTrackRow(
    scene,
    'pose',
    createPoseAccessor(node.id),
    node,
  );
  return positionRow.id === activeRowId ||
    node.transformTrack.keyframes.length > 0
    ? [poseRow, positionRow]
    : [poseRow];
}

export function listTimelineRows(
  scene: Scene,
  fps: number,
  activeRowId: string | undefined,
): TimelineRow[] {
  const contents = [
    ...scene.nodes
      .filter(node => node.kind === 'character')
      .flatMap(node => listCharacterRows(scene, node, activeRowId)),
    ...listLaneRows('audio', listClipSpans(scene, fps)),
    ...listLaneRows('bubbles', listBubbleSpans(scene)),
    createTrackRow(scene, 'camera', CAMERA_ACCESSOR, null),
    ...scene.nodes
      .filter(node => node.kind === 'layer')
      .map(node =>
        createTrackRow(scene, 'layer', createTransformAccessor(node.id), node),
      ),
  ];
  let bottom = 0;
  return contents.map(content => {
    const isActive = content.id === activeRowId;
    const height =
      isActive && content.type === 'pose' ? EXPANDED_ROW_HEIGHT : ROW_HEIGHT;
    bottom += height;
    return { ...content, isActive, top: bottom - height, height };
  });
}

export function findSpan(
  rows: readonly TimelineRow[],
  spanId: string,
): Span | undefined {
  return rows.flatMap(row => row.spans).find(span => span.id === spanId);
}
