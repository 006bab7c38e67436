import { storeFilm, storeProject } from '../../test/builders/stored-projects';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import type { Project } from '../project/schema/project';
import { openStorage, type Storage } from './storage';

let fileSystem: MemoryFileSystem;
let storage: Storage;
let project: Project;

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  storage = await openStorage(fileSystem);
  project = await storeProject(storage);
});

/** Refuses every write, also after files have been deleted. */
function fillDisk() {
  fileSystem.capacityBytes = 0;
}

async function listProjectsAfterRestart() {
  return (await openStorage(fileSystem)).projects.store.getState();
}

test('a deleted project is restorable after a restart', async () => {
  fillDisk();
  await storage.projects.deleteProject(project.id);
  const [expected] = storage.projects.store.getState().deletedSummaries;
  expect(await listProjectsAfterRestart()).toEqual({
    summaries: [],
    deletedSummaries: [expected],
  });
});

test('a purged project is not listed after a restart', async () => {
  fillDisk();
  await storage.projects.deleteProject(project.id);
  await storage.projects.purgeProject(project.id);
  expect(await listProjectsAfterRestart()).toEqual({
    summaries: [],
    deletedSummaries: [],
  });
});

test('purging a project frees all its files', async () => {
  fillDisk();
  await storage.projects.deleteProject(project.id);
  await storage.projects.purgeProject(project.id);
  await storage.collectGarbage();
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('deletes a film whose file another film keeps', async () => {
  const keptFilm = await storeFilm(storage);
  const deletedFilm = await storeFilm(storage);
  fillDisk();
  await storage.films.deleteFilm(deletedFilm.id);
  const { films } = await openStorage(fileSystem);
  expect(films.store.getState().films).toMatchObject([{ id: keptFilm.id }]);
});
