import { resizeWaveform } from './levels';

test('a shortened waveform keeps its peaks', () => {
  expect(resizeWaveform([0, 90, 0, 0, 0, 40], 2)).toEqual([90, 40]);
});

test('a lengthened waveform repeats its levels', () => {
  expect(resizeWaveform([10, 20], 4)).toEqual([10, 10, 20, 20]);
});
