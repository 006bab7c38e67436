import fc from 'fast-check';
import { appendSpan, dilateRegion, subtractSpans, uniteSpans } from './region';

const WIDTH = 24;
const rowArbitrary = fc.array(fc.boolean(), {
  minLength: WIDTH,
  maxLength: WIDTH,
});

function convertToSpans(row: boolean[]) {
  const spans: number[] = [];
  row.forEach((isSet, x) => isSet && appendSpan(spans, x, x + 1));
  return spans;
}

test('uniteSpans keeps the pixels of either row', () => {
  fc.assert(
    fc.property(rowArbitrary, rowArbitrary, (first, second) => {
      const expected = convertToSpans(
        first.map((isSet, x) => isSet || second[x]),
      );
      expect(uniteSpans(convertToSpans(first), convertToSpans(second))).toEqual(
        expected,
      );
    }),
    { seed: 1 },
  );
});

test('subtractSpans keeps the pixels of the first row only', () => {
  fc.assert(
    fc.property(rowArbitrary, rowArbitrary, (first, second) => {
      const expected = convertToSpans(
        first.map((isSet, x) => isSet && !second[x]),
      );
      expect(
        subtractSpans(convertToSpans(first), convertToSpans(second)),
      ).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('dilateRegion grows a pixel into a square inside the canvas', () => {
  const region = dilateRegion(
    { width: 5, height: 5 },
    y => (y === 1 ? [0, 1] : []),
    2,
  );
  expect([-1, 0, 3, 4].map(region)).toEqual([[], [0, 3], [0, 3], []]);
});
