import { StorageFullError } from '../../src/services/file-system';
import { MemoryFileSystem, SimulatedCrashError } from './memory-file-system';

let fileSystem: MemoryFileSystem;

beforeEach(async () => {
  fileSystem = new MemoryFileSystem();
  await fileSystem.writeText('/documents/first', 'abc');
});

test('rejects a move onto an existing file', async () => {
  await fileSystem.writeText('/documents/second', '');
  await expect(
    fileSystem.moveFile('/documents/first', '/documents/second'),
  ).rejects.toThrow('EEXIST');
});

test('rejects a write into a missing directory', async () => {
  await expect(
    fileSystem.writeText('/documents/missing/file', ''),
  ).rejects.toThrow('ENOENT');
});

test('reads a range across appended chunks', async () => {
  await fileSystem.appendBytes('/documents/first', Uint8Array.of(1, 2));
  expect(await fileSystem.readRange('/documents/first', 2, 10)).toEqual(
    Uint8Array.of(99, 1, 2),
  );
});

test('stores the bytes that fit before reporting a full disk', async () => {
  fileSystem.setFreeBytes(2);
  await expect(
    fileSystem.writeText('/documents/second', 'wxyz'),
  ).rejects.toThrow(StorageFullError);
  expect(await fileSystem.readText('/documents/second')).toBe('wx');
});

test('leaves half of the write that crashes', async () => {
  fileSystem.crashAtCall(1);
  await expect(
    fileSystem.writeText('/documents/second', 'wxyz'),
  ).rejects.toThrow(SimulatedCrashError);
  fileSystem.resetCrash();
  expect(await fileSystem.readText('/documents/second')).toBe('wx');
});

test('fails every call from the crash onwards', async () => {
  fileSystem.crashAtCall(2);
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => fileSystem.getFreeBytes()),
  );
  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
  ]);
});

test('moves files with the documents directory', () => {
  fileSystem.moveDocumentsDirectory('/moved');
  expect(fileSystem.listFilePaths()).toEqual(['/moved/first']);
});
