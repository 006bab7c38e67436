import { getFrameSize, RESOLUTIONS } from './resolution';
import { ASPECTS } from './schema/project';

test('E1: all 20 aspect and resolution pairs have even sides', () => {
  const sides = ASPECTS.flatMap(aspect =>
    RESOLUTIONS.flatMap(resolution =>
      Object.values(getFrameSize(aspect, resolution)),
    ),
  );
  expect(sides.filter(side => side % 2 === 0)).toHaveLength(40);
});

test.each([
  ['16:9', 480, 854, 480],
  ['16:9', 720, 1280, 720],
  ['16:9', 2160, 3840, 2160],
  ['9:16', 2160, 2160, 3840],
  ['1:1', 2160, 2160, 2160],
  ['4:5', 2160, 2160, 2700],
])('%s at %i is %ix%i', (aspect, resolution, width, height) => {
  expect(getFrameSize(aspect, resolution)).toEqual({ width, height });
});
