import fc from 'fast-check';
import { getDistance, type Point } from '../../geometry/point';
import {
  createStrokePath,
  extendStrokePath,
  finishStrokePath,
} from './stroke-path';

const SPACING = 4;

function tracePoints(positions: Point[], stabilization = 0) {
  const [start, ...samples] = positions.map((position, index) => ({
    ...position,
    pressure: null,
    timeMs: index * 16,
  }));
  const path = createStrokePath(start, {
    spacing: SPACING,
    stabilization,
    viewScale: 1,
  });
  return [
    ...samples.flatMap(sample => extendStrokePath(path, sample)),
    ...finishStrokePath(path),
  ];
}

const positionsArbitrary = fc.array(
  fc.record({ x: fc.nat(300), y: fc.nat(300) }),
  { minLength: 1, maxLength: 8 },
);

test('leaves no gap wider than the spacing', () => {
  fc.assert(
    fc.property(positionsArbitrary, positions => {
      const points = tracePoints(positions);
      const gaps = points
        .slice(1)
        .map((point, index) => getDistance(points[index], point));
      expect(Math.max(...gaps)).toBeLessThan(SPACING + 1e-6);
    }),
    { seed: 1 },
  );
});

test('ends where the pointer was lifted, despite the stabilizer', () => {
  fc.assert(
    fc.property(positionsArbitrary, positions => {
      expect(
        getDistance(tracePoints(positions, 1).at(-1)!, positions.at(-1)!),
      ).toBeCloseTo(0);
    }),
    { seed: 1 },
  );
});

test('the stabilizer removes most of a tremor', () => {
  const positions = Array.from({ length: 100 }, (_, index) => ({
    x: index * 3,
    y: 4 * Math.sin(index),
  }));
  const getAmplitude = (stabilization: number) =>
    Math.max(
      ...tracePoints(positions, stabilization)
        .filter(({ x }) => x > 60 && x < 240)
        .map(({ y }) => Math.abs(y)),
    );
  expect(getAmplitude(1)).toBeLessThan(getAmplitude(0) / 4);
});
