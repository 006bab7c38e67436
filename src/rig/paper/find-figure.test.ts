import {
  buildFigureMarkup,
  buildRulingMarkup,
  HAND_SHADOW,
  HARD_SHADOW,
  MARGIN_LINE,
  PAPER,
  renderPhoto,
  SHEET_BESIDE_TABLE,
  SHEET_ON_LIGHT_TABLE,
  SHEET_ON_TABLE,
  SHEET_PAST_BORDER,
  SIGNATURE,
  SOFT_SHADOW,
} from '../../../test/builders/photos';
import { createAlphaMask } from '../mask/mask';
import { ANALYSIS_LONG_SIDE, findFigure } from './find-figure';

const OUTLINE = buildFigureMarkup();
const SILHOUETTE = buildFigureMarkup('fill="#000" stroke-width="10"');

async function renderPixels(...elements: string[]) {
  const { data, info } = await renderPhoto(...elements)
    .resize({ height: ANALYSIS_LONG_SIDE })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    bytes: new Uint8Array(data),
  };
}

async function findFigureIn(elements: string[]) {
  return findFigure(await renderPixels(...elements), async () => {});
}

async function measureIntersectionOverUnion(
  elements: string[],
  expectedMarkup = SILHOUETTE,
) {
  const expectedMask = createAlphaMask(await renderPixels(expectedMarkup), 128);
  const { figure } = (await findFigureIn(elements))!;
  const sums = figure.values.map(
    (value, index) => value + expectedMask.values[index],
  );
  return (
    sums.filter(sum => sum === 2).length / sums.filter(sum => sum > 0).length
  );
}

test.each([
  ['an outline in uneven light', [PAPER, OUTLINE, SOFT_SHADOW]],
  ['an outline under a hard shadow', [PAPER, OUTLINE, HARD_SHADOW]],
  [
    'a faint outline with gaps',
    [
      PAPER,
      buildFigureMarkup(
        'stroke="#C0BCB4" stroke-width="2" stroke-dasharray="200 9"',
      ),
    ],
  ],
  [
    'a coloured shape without an outline',
    [PAPER, buildFigureMarkup('stroke="none" fill="#E8D040"')],
  ],
  ['a sheet on a table', [SHEET_ON_TABLE, OUTLINE]],
  ['a sheet on a light table', [SHEET_ON_LIGHT_TABLE, OUTLINE]],
  ['a sheet beside a table', [SHEET_BESIDE_TABLE, OUTLINE]],
  ['a signed drawing', [PAPER, OUTLINE, SIGNATURE]],
  ['an outline under the shadow of a hand', [PAPER, OUTLINE, HAND_SHADOW]],
  [
    'a head with a wide gap',
    [PAPER, buildFigureMarkup('stroke-dasharray="200 45 9000"')],
  ],
  ['a sheet with a corner out of view', [SHEET_PAST_BORDER, OUTLINE]],
  [
    'pencil on ruled paper',
    [
      PAPER,
      buildRulingMarkup(3),
      MARGIN_LINE,
      buildFigureMarkup('stroke="#999" stroke-width="3"'),
    ],
  ],
  [
    'squared paper',
    [PAPER, buildRulingMarkup(-5), buildRulingMarkup(85), OUTLINE],
  ],
])('finds the figure in a photo of %s', async (_, elements) => {
  expect(await measureIntersectionOverUnion(elements)).toBeGreaterThan(0.94);
});

test('keeps a head that the border crops', async () => {
  const [outline, silhouette] = [OUTLINE, SILHOUETTE].map(
    markup => `<g transform="translate(0 -135)">${markup}</g>`,
  );
  expect(
    await measureIntersectionOverUnion([PAPER, outline], silhouette),
  ).toBeGreaterThan(0.94);
});

test.each([
  ['blank paper in uneven light', [PAPER, SOFT_SHADOW]],
  ['blank ruled paper', [PAPER, buildRulingMarkup(0)]],
])('finds no figure on %s', async (_, elements) => {
  expect(await findFigureIn(elements)).toBeNull();
});
