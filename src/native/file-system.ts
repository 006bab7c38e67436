import * as fs from '@dr.pogodin/react-native-fs';
import { DecodeUTF8, strToU8 } from 'fflate';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { type FileSystem, StorageFullError } from '../services/file-system';
import { convertPathToUrl } from './file-url';

/** A file system refuses writes before its free space reaches zero. */
const RESERVED_BYTES = 32 * 2 ** 20;

async function getFreeBytes(): Promise<number> {
  return (await fs.getFSInfo()).freeSpace;
}

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

/** Android names ENOSPC. iOS reports every failed write as ENOENT, so the free space decides. */
export async function throwWriteError(
  error: Error,
  path: string,
  byteLength = 0,
): Promise<never> {
  if (
    error.message.includes('ENOSPC') ||
    (await getFreeBytes()) < byteLength + RESERVED_BYTES
  ) {
    throw new StorageFullError(`no space to write ${path}: ${error.message}`);
  }
  throw error;
}

async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await fs.readFile(path, 'base64'));
}

/** Drops a truncated last character. `strFromU8` throws on it where there is no `TextDecoder`. */
function decodeText(bytes: Uint8Array): string {
  let text = '';
  new DecodeUTF8(chunk => (text += chunk)).push(bytes);
  return text;
}

function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  return fs
    .writeFile(path, fromByteArray(bytes), 'base64')
    .catch(error => throwWriteError(error, path, bytes.length));
}

export const fileSystem: FileSystem = {
  documentsDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  pathExists: fs.exists,
  createDirectory: path => fs.mkdir(path),

  async listDirectory(path) {
    const entries = await fs.readDir(path);
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteLength: entry.size,
    }));
  },

  deletePath: path =>
    fs.unlink(path).catch(async error => {
      if (await fs.exists(path)) {
        throw error;
      }
    }),

  // The library's own text mode converts to and from base64 in JavaScript.
  readText: async path => decodeText(await readBytes(path)),
  writeText: (path, text) => writeBytes(path, strToU8(text)),
  readBytes,
  writeBytes,

  async readRange(path, offset, byteLength) {
    // Android rejects a read at the end of the file, and iOS reads all of it for a length of 0.
    const availableLength = Math.min(
      byteLength,
      (await getFileSize(path)) - offset,
    );
    return availableLength > 0
      ? toByteArray(await fs.read(path, availableLength, offset, 'base64'))
      : new Uint8Array();
  },

  appendBytes: (path, bytes) =>
    fs
      .appendFile(path, fromByteArray(bytes), 'base64')
      .catch(error => throwWriteError(error, path, bytes.length)),
  moveFile: (sourcePath, destinationPath) =>
    fs.moveFile(sourcePath, destinationPath),
  copyFile: (sourcePath, destinationPath) =>
    fs
      .copyFile(sourcePath, destinationPath)
      .catch(async error =>
        throwWriteError(error, destinationPath, await getFileSize(sourcePath)),
      ),
  hashFile: path => fs.hash(path, 'sha256'),
  getFileSize,
  getFreeBytes,
  getFileUri: async path => convertPathToUrl(path),
};
