import { sampleTransform } from '../../../animation/sample-transform';
import type {
  AnyTrackAccessor,
  TrackValue,
} from '../../../animation/track-edits';
import {
  copyRange,
  pasteFragment,
  type TrackFragment,
} from '../../../project/keyframe-edits';
import {
  joinLaterBlocks,
  listLinkedAccessors,
  pauseWalks,
  translatePath,
} from '../../../project/linked-blocks';
import { getCharacter, listCharacters } from '../../../project/node-operations';
import {
  createPoseAccessor,
  createTransformAccessor,
  extendScene,
  updateTrack,
} from '../../../project/scene-tracks';
import type { Scene } from '../../../project/schema/scene';
import type { FrameRange } from '../../../project/schema/track';

/** Fragments of equal length by value signature. A walk has two. */
export type TrackClipboard = ReadonlyMap<string, TrackFragment<TrackValue>>;

interface PasteTarget {
  accessor: AnyTrackAccessor;
  fragment: TrackFragment<TrackValue>;
}

/** Keyframes can be pasted between tracks with the same signature. Poses need the same bones and limits. */
function getValueSignature(
  scene: Scene,
  { targetType, nodeId }: AnyTrackAccessor,
): string {
  if (targetType !== 'pose' || nodeId === null) {
    return targetType;
  }
  return getCharacter(scene, nodeId)
    .bones.map(({ id, minAngle, maxAngle }) => [id, minAngle, maxAngle])
    .join();
}

export function copyKeyframes(
  scene: Scene,
  accessor: AnyTrackAccessor,
  range: FrameRange,
): TrackClipboard {
  return new Map(
    listLinkedAccessors(scene, accessor, range).map(linkedAccessor => [
      getValueSignature(scene, linkedAccessor),
      copyRange(linkedAccessor.getTrack(scene), range),
    ]),
  );
}

/** Lists the tracks of the accessor's node, or of the camera, that `clipboard` has a fragment for. */
export function listPasteTargets(
  scene: Scene,
  selectedAccessor: AnyTrackAccessor,
  clipboard: TrackClipboard | null,
): PasteTarget[] {
  const character = listCharacters(scene).find(
    ({ id }) => id === selectedAccessor.nodeId,
  );
  const accessors: AnyTrackAccessor[] = character
    ? [createPoseAccessor(character.id), createTransformAccessor(character.id)]
    : [selectedAccessor];
  return accessors.flatMap(accessor => {
    const fragment = clipboard?.get(getValueSignature(scene, accessor));
    return fragment ? [{ accessor, fragment }] : [];
  });
}

/** `targets` is not empty. A pasted walk starts where the character stands at `startFrame`. */
export function pasteKeyframes(
  scene: Scene,
  targets: readonly PasteTarget[],
  startFrame: number,
): Scene {
  const { targetType, nodeId } = targets[0].accessor;
  const endFrame = startFrame + targets[0].fragment.lastFrame;
  const range = { startFrame, endFrame };
  const pasteFragments = (baseScene: Scene): Scene =>
    targets.reduce(
      (result, { accessor, fragment }) =>
        updateTrack(result, accessor, track =>
          pasteFragment(track, fragment, startFrame),
        ),
      extendScene(baseScene, endFrame),
    );
  if (targetType !== 'pose' || nodeId === null) {
    return pasteFragments(scene);
  }
  if (targets.length === 1) {
    return pasteFragments(pauseWalks(scene, nodeId, range));
  }
  const pathAccessor = createTransformAccessor(nodeId);
  const position = sampleTransform(pathAccessor.getTrack(scene), startFrame);
  return updateTrack(pasteFragments(scene), pathAccessor, track => {
    const translatedTrack = translatePath(track, range, position);
    return joinLaterBlocks(
      translatedTrack,
      endFrame,
      sampleTransform(translatedTrack, endFrame),
    );
  });
}
