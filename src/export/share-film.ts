import { memoizeByReference } from '../project/memoize-by-reference';
import type { Film, FilmFormat } from '../project/schema/film';
import { normalizeLine, truncateText } from '../project/text';
import type { Services } from '../services/services';
import type { Storage } from '../storage/storage';
import { getFrameFileName } from './writers/png-writer';
import { listZipEntries } from './zip/list-zip-entries';

export const MAX_GALLERY_FRAME_COUNT = 300;
/** At 4 bytes per code point, a name with its suffix stays under the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 50;

const MIME_TYPES: Record<FilmFormat, string> = {
  mp4: 'video/mp4',
  gif: 'image/gif',
  png: 'application/zip',
};

interface ShareContext {
  services: Pick<Services, 'fileSystem' | 'gallery' | 'shareSheet'>;
  storage: Storage;
}

const getShareDirectory = memoizeByReference((storage: Storage) =>
  storage.createTemporaryPath('shared'),
);

/** Removes the characters that have a meaning in a path or URL. */
export function convertToFileName(title: string): string {
  const name = normalizeLine(title.replace(/[/\\:*?"<>|#%.]/g, ' '));
  return truncateText(name, MAX_FILE_NAME_LENGTH).trim() || 'Bobbin';
}

/** Other apps show the file's name, so they get a copy named after the film. */
async function copyFilm(
  { services, storage }: ShareContext,
  { title, file }: Film,
  directory: string,
): Promise<string> {
  const path = `${directory}/${convertToFileName(title)}.${file.type}`;
  await services.fileSystem.copyFile(storage.blobs.getPath(file), path);
  return path;
}

/** The receiver may read the copy after the sheet has closed, so it stays until the next share or launch. */
export async function shareFilm(
  context: ShareContext,
  film: Film,
): Promise<void> {
  const { fileSystem, shareSheet } = context.services;
  const directory = getShareDirectory(context.storage);
  await fileSystem.deletePath(directory);
  await fileSystem.createDirectory(directory);
  await shareSheet.shareFile(
    await copyFilm(context, film, directory),
    MIME_TYPES[film.format],
  );
}

export function canSaveToGallery({ format, frameCount }: Film): boolean {
  return format !== 'png' || frameCount <= MAX_GALLERY_FRAME_COUNT;
}

async function saveFramesToAlbum(
  { services: { fileSystem, gallery }, storage }: ShareContext,
  film: Film,
  directory: string,
): Promise<void> {
  const archivePath = storage.blobs.getPath(film.file);
  const albumName = convertToFileName(film.title);
  const entries = await listZipEntries(fileSystem, archivePath);
  for (const [frameIndex, { offset, byteLength }] of entries.entries()) {
    const path = `${directory}/${getFrameFileName(frameIndex)}`;
    await fileSystem.writeBytes(
      path,
      await fileSystem.readRange(archivePath, offset, byteLength),
    );
    await gallery.saveFile(path, albumName);
    await fileSystem.deletePath(path);
  }
}

/** Requires the gallery permission. A PNG sequence becomes an album. */
export async function saveFilmToGallery(
  context: ShareContext,
  film: Film,
): Promise<void> {
  const { fileSystem, gallery } = context.services;
  const directory = context.storage.createTemporaryPath('gallery');
  await fileSystem.createDirectory(directory);
  try {
    if (film.format === 'png') {
      await saveFramesToAlbum(context, film, directory);
    } else {
      await gallery.saveFile(await copyFilm(context, film, directory));
    }
  } finally {
    await fileSystem.deletePath(directory);
  }
}
