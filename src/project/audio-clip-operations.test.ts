import { buildVoiceClip } from '../../test/builders/audio-signals';
import {
  addAudioClip,
  addDialogueLine,
  getMaxClipMs,
} from './audio-clip-operations';
import { listScenes, replaceContent } from './cartoon-operations';
import { createProject } from './create-project';

const project = createProject({
  title: 'Clips',
  aspect: '16:9',
  fps: 24,
  background: { kind: 'color', color: '#FFFFFF' },
});
const [scene] = listScenes(project);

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
  expect(getMaxClipMs(project, scene, 0)).toBe(120_000);
});

test('a clip cannot extend the cartoon past 10 minutes', () => {
  const longScene = { ...scene, durationFrames: 598 * 24 };
  expect(
    getMaxClipMs(replaceContent(project, longScene), longScene, 595 * 24),
  ).toBe(5000);
});
