import { buildBiped, locateRole } from '../../test/builders/biped';
import { buildPerformer, buildSequence } from '../../test/builders/performer';
import { type BakeOptions, bakeTake } from './bake-take';
import type { LandmarkFrame } from './landmarks';
import { Retargeter } from './retargeter';

const BONES = buildBiped();
/** The upper arm rises from 90 degrees at 60 degrees per second. */
const ARM_RAISE = buildSequence(3, seconds =>
  buildPerformer({ leftUpperArm: 90 - 60 * seconds }),
);

function bakeDirections(frames: LandmarkFrame[], options: BakeOptions) {
  const retargeter = new Retargeter(BONES);
  const samples = frames.map(frame => retargeter.retargetFrame(frame));
  return bakeTake(BONES, samples, options).map(
    pose => locateRole(BONES, pose, 'leftUpperArm').direction,
  );
}

test.each([12, 24, 30])('has no lag at %d fps', fps => {
  expect(
    bakeDirections(ARM_RAISE, { fps, frameCount: 3 * fps })[1.5 * fps],
  ).toBeCloseTo(0, 0);
});

test('keeps the timing when camera frames are dropped', () => {
  const frames = ARM_RAISE.filter((_, index) => index > 20 || index % 4 === 0);
  expect(bakeDirections(frames, { fps: 24, frameCount: 72 })[36]).toBeCloseTo(
    0,
    0,
  );
});

test("does not depend on the origin of the camera's clock", () => {
  const frames = ARM_RAISE.map(frame => ({
    ...frame,
    timestampMs: frame.timestampMs + 1e9,
  }));
  expect(bakeDirections(frames, { fps: 24, frameCount: 72 })[36]).toBeCloseTo(
    0,
    0,
  );
});

test('holds the last pose after the last sample', () => {
  const directions = bakeDirections(ARM_RAISE, { fps: 24, frameCount: 100 });
  expect(directions[99]).toBe(directions[72]);
});
