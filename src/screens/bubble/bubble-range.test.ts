import {
  buildBubble,
  buildScene,
  buildVoiceClip,
} from '../../../test/builders/scenes';
import { getNewBubbleRange } from './bubble-range';

const LINE_RANGE = { startFrame: 10, endFrame: 33 };
const SCENE = buildScene({
  audioClips: [
    buildVoiceClip({
      startFrame: 10,
      durationMs: 1000,
      speakerCharacterId: 'speaker',
    }),
  ],
});

test.each([10, 33, 34])(
  "a bubble added at frame %i matches the speaker's line",
  frame => {
    expect(getNewBubbleRange(SCENE, frame, 'speaker', 24)).toEqual(LINE_RANGE);
  },
);

test("another character's bubble lasts 2.5 seconds from the playhead", () => {
  expect(getNewBubbleRange(SCENE, 20, 'listener', 24)).toEqual({
    startFrame: 20,
    endFrame: 79,
  });
});

test('a line that has a bubble is not matched again', () => {
  const bubbles = [
    buildBubble({ ...LINE_RANGE, attachedCharacterId: 'speaker' }),
  ];
  expect(
    getNewBubbleRange({ ...SCENE, bubbles }, 34, 'speaker', 24).startFrame,
  ).toBe(34);
});

test('a bubble added at the last frame fills the last second', () => {
  expect(getNewBubbleRange(SCENE, 119, null, 24)).toEqual({
    startFrame: 96,
    endFrame: 119,
  });
});
