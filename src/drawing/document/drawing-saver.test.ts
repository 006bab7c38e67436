import {
  buildRasterStore,
  buildSolidRaster,
  hashRaster,
} from '../../../test/builders/drawings';
import { buildArm } from '../../../test/builders/skeletons';
import { buildEmptyProject } from '../../../test/builders/stored-projects';
import { Editor } from '../../editor/editor';
import {
  createCharacterLayer,
  createDrawnCharacter,
  createPropLayer,
  createSceneLayer,
} from '../../project/create-node';
import { listCharacters } from '../../project/node-operations';
import type { Character } from '../../project/schema/character';
import type { SceneNode } from '../../project/schema/scene';
import { getActiveLayer, getRaster, setActiveRaster } from './drawing-document';
import { DrawingEditor, type EditFunction } from './drawing-editor';
import { createDrawingSaver } from './drawing-saver';
import { createCharacterTarget, createSceneTarget } from './drawing-target';
import { addLayer, deleteLayer, moveLayer } from './layer-edits';

const ORIGIN = { x: 0, y: 0 };
const SQUARE = buildSolidRaster(
  { x: 30, y: 40, width: 8, height: 6 },
  '#FF0000',
);
const paintSquare: EditFunction = drawing => setActiveRaster(drawing, SQUARE);

function openDrawing(
  createTarget: typeof createSceneTarget,
  nodes: SceneNode[] = [],
  id?: string,
  rasterStore = buildRasterStore(),
) {
  const editor = new Editor(buildEmptyProject(), async () => {});
  editor.editScene(scene => ({ ...scene, nodes }));
  editor.flushChanges();
  const getScene = () => editor.store.getState().scene;
  const target = createTarget(
    {
      scene: getScene(),
      aspect: '16:9',
      newCharacterName: 'New',
      getLayerName: () => 'New',
    },
    id,
  );
  const drawingEditor = new DrawingEditor(target.initialDrawing, rasterStore);
  const saveDrawing = createDrawingSaver(editor, target, rasterStore);
  return {
    editor,
    drawingEditor,
    getScene,
    listNodeNames: () => getScene().nodes.map(node => node.name),
    addBlankLayer: (drawing =>
      addLayer(
        drawing,
        target.createLayer('Added', getActiveLayer(drawing)),
      )) satisfies EditFunction,
    async saveEdits(...edits: EditFunction[]) {
      await Promise.all(edits.map(edit => drawingEditor.applyEdit(edit)));
      await saveDrawing(drawingEditor.getDrawing());
    },
  };
}

function buildRiggedCharacter(): Character {
  const pose = { x: 0, y: 0, angles: [10, 20] };
  return {
    ...createDrawnCharacter('Cat', ORIGIN),
    layers: [
      { ...createCharacterLayer('Body'), binding: 'skinned', boneId: 'bone' },
    ],
    bones: buildArm(),
    poseTrack: {
      constantValue: pose,
      keyframes: [{ frame: 3, value: pose, easing: 'linear' }],
      blocks: [],
    },
  };
}

function buildProps(propCount: number) {
  return Array.from({ length: propCount }, () =>
    createPropLayer('Prop', 'tree', ORIGIN),
  );
}

describe('a character', () => {
  test('joins the scene, selected, with a cropped bitmap', async () => {
    const { editor, getScene, saveEdits } = openDrawing(createCharacterTarget);
    await saveEdits(paintSquare);
    expect(getScene().nodes).toMatchObject([
      {
        id: editor.store.getState().selectedNodeId,
        layers: [{ bitmap: { bounds: SQUARE.bounds } }],
      },
    ]);
  });

  test('leaves the scene again if it is new and becomes blank', async () => {
    const { listNodeNames, saveEdits } = openDrawing(createCharacterTarget);
    await saveEdits(paintSquare);
    await saveEdits(deleteLayer);
    expect(listNodeNames()).toEqual([]);
  });

  test('is one undo step of the project, however often it is saved', async () => {
    const { editor, listNodeNames, saveEdits, addBlankLayer } = openDrawing(
      createCharacterTarget,
      buildProps(1),
    );
    await saveEdits(paintSquare);
    await saveEdits(addBlankLayer);
    editor.undoEdit();
    await editor.flushChanges();
    expect(listNodeNames()).toEqual(['Prop']);
  });

  test('reopens with its pixels', async () => {
    const first = openDrawing(createCharacterTarget);
    await first.saveEdits(paintSquare);
    const { nodes } = first.getScene();
    const { drawingEditor } = openDrawing(
      createCharacterTarget,
      nodes,
      nodes[0].id,
      first.drawingEditor.rasterStore,
    );
    await drawingEditor.loadRasters();
    expect(hashRaster(getRaster(drawingEditor.getDrawing()))).toBe(
      hashRaster(SQUARE),
    );
  });

  test('keeps its ids, bindings, rig and keyframes', async () => {
    const character = buildRiggedCharacter();
    const { getScene, saveEdits } = openDrawing(
      createCharacterTarget,
      [character],
      character.id,
    );
    await saveEdits(paintSquare);
    expect(getScene().nodes).toEqual([
      {
        ...character,
        layers: [{ ...character.layers[0], bitmap: expect.anything() }],
      },
    ]);
  });

  test('binds a new layer like the layer under it', async () => {
    const character = buildRiggedCharacter();
    const { getScene, saveEdits, addBlankLayer } = openDrawing(
      createCharacterTarget,
      [character],
      character.id,
    );
    await saveEdits(addBlankLayer);
    expect(listCharacters(getScene())[0].layers[1]).toMatchObject({
      binding: 'skinned',
      boneId: 'bone',
    });
  });
});

describe('scene layers', () => {
  const [sky, bush] = ['Sky', 'Bush'].map(name =>
    createSceneLayer(name, '16:9'),
  );
  const nodes = [sky, buildRiggedCharacter(), bush, ...buildProps(1)];

  test('a new layer stays out of the scene while it is blank', async () => {
    const { getScene, saveEdits, addBlankLayer } = openDrawing(
      createSceneTarget,
      nodes,
    );
    await saveEdits(addBlankLayer);
    expect(getScene().nodes).toEqual(nodes);
  });

  test('the first drawn layer goes behind the characters', async () => {
    const { listNodeNames, saveEdits } = openDrawing(createSceneTarget, [
      buildRiggedCharacter(),
    ]);
    await saveEdits(paintSquare);
    expect(listNodeNames()).toEqual(['New', 'Cat']);
  });

  test('a new layer goes directly in front of the layer under it', async () => {
    const { listNodeNames, saveEdits, addBlankLayer } = openDrawing(
      createSceneTarget,
      nodes,
      sky.id,
    );
    await saveEdits(addBlankLayer, paintSquare);
    expect(listNodeNames()).toEqual(['Sky', 'Added', 'Cat', 'Bush', 'Prop']);
  });

  test('reordering leaves the other nodes at their depths', async () => {
    const { listNodeNames, saveEdits } = openDrawing(
      createSceneTarget,
      nodes,
      sky.id,
    );
    await saveEdits(drawing => moveLayer(drawing, sky.id, 1));
    expect(listNodeNames()).toEqual(['Bush', 'Cat', 'Sky', 'Prop']);
  });

  test('deleting leaves the other layers at their depths', async () => {
    const { listNodeNames, saveEdits } = openDrawing(
      createSceneTarget,
      nodes,
      sky.id,
    );
    await saveEdits(deleteLayer);
    expect(listNodeNames()).toEqual(['Cat', 'Bush', 'Prop']);
  });

  test('undoing a saved deletion restores the depth and track', async () => {
    const { drawingEditor, getScene, saveEdits } = openDrawing(
      createSceneTarget,
      nodes,
      bush.id,
    );
    await saveEdits(deleteLayer);
    await drawingEditor.applyHistoryStep('undo');
    await saveEdits();
    expect(getScene().nodes).toEqual(nodes);
  });
});

test.each([
  { createTarget: createCharacterTarget, propCount: 28, expectedCount: 2 },
  { createTarget: createCharacterTarget, propCount: 30, expectedCount: 0 },
  { createTarget: createSceneTarget, propCount: 28, expectedCount: 2 },
  { createTarget: createSceneTarget, propCount: 30, expectedCount: 0 },
])(
  '$createTarget.name allows $expectedCount layers beside $propCount props',
  ({ createTarget, propCount, expectedCount }) => {
    expect(
      openDrawing(
        createTarget,
        buildProps(propCount),
      ).drawingEditor.getDrawing().maxLayerCount,
    ).toBe(expectedCount);
  },
);
