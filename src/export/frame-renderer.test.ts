import {
  buildCartoon,
  buildColorScene,
  buildTitleCard,
} from '../../test/builders/cartoons';
import { createExportContext } from '../../test/builders/export-context';
import { getPixel } from '../../test/browser/ffmpeg';
import { getBoundingRect } from '../geometry/rect';
import { getFrameSize } from '../project/resolution';
import { ASPECTS } from '../project/schema/project';
import { FrameRenderer } from './frame-renderer';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const SHORT_SIDE = 108;
let context;

async function renderFrame(cartoon, frame = 0, style = {}) {
  const size = getFrameSize(cartoon.aspect, SHORT_SIDE);
  const renderer = new FrameRenderer(context, cartoon, { size, ...style });
  const rgba = await renderer.renderFrame(frame);
  renderer.dispose();
  return { ...size, rgba };
}

function getDifferenceBounds(first, second) {
  const offsets = [...first.rgba.keys()].filter(
    offset => first.rgba[offset] !== second.rgba[offset],
  );
  return getBoundingRect(
    offsets.map(offset => ({
      x: (offset >> 2) % first.width,
      y: Math.floor(offset / 4 / first.width),
    })),
  );
}

beforeAll(async () => {
  context = await createExportContext();
});

describe('halfway from red to blue', () => {
  async function renderLeftAndRight(type) {
    const cartoon = buildCartoon(
      buildColorScene('#FF0000', 1),
      { type, durationSec: 1 / 24 },
      buildColorScene('#0000FF', 1),
    );
    const frame = await renderFrame(cartoon, 1);
    return [getPixel(frame, 90, 50), getPixel(frame, 102, 50)];
  }

  test('a fade blends both frames', async () => {
    const purple = [
      expect.closeTo(128, -0.5),
      0,
      expect.closeTo(128, -0.5),
      255,
    ];
    expect(await renderLeftAndRight('fade')).toEqual([purple, purple]);
  });

  test('a slide brings the next frame in from the right', async () => {
    expect(await renderLeftAndRight('slide')).toEqual([RED, BLUE]);
  });

  test('a wipe uncovers the next frame from the left', async () => {
    expect(await renderLeftAndRight('wipe')).toEqual([BLUE, RED]);
  });
});

test.each(['fade', 'slide', 'wipe'])(
  'every frame of a %s is opaque',
  async type => {
    const cartoon = buildCartoon(
      buildColorScene('#FF0000', 1),
      { type, durationSec: 0.25 },
      buildTitleCard(),
    );
    for (let frame = 1; frame <= 6; frame++) {
      const { rgba } = await renderFrame(cartoon, frame);
      expect(
        rgba.every((value, offset) => offset % 4 !== 3 || value === 255),
      ).toBe(true);
    }
  },
);

test('a transparent frame omits the background', async () => {
  const frame = await renderFrame(buildCartoon(buildColorScene('#FF0000')), 0, {
    isTransparent: true,
  });
  expect(getPixel(frame, 0, 0)).toEqual([0, 0, 0, 0]);
});

test.each(ASPECTS)(
  'the watermark is in the bottom-right corner at %s',
  async aspect => {
    const cartoon = { ...buildCartoon(buildColorScene('#FFFFFF')), aspect };
    const plain = await renderFrame(cartoon);
    const bounds = getDifferenceBounds(
      plain,
      await renderFrame(cartoon, 0, { hasWatermark: true }),
    );
    expect([plain.width - bounds.x, plain.height - bounds.y]).toEqual([33, 14]);
  },
);

describe('title card', () => {
  function renderCard(properties, aspect = '16:9') {
    return renderFrame({ ...buildCartoon(buildTitleCard(properties)), aspect });
  }

  test.each([
    ['one long word', 'W'.repeat(80), '1:1'],
    ['many words', 'WOW '.repeat(20), '16:9'],
    ['40 lines', 'a\n'.repeat(40), '16:9'],
    ['Japanese', 'あ'.repeat(80), '9:16'],
  ])('%s stays inside the stitches', async (_, text, aspect) => {
    const blank = await renderCard({ text: '' }, aspect);
    const { x, y, width, height } = getDifferenceBounds(
      blank,
      await renderCard({ text }, aspect),
    );
    expect(
      Math.min(x, y, blank.width - x - width, blank.height - y - height),
    ).toBeGreaterThan(8);
  });

  test.each(['#2A2440', '#FBEFD9'])(
    'text contrasts with %s felt',
    async bgColor => {
      const frame = await renderCard({ text: 'HHH', bgColor });
      const greens = Array.from(
        { length: 100 },
        (_, index) => getPixel(frame, 46 + index, 54)[1],
      );
      expect(Math.max(...greens) - Math.min(...greens)).toBeGreaterThan(150);
    },
  );
});
