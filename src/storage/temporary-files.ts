import { createId } from '../project/create-id';
import type { FileSystem } from '../services/file-system';

function getTemporaryDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

export async function resetTemporaryDirectory(
  fileSystem: FileSystem,
): Promise<void> {
  await fileSystem.deletePath(getTemporaryDirectory(fileSystem));
  await fileSystem.createDirectory(getTemporaryDirectory(fileSystem));
}

export function createTemporaryPath(
  fileSystem: FileSystem,
  extension: string,
): string {
  return `${getTemporaryDirectory(fileSystem)}/${createId()}.${extension}`;
}

/** `task` must move the file away. If it fails, the partial file is deleted. */
export async function runWithTemporaryPath<Result>(
  fileSystem: FileSystem,
  task: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = createTemporaryPath(fileSystem, 'partial');
  try {
    return await task(path);
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}
