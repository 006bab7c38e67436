import {
  addLayer,
  buildEmptyProject,
  listLayerNames,
  storeEdit,
  storeProject,
} from '../../test/builders/stored-projects';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import { type Project, SCHEMA_VERSION } from '../project/schema/project';
import { ProjectTooNewError } from './project-loader';
import type { ProjectRepository } from './project-repository';
import { RecordNotFoundError } from './record-store';
import { openStorage, type Storage } from './storage';

let fileSystem: MemoryFileSystem;
let storage: Storage;
let projects: ProjectRepository;
let project: Project;

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  storage = await openStorage(fileSystem);
  projects = storage.projects;
  project = await storeProject(storage);
});

function listTitles() {
  return projects.store.getState().summaries.map(summary => summary.title);
}

test('opens a saved project after a restart', async () => {
  const expected = await storeEdit(storage, project.id, 'edit');
  expect(
    await (await openStorage(fileSystem)).projects.openProject(project.id),
  ).toEqual({ project: expected, recovery: 'none' });
});

test('summarizes a project', () => {
  expect(projects.store.getState().summaries).toMatchObject([
    {
      id: project.id,
      title: 'Picnic',
      updatedAt: project.updatedAt,
      durationMs: 5000,
      syncState: 'local',
      availability: 'available',
    },
  ]);
});

test('lists the most recently updated project first', async () => {
  await projects.createProject({
    ...buildEmptyProject('Later'),
    updatedAt: '2999-01-01T00:00:00.000Z',
  });
  expect(listTitles()).toEqual(['Later', 'Picnic']);
});

test('writes only the scene that changed', async () => {
  const threeScenes = buildEmptyProject('Three scenes', 3);
  await projects.createProject(threeScenes);
  const edited = await addLayer(
    storage,
    (await projects.openProject(threeScenes.id)).project,
    'edit',
  );
  const putText = jest.spyOn(storage.blobs, 'putText');
  await projects.saveProject(edited);
  expect(putText).toHaveBeenCalledTimes(1);
});

test('keeps the last 10 revisions and those that the last 3 sessions started from', async () => {
  for (let sessionIndex = 0; sessionIndex < 4; sessionIndex++) {
    await projects.openProject(project.id);
    for (let saveIndex = 0; saveIndex < 20; saveIndex++) {
      await projects.saveProject(project);
    }
    await projects.closeProject(project.id);
  }
  expect(projects.records.listRevisions(project.id)).toEqual([
    81, 80, 79, 78, 77, 76, 75, 74, 73, 72, 61, 41, 21,
  ]);
});

test('refuses to save a project that is not open', async () => {
  await expect(projects.saveProject(project)).rejects.toThrow('is not open');
});

test('renames a project', async () => {
  await projects.renameProject(project.id, 'Moon');
  expect((await projects.readProject(project.id)).title).toBe('Moon');
});

test('refuses a title that it could not load again', async () => {
  await expect(
    projects.renameProject(project.id, 'x'.repeat(61)),
  ).rejects.toThrow('60 code points');
});

test('an edit to a duplicate leaves the original unchanged', async () => {
  const copyId = await projects.duplicateProject(project.id, 'Copy');
  expect(listLayerNames(await storeEdit(storage, copyId, 'edit'))).toEqual([
    'base',
    'edit',
  ]);
  expect(await projects.readProject(project.id)).toEqual(project);
});

describe('a deleted project', () => {
  beforeEach(() => projects.deleteProject(project.id));

  test('moves to the deleted list', () => {
    expect(projects.store.getState()).toMatchObject({
      summaries: [],
      deletedSummaries: [{ id: project.id }],
    });
  });

  test('does not open', async () => {
    await expect(projects.openProject(project.id)).rejects.toThrow(
      RecordNotFoundError,
    );
  });

  test('is restored under a new id', async () => {
    const id = await projects.restoreProject(project.id);
    expect(id).not.toBe(project.id);
    expect(await projects.readProject(id)).toEqual({ ...project, id });
  });

  test('is restored once when asked twice', async () => {
    await Promise.allSettled([
      projects.restoreProject(project.id),
      projects.restoreProject(project.id),
    ]);
    expect(projects.store.getState()).toMatchObject({
      summaries: [{ title: 'Picnic' }],
      deletedSummaries: [],
    });
  });
});

describe('a project from a newer version', () => {
  beforeEach(() =>
    projects.records.appendManifest(project.id, {
      ...projects.records.getRecord(project.id).manifest!,
      schemaVersion: SCHEMA_VERSION + 1,
      content: 'unknown format',
    }),
  );

  test('is listed as too new', () => {
    expect(projects.store.getState().summaries).toMatchObject([
      { title: 'Picnic', availability: 'tooNew' },
    ]);
  });

  test('does not open at an older revision', async () => {
    await expect(projects.openProject(project.id)).rejects.toThrow(
      ProjectTooNewError,
    );
  });

  test('is not rewritten by a rename', async () => {
    await expect(projects.renameProject(project.id, 'Moon')).rejects.toThrow(
      ProjectTooNewError,
    );
  });
});
