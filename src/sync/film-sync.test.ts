import { storeFilm } from '../../test/builders/stored-projects';
import { createDevicePair, syncInTurn } from '../../test/sync/device-pair';
import type { TestDevice } from '../../test/sync/test-device';
import type { Film } from '../project/schema/film';

let phone: TestDevice;
let tablet: TestDevice;
let film: Film;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  film = await storeFilm(phone.storage);
  await syncInTurn(phone, tablet);
});

test('lists a pulled film with its thumbnail but without its file', async () => {
  expect(tablet.storage.films.getFilm(film.id)).toMatchObject({
    ...film,
    isDownloaded: false,
  });
  expect(
    await tablet.storage.blobs.listMissingBlobs([film.thumbnail, film.file]),
  ).toEqual([film.file]);
});

test('downloads the file on request', async () => {
  await tablet.sync.downloadFilm(film.id);
  expect(await tablet.storage.blobs.readText(film.file)).toBe('video');
  expect(tablet.storage.films.getFilm(film.id).isDownloaded).toBe(true);
});

test('removing a download deletes the file and keeps the film', async () => {
  await tablet.sync.downloadFilm(film.id);
  await tablet.storage.films.removeDownload(film.id);
  expect(await tablet.storage.blobs.hasBlob(film.file)).toBe(false);
  expect(tablet.storage.films.getFilm(film.id).isDownloaded).toBe(false);
});

test('does not remove a file that the server lacks', async () => {
  const { id, file } = await storeFilm(phone.storage, 'unsynced');
  await phone.storage.films.removeDownload(id);
  expect(await phone.storage.blobs.hasBlob(file)).toBe(true);
});

test('a film that another device deletes frees its space', async () => {
  await tablet.storage.films.deleteFilm(film.id);
  await syncInTurn(tablet, phone);
  await phone.storage.collectGarbage();
  expect(phone.storage.films.store.getState().films).toEqual([]);
  expect(await phone.storage.blobs.hasBlob(film.file)).toBe(false);
});
