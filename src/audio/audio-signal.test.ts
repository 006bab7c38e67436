import { buildSignal } from '../../test/builders/audio-signals';
import { FULL_SCALE, loopSignal } from './audio-signal';

test('a looped signal plays its introduction once and its loop repeatedly', async () => {
  const ramp = await buildSignal(6, seconds => seconds / FULL_SCALE, {
    sampleRate: 1,
  });
  const samples = await loopSignal(ramp, {
    startSample: 2,
    endSample: 5,
  }).readSamples(0, 10);
  expect([...samples]).toEqual([0, 1, 2, 3, 4, 2, 3, 4, 2, 3]);
});
