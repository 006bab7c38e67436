import { buildVoiceClip } from '../../test/builders/scenes';
import {
  listLayerNames,
  storeEdit,
  storeFilm,
  storeProject,
} from '../../test/builders/stored-projects';
import {
  MemoryFileSystem,
  SimulatedCrashError,
} from '../../test/fakes/memory-file-system';
import { Editor } from '../editor/editor';
import { listScenes, replaceContent } from '../project/cartoon-operations';
import { listSceneMedia } from '../project/media-references';
import type { Project } from '../project/schema/project';
import { ProjectDamagedError } from './project-loader';
import { openStorage, type Storage } from './storage';

let fileSystem: MemoryFileSystem;
let storage: Storage;
let project: Project;

async function resetStorage() {
  fileSystem = new MemoryFileSystem();
  storage = await openStorage(fileSystem);
  project = await storeProject(storage);
}

async function restartApp() {
  fileSystem.resetCrash();
  storage = await openStorage(fileSystem);
}

async function reopenProject() {
  await restartApp();
  return storage.projects.openProject(project.id);
}

/** Truncates each file of `directory` whose path ends with `suffix` and whose content includes `text`. */
async function truncateFiles(directory: string, suffix: string, text = '') {
  for (const path of fileSystem.listFilePaths(`/documents/${directory}`)) {
    const content = await fileSystem.readText(path);
    if (path.endsWith(suffix) && content.includes(text)) {
      await fileSystem.writeText(path, content.slice(0, -1));
    }
  }
}

/** Crashes `operation` at each of its file system calls, and returns the distinct outcomes after a restart. */
async function listCrashOutcomes(
  operation: () => Promise<unknown>,
  describeOutcome: () => Promise<string>,
) {
  const outcomes = new Set<string>();
  for (let callNumber = 1, hasCrashed = true; hasCrashed; callNumber++) {
    await resetStorage();
    fileSystem.crashAtCall(callNumber);
    const [result] = await Promise.allSettled([operation()]);
    hasCrashed =
      result.status === 'rejected' &&
      result.reason instanceof SimulatedCrashError;
    await restartApp();
    outcomes.add(await describeOutcome());
  }
  return [...outcomes];
}

beforeEach(resetStorage);

test('S1: a save that is aborted at any call leaves the old or the new revision', async () => {
  const outcomes = await listCrashOutcomes(
    () => storeEdit(storage, project.id, 'edit'),
    async () => {
      const opened = await storage.projects.openProject(project.id);
      return `${listLayerNames(opened.project)}, recovery ${opened.recovery}`;
    },
  );
  expect(outcomes).toEqual(['base, recovery none', 'base,edit, recovery none']);
});

test('a creation that is aborted at any call leaves no project or a complete one', async () => {
  const outcomes = await listCrashOutcomes(
    () => storeProject(storage, 'Second'),
    async () =>
      String(
        storage.projects.store
          .getState()
          .summaries.map(summary => summary.availability),
      ),
  );
  expect(outcomes).toEqual(['available', 'available,available']);
});

describe('on a full disk', () => {
  let editor: Editor;

  beforeEach(async () => {
    fileSystem.setFreeBytes(0);
    await storage.projects.openProject(project.id);
    editor = new Editor(project, edited =>
      storage.projects.saveProject(edited),
    );
    editor.editScene(scene => ({ ...scene, name: 'Edited' }));
    await editor.flushChanges();
  });

  test('S2: the save reports the cause', () => {
    expect(editor.store.getState().saveStatus).toBe('storageFull');
  });

  test('S2: the old revision is intact', async () => {
    expect(await reopenProject()).toEqual({ project, recovery: 'none' });
  });

  test('S2: a retry saves the edits once there is space', async () => {
    fileSystem.setFreeBytes(1_000_000);
    await editor.flushChanges();
    expect(listScenes((await reopenProject()).project)[0].name).toBe('Edited');
  });
});

test('S3: bitmaps, clips and films resolve after the documents directory has moved', async () => {
  const film = await storeFilm(storage);
  const audioClips = [
    buildVoiceClip({ file: await storage.blobs.putText('voice', 'm4a') }),
  ];
  await storage.projects.openProject(project.id);
  await storage.projects.saveProject(
    replaceContent(project, { ...listScenes(project)[0], audioClips }),
  );
  fileSystem.moveDocumentsDirectory('/moved');

  const [scene] = listScenes((await reopenProject()).project);
  const references = [
    ...listSceneMedia(scene),
    storage.films.getFilm(film.id).file,
  ];
  expect(
    await Promise.all(
      references.map(reference => storage.blobs.readText(reference)),
    ),
  ).toEqual(['base', 'voice', 'video']);
});

test.each([
  ['manifest', 'projects', '/2.json', ''],
  ['scene', 'media', '.json', '"edit"'],
  ['bitmap', 'media', '.png', 'edit'],
])(
  'S4: the previous revision opens if the newest %s is truncated',
  async (_, directory, suffix, text) => {
    await storeEdit(storage, project.id, 'edit');
    await truncateFiles(directory, suffix, text);
    expect(await reopenProject()).toEqual({
      project,
      recovery: 'previousRevision',
    });
  },
);

test('S4: other projects are listed beside one that has no readable manifest', async () => {
  await storeProject(storage, 'Intact');
  await truncateFiles(`projects/${project.id}`, '.json');
  await restartApp();
  expect(storage.projects.store.getState().summaries).toMatchObject([
    { title: 'Intact' },
    { availability: 'damaged' },
  ]);
});

test('a project that has no readable manifest does not open', async () => {
  await truncateFiles('projects', '/1.json');
  await expect(reopenProject()).rejects.toThrow(ProjectDamagedError);
});

test('a project whose state file is truncated stays deleted', async () => {
  await truncateFiles('projects', '/state-1.json');
  await restartApp();
  await storage.projects.deleteProject(project.id);
  await restartApp();
  expect(storage.projects.store.getState().summaries).toEqual([]);
});

test('restoring a project keeps the revision that it would fall back to', async () => {
  await storeEdit(storage, project.id, 'edit');
  await truncateFiles('media', '.json', '"edit"');
  await storage.projects.deleteProject(project.id);
  const restoredId = await storage.projects.restoreProject(project.id);
  expect(
    listLayerNames(await storage.projects.readProject(restoredId)),
  ).toEqual(['base']);
});

describe('when no revision is complete', () => {
  beforeEach(async () => {
    await storeEdit(storage, project.id, 'edit');
    await truncateFiles('media', '.png', 'base');
  });

  test('the newest one opens without its missing bitmap', async () => {
    const opened = await reopenProject();
    expect(opened.recovery).toBe('partial');
    expect(listScenes(opened.project)[0].nodes).toMatchObject([
      { name: 'base', bitmap: null },
      { name: 'edit', bitmap: expect.anything() },
    ]);
  });

  test('an unreadable scene comes from an older revision', async () => {
    await truncateFiles('media', '.json', '"edit"');
    expect(listLayerNames((await reopenProject()).project)).toEqual(['base']);
  });

  test('a scene that no revision can supply is blank', async () => {
    await truncateFiles('media', '.json');
    expect(listLayerNames((await reopenProject()).project)).toEqual([]);
  });
});
