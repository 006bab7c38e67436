import { readdirSync, readFileSync, statSync } from 'node:fs';
import { listLayerNames } from '../../test/builders/stored-projects';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import { openStorage, type Storage } from './storage';

// Users have files in this format. If a schema change fails these tests, migrate: never edit the fixture.
const FIXTURE_DIRECTORY = 'test/fixtures/storage-v1';

let storage: Storage;

beforeEach(async () => {
  const fileSystem = new MemoryFileSystem();
  for (const path of readdirSync(FIXTURE_DIRECTORY, {
    recursive: true,
  }).sort()) {
    const sourcePath = `${FIXTURE_DIRECTORY}/${path}`;
    if (statSync(sourcePath).isDirectory()) {
      await fileSystem.createDirectory(`/documents/${path}`);
    } else {
      await fileSystem.writeBytes(
        `/documents/${path}`,
        readFileSync(sourcePath),
      );
    }
  }
  storage = await openStorage(fileSystem);
});

test('opens a version 1 project without recovery', async () => {
  const [{ id }] = storage.projects.store.getState().summaries;
  const { project, recovery } = await storage.projects.openProject(id);
  expect(recovery).toBe('none');
  expect(listLayerNames(project)).toEqual(['Juniper', 'Arm', 'Cake']);
});

test('keeps the owner of a version 1 project', () => {
  expect(storage.projects.store.getState().summaries).toMatchObject([
    { ownerId: storage.owner.getValue()?.accountId, syncState: 'pending' },
  ]);
});

test('lists a version 1 film', () => {
  expect(storage.films.store.getState().films).toMatchObject([
    { title: 'The Big Picnic', isDownloaded: true },
  ]);
});
