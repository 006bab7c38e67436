import fc from 'fast-check';
import {
  buildBubble,
  buildCharacter,
  buildProject,
  buildScene,
  buildTransform,
  buildVoiceClip,
  FORMAT,
} from '../../../test/builders/scenes';
import { buildBody } from '../../../test/builders/skeletons';
import { evaluateScene } from '../../animation/evaluate-scene';
import { storeTransform } from '../../animation/gesture-edits';
import {
  addKeyframes,
  getTransformAccessor,
  insertCut,
  mirrorRange,
} from '../../animation/track-edits';
import { Editor } from '../../editor/editor';
import { addAudioClip } from '../../project/audio-clip-operations';
import {
  copyContent,
  insertContentAfter,
  removeContent,
} from '../../project/cartoon-operations';
import { createId } from '../../project/create-id';
import { createSceneLayer } from '../../project/create-node';
import { deleteRange } from '../../project/keyframe-edits';
import { addLayeredPoses, addNodeMovement } from '../../project/node-movement';
import {
  addNode,
  copyNode,
  listCharacters,
  removeNode,
  reorderNode,
} from '../../project/node-operations';
import { addMotionBlock, updateTrack } from '../../project/scene-tracks';
import { projectSchema } from '../../project/schema/project';
import { setRangeEasing } from '../../project/track-operations';
import {
  copyKeyframes,
  listPasteTargets,
  pasteKeyframes,
} from './inspectors/track-clipboard';
import { moveKeyframes } from './timeline/timeline-edit-tools';
import { listTimelineRows } from './timeline/timeline-rows';
import { moveSpan, trimSpan } from './timeline/timeline-spans';

function createMovementEdit(addMovement, { hasPath }) {
  return ({ scene, range: { startFrame, endFrame } }) => {
    const [character] = listCharacters(scene);
    const indices = [...Array(endFrame - startFrame + 1).keys()];
    return character
      ? addMovement(scene, 'Take', {
          nodeId: character.id,
          startFrame,
          poses: indices.map(() => character.poseTrack.constantValue),
          transforms: hasPath ? indices.map(x => buildTransform({ x })) : [],
        })
      : scene;
  };
}

const SCENE_EDITS = {
  addCharacter: ({ scene }) => addNode(scene, buildCharacter(buildBody())),
  addLayer: ({ scene }) =>
    addNode(scene, createSceneLayer('Layer', FORMAT.aspect)),
  duplicateNode: ({ scene, node }) =>
    node ? addNode(scene, copyNode(node)) : scene,
  removeNode: ({ scene, node }) => (node ? removeNode(scene, node.id) : scene),
  reorderNode: ({ scene, node }) =>
    node ? reorderNode(scene, node.id, 1) : scene,
  setDuration: ({ scene, frame }) => ({ ...scene, durationFrames: frame + 1 }),
  addKeyframe: ({ scene, accessor, frame }) =>
    addKeyframes(scene, accessor, [frame]),
  rotate: ({ scene, node, frame }) =>
    updateTrack(scene, getTransformAccessor(node?.id ?? null), track =>
      storeTransform(track, frame, buildTransform({ rotation: frame * 20 })),
    ),
  insertCut: ({ scene, accessor, frame }) =>
    insertCut(scene, accessor, frame + 1),
  moveKeyframes: ({ scene, accessor, range, frame }) =>
    moveKeyframes(scene, accessor, range, frame - range.startFrame),
  paste: ({ scene, accessor, range, frame }) => {
    const clipboard = copyKeyframes(
      scene,
      accessor,
      accessor.getTrack(scene).blocks[0] ?? range,
    );
    return pasteKeyframes(
      scene,
      listPasteTargets(scene, accessor, clipboard),
      frame,
    );
  },
  addWalk: createMovementEdit(addNodeMovement, { hasPath: true }),
  addGesture: createMovementEdit(addNodeMovement, { hasPath: false }),
  addHandTake: createMovementEdit(addLayeredPoses, { hasPath: false }),
  mirror: ({ scene, accessor, range }) =>
    mirrorRange(scene, accessor, range, FORMAT.aspect),
  setEasing: ({ scene, accessor, range }) =>
    updateTrack(scene, accessor, track =>
      setRangeEasing(track, range, 'easeOut'),
    ),
  deleteKeyframes: ({ scene, accessor, range }) =>
    updateTrack(scene, accessor, track => deleteRange(track, range)),
  addBlock: ({ scene, accessor, range }) => {
    const value = accessor.getTrack(scene).constantValue;
    return addMotionBlock(
      scene,
      accessor,
      'Take',
      Object.values(range).map(frame => ({ frame, value, easing: 'linear' })),
    );
  },
  addBubble: ({ scene, range, characterId }) => ({
    ...scene,
    bubbles: [
      ...scene.bubbles,
      buildBubble({
        ...range,
        id: createId(),
        attachedCharacterId: characterId,
      }),
    ],
  }),
  addClip: ({ scene, frame, characterId }) =>
    addAudioClip(
      scene,
      buildVoiceClip({ startFrame: frame, speakerCharacterId: characterId }),
      FORMAT.fps,
    ),
  moveSpan: ({ scene, span, frame }) =>
    span ? moveSpan(scene, span, frame) : scene,
  trimStart: ({ scene, span, frame }) =>
    span ? trimSpan(scene, span, 'startFrame', frame, FORMAT.fps) : scene,
  trimEnd: ({ scene, span, frame }) =>
    span ? trimSpan(scene, span, 'endFrame', frame, FORMAT.fps) : scene,
};

const PROJECT_EDITS = {
  duplicateScene: (project, scene) =>
    insertContentAfter(project, scene.id, copyContent(scene)),
  removeScene: (project, scene) => removeContent(project, scene.id),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(
      ...Object.keys(SCENE_EDITS),
      ...Object.keys(PROJECT_EDITS),
    ),
    targetIndex: fc.nat(20),
    frame: fc.nat(60),
    startFrame: fc.nat(60),
    frameCount: fc.integer({ min: 1, max: 30 }),
  }),
  { maxLength: 30, size: 'max' },
);

function applyStep(
  editor,
  { name, targetIndex, frame, startFrame, frameCount },
) {
  const { scene } = editor.store.getState();
  if (name in PROJECT_EDITS) {
    editor.editProject(project => PROJECT_EDITS[name](project, scene));
    return;
  }
  const pickTarget = items => items[targetIndex % items.length];
  const rows = listTimelineRows(scene, FORMAT.fps, undefined);
  editor.editScene(() =>
    SCENE_EDITS[name]({
      scene,
      frame,
      range: { startFrame, endFrame: startFrame + frameCount },
      node: pickTarget(scene.nodes),
      characterId: pickTarget(listCharacters(scene))?.id ?? null,
      accessor: pickTarget(rows.filter(row => row.accessor)).accessor,
      span: pickTarget(rows.flatMap(row => row.spans)),
    }),
  );
}

function checkAfterRandomEdits(checkEditor) {
  jest.useFakeTimers();
  const property = fc.property(stepsArbitrary, steps => {
    const originalProject = buildProject(buildScene());
    const editor = new Editor(originalProject, async () => {});
    steps.forEach(step => applyStep(editor, step));
    checkEditor(editor, originalProject);
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
}

test('any sequence of edits leaves a valid document', () => {
  checkAfterRandomEdits(editor => {
    const { project } = editor.store.getState();
    expect(projectSchema.parse(JSON.parse(JSON.stringify(project)))).toEqual(
      project,
    );
  });
});

test('any sequence of edits leaves a scene that can be evaluated', () => {
  checkAfterRandomEdits(editor => {
    const { scene } = editor.store.getState();
    const { cameraMatrix, nodes } = evaluateScene(scene, 30, FORMAT);
    const values = [cameraMatrix, ...nodes.map(node => node.matrix)].flatMap(
      Object.values,
    );
    expect(values.every(Number.isFinite)).toBe(true);
  });
});

test('any sequence of edits leaves no overlap within a row', () => {
  checkAfterRandomEdits(editor => {
    for (const { spans } of listTimelineRows(
      editor.store.getState().scene,
      FORMAT.fps,
      undefined,
    )) {
      expect(
        spans
          .slice(1)
          .filter(
            (span, index) =>
              span.range.startFrame <= spans[index].range.endFrame,
          ),
      ).toEqual([]);
    }
  });
});

test('any sequence of edits undoes to the original', () => {
  checkAfterRandomEdits((editor, originalProject) => {
    while (editor.store.getState().history.undoStack.length > 0) {
      editor.undoEdit();
    }
    expect(editor.store.getState().project).toEqual({
      ...originalProject,
      updatedAt: expect.any(String),
    });
  });
});
