import { unzipSync } from 'fflate';
import { buildCartoon, buildColorScene } from '../../test/builders/cartoons';
import {
  buildSmallPlan,
  createExportContext,
  runExport,
} from '../../test/builders/export-context';
import {
  canSaveToGallery,
  convertToFileName,
  saveFilmToGallery,
  shareFilm,
} from './share-film';

let context;

function createFilm(format) {
  const project = {
    ...buildCartoon(buildColorScene('#FF0000', 3)),
    title: 'Picnic',
  };
  return runExport(context, buildSmallPlan(project, { format }));
}

beforeEach(async () => {
  context = await createExportContext();
});

test.each([
  ['../../a/b', 'a b'],
  ['Part 2: 100% "fun"?', 'Part 2 100 fun'],
  ['...', 'Bobbin'],
  ['ピクニック', 'ピクニック'],
  ['😀'.repeat(60), '😀'.repeat(50)],
])('the title %s gives the file name %s', (title, expected) => {
  expect(convertToFileName(title)).toBe(expected);
});

test.each([
  ['mp4', 'Picnic.mp4', 'video/mp4'],
  ['gif', 'Picnic.gif', 'image/gif'],
  ['png', 'Picnic.zip', 'application/zip'],
])('shares a %s film as %s', async (format, fileName, mimeType) => {
  const film = await createFilm(format);
  await shareFilm(context, film);
  expect(context.services.shareSheet.sharedFiles).toEqual([
    {
      path: expect.stringContaining(fileName),
      mimeType,
      bytes: await context.storage.blobs.readBytes(film.file),
    },
  ]);
});

test('keeps only the latest shared copy', async () => {
  await shareFilm(context, await createFilm('mp4'));
  await shareFilm(context, await createFilm('gif'));
  expect(context.services.fileSystem.listFilePaths('/cache')).toEqual([
    expect.stringContaining('Picnic.gif'),
  ]);
});

test('saves each frame of a PNG sequence to an album', async () => {
  const film = await createFilm('png');
  await saveFilmToGallery(context, film);
  const frames = Object.values(
    unzipSync(await context.storage.blobs.readBytes(film.file)),
  );
  expect(context.services.gallery.savedFiles).toMatchObject(
    frames.map(bytes => ({ albumName: 'Picnic', bytes })),
  );
});

test('saving to the gallery leaves no copy', async () => {
  await saveFilmToGallery(context, await createFilm('mp4'));
  expect(context.services.fileSystem.listFilePaths('/cache')).toEqual([]);
});

test.each([
  ['png', 300, true],
  ['png', 301, false],
  ['mp4', 301, true],
])(
  'canSaveToGallery for %s with %i frames is %s',
  (format, frameCount, expected) => {
    expect(canSaveToGallery({ format, frameCount })).toBe(expected);
  },
);
