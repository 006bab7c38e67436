import { ImageCache } from './image-cache';

const IMAGE_BYTES = 400;
let decodeImage;
let cache;

function acquireImage(source) {
  return cache.acquireImages([{ source, size: { width: 10, height: 10 } }]);
}

async function loadAndRelease(source) {
  const lease = await acquireImage(source);
  lease.releaseImages();
  return lease.images.get(source);
}

beforeEach(() => {
  decodeImage = jest.fn(async () => ({ dispose: jest.fn() }));
  cache = new ImageCache(
    { decodeImage },
    async () => ({ dispose: jest.fn() }),
    2 * IMAGE_BYTES,
  );
});

test('concurrent requests share one decode', async () => {
  await Promise.all([acquireImage(1), acquireImage(1)]);
  expect(decodeImage).toHaveBeenCalledTimes(1);
});

test('past the budget, only the least recently used image is disposed', async () => {
  const images = [await loadAndRelease(1), await loadAndRelease(2)];
  await loadAndRelease(1);
  await loadAndRelease(3);
  expect(images.map(image => image.dispose.mock.calls.length)).toEqual([0, 1]);
});

test('a leased image outlives the budget', async () => {
  const { images } = await acquireImage(1);
  await loadAndRelease(2);
  await loadAndRelease(3);
  expect(images.get(1).dispose).not.toHaveBeenCalled();
});

test('a failed decode is retried by the next request', async () => {
  decodeImage.mockRejectedValueOnce(new Error('read failed'));
  await expect(acquireImage(1)).rejects.toThrow('read failed');
  expect((await acquireImage(1)).images.size).toBe(1);
});
