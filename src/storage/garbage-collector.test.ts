import {
  buildEmptyProject,
  storeFilm,
  storeProject,
} from '../../test/builders/stored-projects';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import type { Project } from '../project/schema/project';
import { DAY_MS } from './record-state';
import {
  COLLECTION_DELAY_MS,
  scheduleGarbageCollection,
} from './schedule-garbage-collection';
import { openStorage, type Storage } from './storage';

let fileSystem: MemoryFileSystem;
let storage: Storage;
let project: Project;

jest.useFakeTimers();

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  storage = await openStorage(fileSystem);
  project = await storeProject(storage);
});

async function listBlobTypes() {
  return (await storage.blobs.listBlobs()).map(blob => blob.type).sort();
}

async function discardProject() {
  await storage.projects.deleteProject(project.id);
  await storage.projects.purgeProject(project.id);
}

test('keeps the blobs of an older kept revision', async () => {
  await storage.projects.openProject(project.id);
  await storage.projects.saveProject({
    ...buildEmptyProject(),
    id: project.id,
  });
  await storage.projects.closeProject(project.id);
  await storage.collectGarbage();
  expect(await listBlobTypes()).toEqual(['json', 'json', 'png']);
});

test('keeps a deleted project for 29 days', async () => {
  await storage.projects.deleteProject(project.id);
  jest.advanceTimersByTime(29 * DAY_MS);
  await storage.collectGarbage();
  const id = await storage.projects.restoreProject(project.id);
  expect(await storage.projects.readProject(id)).toEqual({ ...project, id });
});

test('erases a deleted project after 30 days', async () => {
  await storage.projects.deleteProject(project.id);
  jest.advanceTimersByTime(30 * DAY_MS);
  await storage.collectGarbage();
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('keeps a deletion that the server has not received', async () => {
  await storage.projects.records.updateState(project.id, {
    ownerId: 'account',
    remoteVersion: 1,
  });
  await discardProject();
  await storage.collectGarbage();
  expect(storage.projects.records.getRecord(project.id).state.deleted).toBe(
    true,
  );
});

test('keeps the blobs of a film whose project is gone', async () => {
  await storeFilm(storage);
  await discardProject();
  await storage.collectGarbage();
  expect(await listBlobTypes()).toEqual(['jpg', 'mp4']);
});

test('keeps a blob that is stored but not yet referenced', async () => {
  const reference = await storage.blobs.putText('export', 'mp4');
  await storage.collectGarbage();
  expect(await storage.blobs.hasBlob(reference)).toBe(true);
});

test('deletes a blob that was never referenced after a restart', async () => {
  const reference = await storage.blobs.putText('export', 'mp4');
  await (await openStorage(fileSystem)).collectGarbage();
  expect(await storage.blobs.hasBlob(reference)).toBe(false);
});

test('deletes nothing while a project is open', async () => {
  const openProject = buildEmptyProject();
  await storage.projects.createProject(openProject);
  await storage.projects.openProject(openProject.id);
  await discardProject();
  await storage.collectGarbage();
  expect(await listBlobTypes()).toContain('png');
});

test('runs by itself some time after a change', async () => {
  const stopCollecting = scheduleGarbageCollection(storage);
  await discardProject();
  await jest.advanceTimersByTimeAsync(COLLECTION_DELAY_MS);
  stopCollecting();
  expect(await listBlobTypes()).toEqual([]);
});
