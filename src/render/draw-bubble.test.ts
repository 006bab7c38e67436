import { buildBubble } from '../../test/builders/scenes';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { drawBubble } from './draw-bubble';
import { loadFontLibrary } from './font-library';
import { renderPixels } from './surface';

const FRAME = { x: 0, y: 0, width: 600, height: 420 };
let fonts;

beforeAll(async () => {
  fonts = await loadFontLibrary(createFakeServices());
});

async function renderBubble(properties, popProgress = 1) {
  const bubble = buildBubble(properties);
  await fonts.prepareText(bubble.text);
  return renderPixels(FRAME, canvas =>
    drawBubble(
      canvas,
      { bubble, offset: { x: 0, y: 0 }, popProgress },
      { fonts, images: new Map() },
    ),
  );
}

function getPaintedRows(pixels) {
  const [top, bottom] = [
    pixels.findIndex(Boolean),
    pixels.findLastIndex(Boolean),
  ].map(index => Math.floor(index / FRAME.width));
  return { top, bottom, height: bottom - top };
}

test.each([
  ['200 characters', 'Once upon a time ago'.repeat(10)],
  ['one long word', 'W'.repeat(200)],
  ['100 lines', 'a\n'.repeat(100)],
])('text of %s stays inside the bounds', async (_, text) => {
  const { top, bottom } = getPaintedRows(
    await renderBubble({ style: 'text', text }),
  );
  expect(top).toBeGreaterThanOrEqual(100);
  expect(bottom).toBeLessThanOrEqual(300);
});

test.each(['speech', 'thought', 'shout', 'whisper'])(
  'a %s bubble reaches its tail point',
  async style => {
    const { bottom } = getPaintedRows(
      await renderBubble({ style, tailY: 380 }),
    );
    expect(bottom).toBeGreaterThanOrEqual(378);
  },
);

test('a bubble is smaller while it pops in', async () => {
  const { height } = getPaintedRows(await renderBubble({}, 0.1));
  expect(height).toBeLessThan(
    getPaintedRows(await renderBubble({})).height / 2,
  );
});
