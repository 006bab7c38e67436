import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { GifReader } from 'omggif';
import { buildCartoon, buildColorScene } from '../../test/builders/cartoons';
import { buildPlan } from '../../test/builders/export-context';
import { decodeFrame, getPixel } from '../../test/browser/ffmpeg';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { drawCircle } from '../render/draw-shapes';
import { renderPixels } from '../render/surface';
import { getCartoonFrame } from './export-plan';
import { writeFrames } from './write-frames';

const SIZE = { width: 6, height: 4 };
const PIXEL_COUNT = SIZE.width * SIZE.height;
const OUTPUT_PATH = '/cache/output';
const COLORS = [0xff000000, 0xffffffff, 0xff0000ff, 0xff20c040, 0xffe08010];

function planFrames(format, durationFrames, fps = 24) {
  const project = {
    ...buildCartoon(buildColorScene('#000000', durationFrames)),
    fps,
  };
  return { ...buildPlan(project, { format }), size: SIZE };
}

function createFrame(pixels = Array(PIXEL_COUNT).fill(COLORS[0])) {
  return new Uint8Array(Uint32Array.from(pixels).buffer);
}

async function writeFile(
  plan,
  createFrameAtIndex,
  services = createFakeServices(),
) {
  const renderFrame = async frameIndex => createFrameAtIndex(frameIndex);
  await writeFrames(
    { services, plan, outputPath: OUTPUT_PATH, renderFrame },
    () => {},
  );
  return services.fileSystem.readBytes(OUTPUT_PATH);
}

test('E2: at most 2 of 900 frames are between the renderer and a slow encoder', async () => {
  const services = createFakeServices();
  const liveFrames = new Set();
  let maxLiveCount = 0;
  services.videoEncoder.onFrame = async rgba => {
    await new Promise(setImmediate);
    liveFrames.delete(rgba);
  };
  await writeFile(
    planFrames('mp4', 900),
    () => {
      const rgba = createFrame();
      maxLiveCount = Math.max(maxLiveCount, liveFrames.add(rgba).size);
      return rgba;
    },
    services,
  );
  expect(maxLiveCount).toBe(2);
});

describe('PNG sequence', () => {
  test('E3: half-transparent red has straight alpha', async () => {
    const pixels = renderPixels({ x: 0, y: 0, ...SIZE }, canvas =>
      drawCircle(canvas, { x: 0, y: 0 }, 100, {
        color: '#FF0000',
        opacity: 0.5,
      }),
    );
    const archive = await writeFile(planFrames('png', 1), () =>
      createFrame(pixels),
    );
    const [png] = Object.values(unzipSync(archive));
    expect(getPixel(decodeFrame(png, 0), 2, 2)).toEqual([255, 0, 0, 128]);
  });

  test('numbers its files from 1', async () => {
    const archive = await writeFile(planFrames('png', 2), () => createFrame());
    expect(Object.keys(unzipSync(archive))).toEqual([
      'frame-00001.png',
      'frame-00002.png',
    ]);
  });
});

describe('GIF', () => {
  async function listDelays(plan) {
    const gif = new GifReader(await writeFile(plan, () => createFrame()));
    return Array.from(
      { length: gif.numFrames() },
      (_, index) => gif.frameInfo(index).delay,
    );
  }

  test('E4: 450 frames at 15 fps last 3,000 centiseconds', async () => {
    const delays = await listDelays(planFrames('gif', 900, 30));
    expect(delays).toHaveLength(450);
    expect(delays.reduce((sum, delay) => sum + delay)).toBe(3000);
  });

  test('keeps a frame rate under 15 fps', async () => {
    expect(await listDelays(planFrames('gif', 3, 12))).toEqual([8, 9, 8]);
  });

  test.each([12, 24, 30])(
    'has a frame for the shortest scene at %i fps',
    async fps => {
      expect(await listDelays(planFrames('gif', 1, fps))).toHaveLength(1);
    },
  );

  test('samples 24 fps by time', () => {
    const plan = planFrames('gif', 24);
    expect([0, 1, 2, 5, 14].map(index => getCartoonFrame(plan, index))).toEqual(
      [0, 1, 3, 8, 22],
    );
  });

  test('shows a colour of an unsampled frame although the palette is full', async () => {
    const size = { width: 32, height: 32 };
    const gradient = Array.from(
      { length: 1024 },
      (_, offset) =>
        0xff000000 + (offset % 32) * 0x80000 + Math.floor(offset / 32) * 0x800,
    );
    const frames = [
      createFrame(gradient),
      createFrame([COLORS[2], ...gradient.slice(1)]),
    ];
    const gif = await writeFile(
      { ...planFrames('gif', 64, 12), size },
      index => frames[Number(index === 1)],
    );
    expect(getPixel(decodeFrame(gif, 1), 0, 0)).toEqual([255, 0, 0, 255]);
  });

  test('decodes to the input frames if they have few colours', async () => {
    const pixelChange = fc.tuple(
      fc.nat(PIXEL_COUNT - 1),
      fc.constantFrom(...COLORS),
    );
    const changesByFrame = fc.array(fc.array(pixelChange, { maxLength: 4 }), {
      minLength: 1,
      maxLength: 6,
    });
    await fc.assert(
      fc.asyncProperty(changesByFrame, async frameChanges => {
        const pixels = Array(PIXEL_COUNT).fill(COLORS[0]);
        const frames = frameChanges.map(changes => {
          changes.forEach(([offset, color]) => (pixels[offset] = color));
          return createFrame(pixels);
        });
        const gif = new GifReader(
          await writeFile(
            planFrames('gif', frames.length, 12),
            index => frames[index],
          ),
        );
        const decoded = new Uint8Array(PIXEL_COUNT * 4);
        frames.forEach((expected, index) => {
          gif.decodeAndBlitFrameRGBA(index, decoded);
          expect(decoded).toEqual(expected);
        });
      }),
      { seed: 9, numRuns: 25 },
    );
  });
});
