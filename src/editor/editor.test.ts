import {
  buildCharacter,
  buildProject,
  buildScene,
} from '../../test/builders/scenes';
import { LimitExceededError } from '../project/limits';
import { removeNode } from '../project/node-operations';
import { StorageFullError } from '../services/file-system';
import { Editor } from './editor';

let editor;
let saveProject;

function renameScene(name, options) {
  editor.editScene(scene => ({ ...scene, name }), options);
}

function getState() {
  return editor.store.getState();
}

beforeEach(() => {
  jest.useFakeTimers();
  saveProject = jest.fn(async () => {});
  editor = new Editor(
    buildProject(
      buildScene({ nodes: [buildCharacter([])] }),
      buildScene({ id: 'second' }),
    ),
    saveProject,
  );
});

describe('undo', () => {
  test('reaches back 100 steps', () => {
    for (let index = 1; index <= 105; index++) {
      renameScene(String(index));
    }
    for (let index = 1; index <= 105; index++) {
      editor.undoEdit();
    }
    expect(getState().scene.name).toBe('5');
  });

  test('is reverted by redo', () => {
    renameScene('a');
    editor.undoEdit();
    editor.redoEdit();
    expect(getState().scene.name).toBe('a');
  });

  test('cannot be redone after another edit', () => {
    renameScene('a');
    editor.undoEdit();
    renameScene('b');
    editor.redoEdit();
    expect(getState().scene.name).toBe('b');
  });

  test('reverts merged edits together', () => {
    renameScene('a', { mergeId: 'typing' });
    renameScene('ab', { mergeId: 'typing' });
    editor.undoEdit();
    expect(getState().scene.name).toBe('');
  });

  test('returns to the scene that it changes', () => {
    const { scene } = getState();
    renameScene('a');
    editor.selectScene('second');
    editor.undoEdit();
    expect(getState().scene).toBe(scene);
  });

  test('advances updatedAt even if the clock has moved back', () => {
    renameScene('a');
    const editedAt = Date.parse(getState().project.updatedAt);
    jest.setSystemTime(0);
    editor.undoEdit();
    expect(Date.parse(getState().project.updatedAt)).toBe(editedAt + 1);
  });
});

test('an edit past a limit changes nothing', () => {
  const state = getState();
  expect(() =>
    editor.editScene(scene => ({ ...scene, durationFrames: 99999 })),
  ).toThrow(LimitExceededError);
  expect(getState()).toBe(state);
});

test('removing the selected node clears the selection', () => {
  editor.editScene(scene => removeNode(scene, getState().selectedNodeId));
  expect(getState().selectedNodeId).toBeNull();
});

test('shortening the scene keeps the playhead inside it', () => {
  editor.playhead.seekFrame(100);
  editor.editScene(scene => ({ ...scene, durationFrames: 24 }));
  expect(editor.playhead.getFrame()).toBe(23);
});

describe('autosave', () => {
  test('runs within one second during continuous edits', async () => {
    for (let index = 0; index < 9; index++) {
      renameScene(String(index));
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(saveProject).toHaveBeenCalledTimes(1);
  });

  test('a flush includes an edit made during its save', async () => {
    saveProject.mockImplementationOnce(async () => renameScene('b'));
    renameScene('a');
    await editor.flushChanges();
    expect(saveProject.mock.lastCall[0].items[0].content.name).toBe('b');
  });

  test('S2: reports a full disk', async () => {
    saveProject.mockRejectedValueOnce(new StorageFullError());
    renameScene('a');
    await editor.flushChanges();
    expect(getState().saveStatus).toBe('storageFull');
  });

  test('S2: a retry saves the edits that stayed in memory', async () => {
    saveProject.mockRejectedValueOnce(new StorageFullError());
    renameScene('a');
    await editor.flushChanges();
    await editor.flushChanges();
    expect(saveProject).toHaveBeenNthCalledWith(2, getState().project);
  });
});

describe('sceneChanges', () => {
  const listener = jest.fn();
  beforeEach(() => {
    editor.sceneChanges.subscribe(listener.mockClear());
  });

  test('notifies once for an edit and its save', async () => {
    renameScene('Edited');
    await editor.flushChanges();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('notifies when the selected node changes', () => {
    editor.selectNode(null);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
