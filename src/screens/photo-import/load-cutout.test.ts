import {
  buildFigureMarkup,
  PAPER,
  PHOTO_SIZE,
  renderPhoto,
  SOFT_SHADOW,
} from '../../../test/builders/photos';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { getPixel } from '../../drawing/raster/raster';
import { readPixels } from '../../render/surface';
import { CancelledError } from '../../services/cancellation';
import { ImageDecodeError } from '../../services/image-codec';
import type { Cutout } from './create-cutout';
import { BlankPhotoError, loadCutout, PhotoTooLargeError } from './load-cutout';

const services = createFakeServices();
const PICKED_PATH = `${services.fileSystem.cacheDirectory}/picked`;

async function importFile(
  content: Buffer,
  size = PHOTO_SIZE,
  signal?: AbortSignal,
) {
  await services.fileSystem.writeBytes(PICKED_PATH, new Uint8Array(content));
  return loadCutout({ path: PICKED_PATH, ...size }, services, signal);
}

/** Returns red, green, blue and alpha at the canvas's centre, which is inside the figure's outline. */
function getCenterChannels({ image, bounds }: Cutout) {
  const pixel = getPixel(
    { bounds, pixels: readPixels(image, bounds) },
    768,
    1024,
  );
  return [...new Uint8Array(Uint32Array.of(pixel).buffer)];
}

test('turns a JPEG upright by its EXIF orientation', async () => {
  const sidewaysPhoto = renderPhoto(PAPER, buildFigureMarkup())
    .rotate(-90)
    .withMetadata({ orientation: 6 });
  const { bounds } = await importFile(await sidewaysPhoto.jpeg().toBuffer(), {
    width: 800,
    height: 600,
  });
  expect(bounds.height / bounds.width).toBeCloseTo(1.44, 1);
});

test('whitens the shaded paper inside the outline of a WebP', async () => {
  const cutout = await importFile(
    await renderPhoto(PAPER, buildFigureMarkup(), SOFT_SHADOW)
      .webp()
      .toBuffer(),
  );
  expect(Math.min(...getCenterChannels(cutout))).toBeGreaterThan(245);
});

test('finds a line that is thinner than a pixel of the analysis', async () => {
  const photo = renderPhoto(
    PAPER,
    buildFigureMarkup('stroke="#888" stroke-width="0.7"'),
  ).resize({ height: 2400 });
  const { bounds } = await importFile(await photo.jpeg().toBuffer());
  expect(bounds.height / bounds.width).toBeCloseTo(1.44, 1);
});

test('keeps the transparency of a PNG', async () => {
  const cutout = await importFile(
    await renderPhoto(buildFigureMarkup()).png().toBuffer(),
  );
  expect(getCenterChannels(cutout)).toEqual([0, 0, 0, 0]);
});

test('rejects a file that is not an image', async () => {
  await expect(importFile(Buffer.from('not an image'))).rejects.toThrow(
    ImageDecodeError,
  );
});

test('rejects more than 50 megapixels before decoding', async () => {
  await expect(
    importFile(Buffer.from('unread'), { width: 9000, height: 6000 }),
  ).rejects.toThrow(PhotoTooLargeError);
});

test('rejects a fully transparent image', async () => {
  await expect(
    importFile(await renderPhoto().png().toBuffer()),
  ).rejects.toThrow(BlankPhotoError);
});

test('yields the thread, so that a timer can cancel it', async () => {
  const content = await renderPhoto(PAPER, buildFigureMarkup())
    .jpeg()
    .toBuffer();
  const controller = new AbortController();
  let nowMs = 0;
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => (nowMs += 100));
  setTimeout(() => controller.abort(), 0);
  await expect(
    importFile(content, PHOTO_SIZE, controller.signal).finally(() =>
      clock.mockRestore(),
    ),
  ).rejects.toThrow(CancelledError);
});

test('deletes the picked copy after a failure', async () => {
  await Promise.allSettled([importFile(Buffer.from('not an image'))]);
  expect(await services.fileSystem.pathExists(PICKED_PATH)).toBe(false);
});
