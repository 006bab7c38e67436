import { buildBubble, buildScene } from '../../test/builders/scenes';
import { evaluateBubble, getFullSizeFrame } from './evaluate-bubble';

const SCENE = buildScene({ durationFrames: 120 });
const BUBBLE = buildBubble({ startFrame: 10, endFrame: 50 });

function isFullSize(bubble, frame) {
  return evaluateBubble(bubble, SCENE, frame, 24).popProgress === 1;
}

test('a bubble pops in and out', () => {
  expect([10, 30, 50].map(frame => isFullSize(BUBBLE, frame))).toEqual([
    false,
    true,
    false,
  ]);
});

test("a bubble does not pop at the scene's start or end", () => {
  const bubble = buildBubble({ startFrame: 0, endFrame: 119 });
  expect([0, 119].map(frame => isFullSize(bubble, frame))).toEqual([
    true,
    true,
  ]);
});

test('getFullSizeFrame returns the frame that completes the pop', () => {
  const frame = getFullSizeFrame(BUBBLE, 24);
  expect([isFullSize(BUBBLE, frame - 1), isFullSize(BUBBLE, frame)]).toEqual([
    false,
    true,
  ]);
});
