import {
  buildProject,
  buildScene,
  buildVoiceClip,
} from '../../test/builders/scenes';
import {
  addAudioClip,
  addDialogueLine,
  getMaxClipMs,
} from './audio-clip-operations';

const scene = buildScene();

test('a clip that fits leaves the scene length unchanged', () => {
  expect(addAudioClip(scene, buildVoiceClip(), 24).durationFrames).toBe(120);
});

test('a clip that runs past the end extends the scene', () => {
  expect(
    addAudioClip(scene, buildVoiceClip({ startFrame: 110 }), 24).durationFrames,
  ).toBe(134);
});

test('a dialogue line leaves a frame for the next line to start on', () => {
  expect(
    addDialogueLine(scene, buildVoiceClip({ startFrame: 110 }), 24)
      .durationFrames,
  ).toBe(135);
});

test('a clip can last 120 s', () => {
  expect(getMaxClipMs(buildProject(scene), scene, 0)).toBe(120_000);
});

test('a clip cannot extend the cartoon past 10 minutes', () => {
  const longScene = { ...scene, durationFrames: 598 * 24 };
  expect(getMaxClipMs(buildProject(longScene), longScene, 595 * 24)).toBe(5000);
});
