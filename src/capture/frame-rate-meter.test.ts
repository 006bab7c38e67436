import { FrameRateMeter } from './frame-rate-meter';

function listRates(intervalsMs: number[]) {
  const meter = new FrameRateMeter();
  let timestampMs = 0;
  return intervalsMs
    .map(intervalMs => meter.measureFrame((timestampMs += intervalMs)))
    .filter(fps => fps !== null);
}

test('reports the rate once per window', () => {
  expect(listRates(Array(45).fill(100))).toEqual([10, 10]);
});

test('does not count a pause of the camera', () => {
  expect(
    listRates([...Array(20).fill(40), 5000, ...Array(50).fill(40)]),
  ).toEqual([25]);
});
