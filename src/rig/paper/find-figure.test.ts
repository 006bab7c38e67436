import {
  buildFigureMarkup,
  HARD_SHADOW,
  PAPER,
  renderPhoto,
  SHEET_BESIDE_TABLE,
  SHEET_ON_LIGHT_TABLE,
  SHEET_ON_TABLE,
  SIGNATURE,
  SOFT_SHADOW,
} from '../../../test/builders/photos';
import { createAlphaMask, type Mask } from '../mask/mask';
import { ANALYSIS_LONG_SIDE, findFigure } from './find-figure';

const OUTLINE = buildFigureMarkup();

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

function getIntersectionOverUnion(first: Mask, second: Mask) {
  const sums = first.values.map((value, index) => value + second.values[index]);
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
])('finds the figure in a photo of %s', async (_, elements) => {
  const expectedMask = createAlphaMask(
    await renderPixels(buildFigureMarkup('fill="#000" stroke-width="10"')),
    128,
  );
  const { figure } = findFigure(await renderPixels(...elements))!;
  expect(getIntersectionOverUnion(figure, expectedMask)).toBeGreaterThan(0.94);
});

test('finds no figure on blank paper in uneven light', async () => {
  expect(findFigure(await renderPixels(PAPER, SOFT_SHADOW))).toBeNull();
});
