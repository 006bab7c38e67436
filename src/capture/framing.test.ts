import { buildEmptyFrame, buildPerformer } from '../../test/builders/performer';
import { classifyFraming } from './framing';

test.each([
  ['nobody', buildEmptyFrame()],
  ['tooClose', buildPerformer({ scale: 1.6 })],
  ['tooFar', buildPerformer({ scale: 0.3 })],
  ['wholeBody', buildPerformer()],
])('classifies a frame as %s', (expected, frame) => {
  expect(classifyFraming(frame)).toBe(expected);
});
