// The part of react-native-fs that the phone's FileSystem adapter calls. Contents are base64.
import { MemoryFileSystem } from '../fakes/memory-file-system';
import { fromByteArray, toByteArray } from './quick-base64-mock';

const files = new MemoryFileSystem();

export const DocumentDirectoryPath = files.documentsDirectory;
export const CachesDirectoryPath = files.cacheDirectory;
export const exists = files.pathExists.bind(files);
export const mkdir = files.createDirectory.bind(files);
export const moveFile = files.moveFile.bind(files);
export const hash = files.hashFile.bind(files);
export const getFSInfo = jest.fn(async () => ({
  freeSpace: await files.getFreeBytes(),
}));
export const writeFile = jest.fn((path: string, base64: string) =>
  files.writeBytes(path, toByteArray(base64)),
);

export async function stat(path: string) {
  return { size: await files.getFileSize(path) };
}

export async function readFile(path: string) {
  return fromByteArray(await files.readBytes(path));
}

export async function read(path: string, length: number, position: number) {
  const bytes = await files.readRange(path, position, length);
  if (bytes.length === 0) {
    throw new Error(`position ${position} is at the end of ${path}`);
  }
  return fromByteArray(bytes);
}

export async function readDir(path: string) {
  const entries = await files.listDirectory(path);
  return entries.map(entry => ({
    name: entry.name,
    size: entry.byteLength,
    isDirectory: () => entry.isDirectory,
  }));
}

export async function unlink(path: string) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path} does not exist`);
  }
  await files.deletePath(path);
}
