import { getStageViewport } from './stage-viewport';

const SCENE = { width: 2000, height: 1000 };
const VIEW = { width: 100, height: 100 };

test('fills the view and centres a small focus', () => {
  expect(
    getStageViewport(VIEW, SCENE, { x: 1100, y: 400, width: 200, height: 200 }),
  ).toEqual({ x: -70, y: 0, width: 200, height: 100 });
});

test('does not scroll past the edge of the scene', () => {
  expect(
    getStageViewport(VIEW, SCENE, { x: 1900, y: 400, width: 200, height: 200 })
      .x,
  ).toBe(-100);
});

test('shows the whole scene for a focus that is larger than the scene', () => {
  expect(
    getStageViewport(VIEW, SCENE, { x: 0, y: 0, width: 5000, height: 200 }),
  ).toEqual({ x: 0, y: 25, width: 100, height: 50 });
});
