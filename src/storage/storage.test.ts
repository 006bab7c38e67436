import { z } from 'zod';
import { storeFilm, storeProject } from '../../test/builders/stored-projects';
import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import { openStorage, type Storage } from './storage';

const COUNTER_OPTIONS = {
  name: 'counter',
  schema: z.object({ count: z.int() }),
  defaultValue: { count: 0 },
};

let fileSystem: MemoryFileSystem;
let storage: Storage;

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  storage = await openStorage(fileSystem);
});

test('empties the temporary directory at launch', async () => {
  await fileSystem.writeText(storage.createTemporaryPath('mp4'), 'partial');
  await openStorage(fileSystem);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('keeps preferences across a restart', async () => {
  storage.preferences.setState({ theme: 'light' });
  await new Promise(resolve => setTimeout(resolve));
  expect((await openStorage(fileSystem)).preferences.getState().theme).toBe(
    'light',
  );
});

test('a JSON store falls back to its previous value if the newest is truncated', async () => {
  const store = await storage.openJsonStore(COUNTER_OPTIONS);
  await store.saveValue({ count: 1 });
  await store.saveValue({ count: 2 });
  await fileSystem.writeText('/documents/stores/counter/2.json', '{"cou');
  expect((await storage.openJsonStore(COUNTER_OPTIONS)).getValue()).toEqual({
    count: 1,
  });
});

test('lists a project with three file system calls', async () => {
  const emptyCallCount = fileSystem.callCount;
  await storeProject(storage);
  fileSystem.callCount = 0;
  await openStorage(fileSystem);
  expect(fileSystem.callCount - emptyCallCount).toBe(3);
});

test('lists a film after a restart', async () => {
  const film = await storeFilm(storage);
  expect((await openStorage(fileSystem)).films.getFilm(film.id)).toMatchObject({
    ...film,
    isDownloaded: true,
  });
});

test('deletes a film and its file on a full disk', async () => {
  const film = await storeFilm(storage, 'video'.repeat(1000));
  fileSystem.setFreeBytes(0);
  await storage.films.deleteFilm(film.id);
  expect(storage.films.store.getState().films).toEqual([]);
  expect(await storage.blobs.hasBlob(film.file)).toBe(false);
});

test('keeps the file that a deleted film shares with another', async () => {
  const [deletedFilm, keptFilm] = [
    await storeFilm(storage),
    await storeFilm(storage),
  ];
  await storage.films.deleteFilm(deletedFilm.id);
  expect(await storage.blobs.hasBlob(keptFilm.file)).toBe(true);
});
