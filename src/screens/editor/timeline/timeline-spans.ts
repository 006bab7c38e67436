import {
  type AnyTrackAccessor,
  trimBlock,
} from '../../../animation/track-edits';
import { clampNumber } from '../../../geometry/scalar';
import { getClipRange } from '../../../project/clip-range';
import { moveRange, shiftRange } from '../../../project/keyframe-edits';
import { updateById } from '../../../project/list-operations';
import {
  listLinkedAccessors,
  pauseWalks,
} from '../../../project/linked-blocks';
import { updateAudioClip } from '../../../project/audio-clip-operations';
import { extendScene, updateTrack } from '../../../project/scene-tracks';
import type { AudioClip } from '../../../project/schema/audio-clip';
import type { Bubble } from '../../../project/schema/bubble';
import type { Scene } from '../../../project/schema/scene';
import type { FrameRange, MotionBlock } from '../../../project/schema/track';
import { trimClip } from '../../../project/trim-clip';

/** Something that occupies a frame range of a row and can be moved and trimmed. `id` is unique in the scene. */
export type Span = { id: string; range: FrameRange } & (
  | { kind: 'block'; block: MotionBlock; accessor: AnyTrackAccessor }
  | { kind: 'clip'; clip: AudioClip }
  | { kind: 'bubble'; bubble: Bubble }
);

function getRange({ startFrame, endFrame }: FrameRange): FrameRange {
  return { startFrame, endFrame };
}

export function listBlockSpans(
  scene: Scene,
  accessor: AnyTrackAccessor,
): Span[] {
  return accessor.getTrack(scene).blocks.map(block => ({
    kind: 'block',
    id: `${accessor.id}/${block.id}`,
    range: getRange(block),
    block,
    accessor,
  }));
}

export function listClipSpans(scene: Scene, fps: number): Span[] {
  return scene.audioClips.map(clip => ({
    kind: 'clip',
    id: clip.id,
    range: getClipRange(clip, fps),
    clip,
  }));
}

export function listBubbleSpans(scene: Scene): Span[] {
  return scene.bubbles.map(bubble => ({
    kind: 'bubble',
    id: bubble.id,
    range: getRange(bubble),
    bubble,
  }));
}

/** Distributes spans over as few lanes as possible, so that no two in a lane overlap. */
export function packSpans(spans: readonly Span[]): Span[][] {
  const lanes: Span[][] = [];
  for (const span of [...spans].sort(
    (first, second) => first.range.startFrame - second.range.startFrame,
  )) {
    const freeLane = lanes.find(
      lane => lane[lane.length - 1].range.endFrame < span.range.startFrame,
    );
    if (freeLane) {
      freeLane.push(span);
    } else {
      lanes.push([span]);
    }
  }
  return lanes;
}

function setBubbleRange(
  scene: Scene,
  bubbleId: string,
  range: FrameRange,
): Scene {
  return {
    ...scene,
    bubbles: updateById(scene.bubbles, bubbleId, bubble => ({
      ...bubble,
      ...range,
    })),
  };
}

/** A pose block that lands on a walk pauses it. */
function moveBlock(
  scene: Scene,
  accessor: AnyTrackAccessor,
  range: FrameRange,
  frameOffset: number,
): Scene {
  const { targetType, nodeId } = accessor;
  const accessors = listLinkedAccessors(scene, accessor, range);
  return accessors.reduce(
    (result, linkedAccessor) =>
      updateTrack(result, linkedAccessor, track =>
        moveRange(track, range, frameOffset),
      ),
    accessors.length === 1 && targetType === 'pose' && nodeId !== null
      ? pauseWalks(scene, nodeId, shiftRange(range, frameOffset))
      : scene,
  );
}

/** Moves the span to `startFrame`, and extends the scene to its end. */
export function moveSpan(scene: Scene, span: Span, startFrame: number): Scene {
  const frameOffset = startFrame - span.range.startFrame;
  if (frameOffset === 0) {
    return scene;
  }
  const range = shiftRange(span.range, frameOffset);
  const extendedScene = extendScene(scene, range.endFrame);
  switch (span.kind) {
    case 'block':
      return moveBlock(extendedScene, span.accessor, span.range, frameOffset);
    case 'clip':
      return updateAudioClip(extendedScene, span.id, clip => ({
        ...clip,
        startFrame,
      }));
    case 'bubble':
      return setBubbleRange(extendedScene, span.id, range);
  }
}

/** Moves one end of the span toward `frame`. A block only shrinks, and a clip stays within its recording. */
export function trimSpan(
  scene: Scene,
  span: Span,
  edge: keyof FrameRange,
  frame: number,
  fps: number,
): Scene {
  const { startFrame, endFrame } = span.range;
  const outerRange =
    span.kind === 'block'
      ? span.range
      : {
          startFrame: 0,
          endFrame: Math.max(endFrame, scene.durationFrames - 1),
        };
  const range =
    edge === 'startFrame'
      ? {
          startFrame: Math.max(
            outerRange.startFrame,
            Math.min(frame, endFrame - 1),
          ),
          endFrame,
        }
      : {
          startFrame,
          endFrame: clampNumber(frame, startFrame + 1, outerRange.endFrame),
        };
  if (range[edge] === span.range[edge]) {
    return scene;
  }
  switch (span.kind) {
    case 'block':
      return listLinkedAccessors(scene, span.accessor, span.range).reduce(
        (result, accessor) => trimBlock(result, accessor, span.range, range),
        scene,
      );
    case 'clip':
      return updateAudioClip(scene, span.id, clip =>
        trimClip(clip, range, fps),
      );
    case 'bubble':
      return setBubbleRange(scene, span.id, range);
  }
}
