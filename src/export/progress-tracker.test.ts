import { ProgressTracker } from './progress-tracker';

function reportDrawing(tracker, fraction, timeMs) {
  return tracker.summarizeProgress({ stage: 'drawing', fraction }, timeMs);
}

test('the remaining time excludes the delay before the first frame', () => {
  const tracker = new ProgressTracker({ mix: null });
  reportDrawing(tracker, 0, 0);
  reportDrawing(tracker, 0.1, 5000);
  expect(reportDrawing(tracker, 0.4, 8000).remainingMs).toBeCloseTo(6000);
});

test('there is no remaining time at the first frame', () => {
  expect(
    reportDrawing(new ProgressTracker({ mix: null }), 0.1, 5000).remainingMs,
  ).toBeNull();
});

test('the total continues where the previous stage ended', () => {
  const tracker = new ProgressTracker({ mix: { clips: [] } });
  const getTotal = (stage, fraction) =>
    tracker.summarizeProgress({ stage, fraction }, 0).totalFraction;
  expect(getTotal('drawing', 0)).toBeCloseTo(getTotal('mixing', 1));
  expect(getTotal('saving', 0)).toBeCloseTo(getTotal('drawing', 1));
});
