import { sampleCurve } from './curve';

const CURVE = { times: [1, 2, 3, 4], values: [0, 10, 10, 4] };

test('passes through each value', () => {
  expect(CURVE.times.map(time => sampleCurve(CURVE, time))).toEqual(
    CURVE.values,
  );
});

test('holds its first and last values outside its times', () => {
  expect([sampleCurve(CURVE, 0), sampleCurve(CURVE, 9)]).toEqual([0, 4]);
});

test('does not overshoot between equal values', () => {
  expect(sampleCurve(CURVE, 2.3)).toBe(10);
});

test('keeps a constant speed through collinear values', () => {
  expect(
    sampleCurve({ times: [0, 1, 2, 3], values: [0, 2, 4, 6] }, 1.25),
  ).toBeCloseTo(2.5);
});
