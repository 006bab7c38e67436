import {
  buildProject,
  buildScene,
  buildVoiceClip,
} from '../../test/builders/scenes';
import { createCartoonItem } from '../project/create-project';
import { planCartoonMix, planSceneMix } from './mix-plan';

const project = buildProject(buildScene());

function buildAudioScene(...audioClips) {
  return buildScene({ durationFrames: 72, audioClips });
}

test.each([
  ['no clips', []],
  ['a muted clip', [buildVoiceClip({ volume: 0 })]],
  ['a clip past its end', [buildVoiceClip({ startFrame: 72 })]],
])('a scene with %s has no plan', (_name, clips) => {
  expect(planSceneMix(project, buildAudioScene(...clips))).toBeNull();
});

test('a scene plays over the soundtrack', () => {
  const soundtrack = { musicId: 'music', volume: 1 };
  expect(planSceneMix({ ...project, soundtrack }, buildAudioScene())).toEqual({
    sampleCount: 3 * 44100,
    clips: [],
    soundtrack,
  });
});

test('a clip is cut at the end of its scene', () => {
  expect(
    planSceneMix(project, buildAudioScene(buildVoiceClip({ startFrame: 60 })))
      ?.clips[0].endSample,
  ).toBe(3 * 44100);
});

test('changing the speaker leaves the plan unchanged', () => {
  expect(
    planSceneMix(
      project,
      buildAudioScene(buildVoiceClip({ speakerCharacterId: 'fox' })),
    ),
  ).toEqual(planSceneMix(project, buildAudioScene(buildVoiceClip())));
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
      content: buildAudioScene(),
      transition: { type: 'fade' as const, durationSec: 1 },
    },
    createCartoonItem(buildAudioScene(buildVoiceClip())),
  ];
  expect(planCartoonMix({ ...project, items })).toMatchObject({
    sampleCount: 9 * 44100,
    clips: [{ startSample: 6 * 44100 }],
  });
});
