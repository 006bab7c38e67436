import {
  buildBubble,
  buildCharacter,
  buildScene,
  buildTrack,
  buildTransform,
  buildVoiceClip,
  FORMAT,
} from '../../test/builders/scenes';
import { transformPoint } from '../geometry/matrix';
import { createTrack } from '../project/create-track';
import { evaluateScene } from './evaluate-scene';

const walker = buildCharacter([], {
  transformTrack: buildTrack({
    0: buildTransform(),
    40: buildTransform({ x: 400 }),
  }),
});

test('the camera centres and magnifies the point that it is offset to', () => {
  const scene = buildScene({
    cameraTrack: createTrack(buildTransform({ x: 100, scale: 2 })),
  });
  expect(
    transformPoint(evaluateScene(scene, 0, FORMAT).cameraMatrix, {
      x: 1070,
      y: 540,
    }),
  ).toEqual({ x: 980, y: 540 });
});

test('a bubble is visible from its start frame through its end frame', () => {
  const scene = buildScene({
    bubbles: [buildBubble({ startFrame: 10, endFrame: 40 })],
  });
  expect(
    [9, 10, 40, 41].map(
      frame => evaluateScene(scene, frame, FORMAT).bubbles.length,
    ),
  ).toEqual([0, 1, 1, 0]);
});

test("an attached bubble follows its character's displacement since its start", () => {
  const scene = buildScene({
    nodes: [walker],
    bubbles: [buildBubble({ startFrame: 10, attachedCharacterId: walker.id })],
  });
  expect(evaluateScene(scene, 30, FORMAT).bubbles[0].offset).toEqual({
    x: 200,
    y: 0,
  });
});

describe('mouth shape', () => {
  const mouthKeyframes = [
    { frame: 0, shape: 'mid' },
    { frame: 6, shape: 'open' },
  ];
  const clip = buildVoiceClip({
    startFrame: 20,
    trimStartFrames: 5,
    trimEndFrames: 17,
    mouthKeyframes,
  });

  function getShapes(speakerCharacterId, frames) {
    const scene = buildScene({
      nodes: [walker],
      audioClips: [{ ...clip, speakerCharacterId }],
    });
    return frames.map(
      frame => evaluateScene(scene, frame, FORMAT).nodes[0].state.mouthShape,
    );
  }

  test('moves and trims with its clip', () => {
    expect(getShapes(walker.id, [19, 20, 21, 22])).toEqual([
      'closed',
      'mid',
      'open',
      'closed',
    ]);
  });

  test('ignores the narrator', () => {
    expect(getShapes(null, [21])).toEqual(['closed']);
  });
});
