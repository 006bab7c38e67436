import * as fs from '@dr.pogodin/react-native-fs';
import { StorageFullError } from '../services/file-system';
import { fileSystem } from './file-system';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/native/react-native-fs-mock'),
);
jest.mock('react-native-quick-base64', () =>
  require('../../test/native/quick-base64-mock'),
);

const path = `${fileSystem.documentsDirectory}/file`;

test('round-trips text outside ASCII', async () => {
  await fileSystem.writeText(path, 'Grüße 🧵');
  expect(await fileSystem.readText(path)).toBe('Grüße 🧵');
});

test('reads no bytes at the end of a file', async () => {
  await fileSystem.writeText(path, 'abc');
  expect(await fileSystem.readRange(path, 3, 10)).toHaveLength(0);
});

test('deletes a missing path without an error', async () => {
  await expect(
    fileSystem.deletePath(`${path}-missing`),
  ).resolves.toBeUndefined();
});

test("recognizes Android's full-disk error", async () => {
  jest
    .mocked(fs.writeFile)
    .mockRejectedValueOnce(new Error('write failed: ENOSPC'));
  await expect(fileSystem.writeText(path, 'abc')).rejects.toThrow(
    StorageFullError,
  );
});

test('recognizes a full disk on iOS by its free space', async () => {
  jest.mocked(fs.writeFile).mockRejectedValueOnce(new Error('ENOENT'));
  jest
    .mocked(fs.getFSInfo)
    .mockResolvedValueOnce({ freeSpace: 1000 } as fs.FSInfoResultT);
  await expect(fileSystem.writeText(path, 'abc')).rejects.toThrow(
    StorageFullError,
  );
});

test('rethrows a write failure when there is free space', async () => {
  await expect(fileSystem.writeText('/missing/file', 'abc')).rejects.toThrow(
    'ENOENT',
  );
});

test('S4: reads a file that is truncated inside a character', async () => {
  const textPath = `${fileSystem.documentsDirectory}/truncated.json`;
  await fileSystem.writeBytes(textPath, Buffer.from('Grü').subarray(0, -1));
  expect(await fileSystem.readText(textPath)).toBe('Gr');
});
