import { buildVoiceClip } from '../../test/builders/scenes';
import { trimClip } from './trim-clip';

const clip = buildVoiceClip({ startFrame: 10 });
const trimmedClip = trimClip(clip, { startFrame: 14, endFrame: 30 }, 24);

test('trimming keeps the remaining audio at its scene frames', () => {
  expect(trimmedClip).toMatchObject({
    startFrame: 14,
    trimStartFrames: 4,
    trimEndFrames: 3,
  });
});

test('a clip extends only as far as its recording', () => {
  expect(trimClip(trimmedClip, { startFrame: 0, endFrame: 99 }, 24)).toEqual(
    clip,
  );
});
