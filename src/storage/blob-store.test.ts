import { MemoryFileSystem } from '../../test/fakes/memory-file-system';
import { StorageFullError } from '../services/file-system';
import { type BlobStore, DigestMismatchError } from './blob-store';
import { openStorage } from './storage';

const ABC_DIGEST =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

let fileSystem: MemoryFileSystem;
let blobs: BlobStore;

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  ({ blobs } = await openStorage(fileSystem));
});

test('names a blob by its SHA-256 digest', async () => {
  expect(await blobs.putBytes(Uint8Array.of(97, 98, 99), 'png')).toEqual({
    mediaKey: ABC_DIGEST,
    type: 'png',
    byteLength: 3,
  });
});

test('stores concurrent puts of equal content as one file', async () => {
  await Promise.all([blobs.putText('abc', 'png'), blobs.putText('abc', 'png')]);
  expect(fileSystem.listFilePaths()).toEqual([
    `/documents/media/${ABC_DIGEST}.png`,
  ]);
});

test.each([
  ['truncated', 'a'],
  ['overwritten', 'xyz'],
])('repairs a blob that was %s', async (_, damagedText) => {
  const reference = await blobs.putText('abc', 'png');
  await fileSystem.writeText(blobs.getPath(reference), damagedText);
  await blobs.putText('abc', 'png');
  expect(await blobs.readText(reference)).toBe('abc');
});

test('leaves no partial file on a full disk', async () => {
  fileSystem.setFreeBytes(2);
  await expect(blobs.putText('abc', 'png')).rejects.toThrow(StorageFullError);
  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('rejects an imported file with another digest', async () => {
  const reference = { mediaKey: ABC_DIGEST, type: 'png', byteLength: 3 };
  await expect(
    blobs.importBlob(reference, path => fileSystem.writeText(path, 'xyz')),
  ).rejects.toThrow(DigestMismatchError);
  expect(fileSystem.listFilePaths()).toEqual([]);
});
