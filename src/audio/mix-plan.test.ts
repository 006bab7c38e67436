import { buildVoiceClip } from '../../test/builders/audio-signals';
import {
  createCartoonItem,
  createProject,
  createScene,
} from '../project/create-project';
import { planCartoonMix, planSceneMix } from './mix-plan';

const background = { kind: 'color', color: '#FFFFFF' } as const;
const project = createProject({
  title: 'Mix',
  aspect: '16:9',
  fps: 24,
  background,
});

function buildScene(...audioClips) {
  return { ...createScene(24, background), durationFrames: 72, audioClips };
}

test.each([
  ['no clips', []],
  ['a muted clip', [buildVoiceClip({ volume: 0 })]],
  ['a clip past its end', [buildVoiceClip({ startFrame: 72 })]],
])('a scene with %s has no plan', (_name, clips) => {
  expect(planSceneMix(project, buildScene(...clips))).toBeNull();
});

test('a scene plays over the soundtrack', () => {
  const soundtrack = { musicId: 'music', volume: 1 };
  expect(planSceneMix({ ...project, soundtrack }, buildScene())).toEqual({
    sampleCount: 3 * 44100,
    clips: [],
    soundtrack,
  });
});

test('a clip is cut at the end of its scene', () => {
  expect(
    planSceneMix(project, buildScene(buildVoiceClip({ startFrame: 60 })))
      ?.clips[0].endSample,
  ).toBe(3 * 44100);
});

test('changing the speaker leaves the plan unchanged', () => {
  expect(
    planSceneMix(
      project,
      buildScene(buildVoiceClip({ speakerCharacterId: 'fox' })),
    ),
  ).toEqual(planSceneMix(project, buildScene(buildVoiceClip())));
});

test('a clip of a later scene starts after the title card, scene and transition before it', () => {
  const items = [
    createCartoonItem({
      kind: 'titleCard',
      id: 'title',
      text: '',
      bgColor: '#000000',
      durationSec: 2,
    }),
    {
      content: buildScene(),
      transition: { type: 'fade' as const, durationSec: 1 },
    },
    createCartoonItem(buildScene(buildVoiceClip())),
  ];
  expect(planCartoonMix({ ...project, items })).toMatchObject({
    sampleCount: 9 * 44100,
    clips: [{ startSample: 6 * 44100 }],
  });
});
