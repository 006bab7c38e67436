import { buildBiped, locateRole } from '../../../test/builders/biped';
import {
  buildEmptyFrame,
  buildPerformer,
} from '../../../test/builders/performer';
import { LiveMotion } from './live-motion';

const BONES = buildBiped();

jest.useFakeTimers();

function createMotion(isPreviewMirrored = true, isCharacterMirrored = false) {
  return new LiveMotion({
    bones: BONES,
    isCharacterMirrored,
    isPreviewMirrored,
  });
}

test.each([
  {
    isPreviewMirrored: true,
    isCharacterMirrored: false,
    role: 'rightUpperArm',
  },
  { isPreviewMirrored: true, isCharacterMirrored: true, role: 'leftUpperArm' },
  {
    isPreviewMirrored: false,
    isCharacterMirrored: false,
    role: 'leftUpperArm',
  },
  {
    isPreviewMirrored: false,
    isCharacterMirrored: true,
    role: 'rightUpperArm',
  },
] as const)(
  'raises the arm on the same side as the preview shows: %j',
  ({ isPreviewMirrored, isCharacterMirrored, role }) => {
    const motion = createMotion(isPreviewMirrored, isCharacterMirrored);
    motion.addFrame(buildPerformer({ leftUpperArm: -90 }));
    expect(
      locateRole(BONES, motion.store.getState().pose!, role).direction,
    ).toBeCloseTo(-90);
  },
);

test('publishes only the first and the last frame of a burst', () => {
  const motion = createMotion();
  const timestamps: unknown[] = [];
  motion.store.subscribe(({ landmarkFrame }) =>
    timestamps.push(landmarkFrame?.timestampMs),
  );
  [1, 2, 3, 4].forEach(timestampMs =>
    motion.addFrame({ ...buildPerformer(), timestampMs }),
  );
  jest.advanceTimersByTime(100);
  expect(timestamps).toEqual([1, 4]);
});

test.each([
  [100, 'wholeBody'],
  [400, 'nobody'],
])(
  'after %d ms without a person the framing is %s',
  (timestampMs, expected) => {
    const motion = createMotion();
    motion.addFrame(buildPerformer());
    motion.addFrame(buildEmptyFrame(timestampMs));
    jest.advanceTimersByTime(100);
    expect(motion.store.getState().framing).toBe(expected);
  },
);
