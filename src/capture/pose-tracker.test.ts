import {
  buildMarkerFrame,
  detectMarkers,
} from '../../test/builders/marker-frames';
import { buildWavingPerformer } from '../../test/builders/performer';
import { transformPoint } from '../geometry/matrix';
import { LIMB_CHANNELS } from './body-pose';
import { type CameraFrame, CROP_SIZE } from './crop-frame';
import { getBodyRegion } from './crop-region';
import {
  HEATMAP_SIZE,
  MODEL_POINT_COUNT,
  VALUES_PER_POINT,
} from './decode-landmarks';
import { createEmptyLandmarks, swapSides } from './landmarks';
import { measureAngles } from './measure-angles';
import { createPoseTracker, prepareInput, readOutputs } from './pose-tracker';

const PERFORMER = buildWavingPerformer(0);
const FRAME = buildMarkerFrame(PERFORMER);

function detectLandmarks(
  frame: CameraFrame,
  editOutputs?: (outputs: Float32Array[]) => void,
  tracker = createPoseTracker(),
) {
  const outputs = detectMarkers(prepareInput(tracker, frame));
  editOutputs?.(outputs);
  return readOutputs(tracker, frame, outputs);
}

test('recovers the limb directions through a rotated region', () => {
  const tracker = {
    ...createPoseTracker(),
    region: getBodyRegion({ x: 240, y: 350 }, { x: 340, y: 150 }),
  };
  const angles = measureAngles(detectLandmarks(FRAME, undefined, tracker));
  for (const role of LIMB_CHANNELS) {
    expect(
      Math.abs(angles[role]! - measureAngles(PERFORMER)[role]!),
    ).toBeLessThan(2);
  }
});

const LAYOUTS = (['rgba', 'bgra'] as const).flatMap(channelOrder =>
  [0, 64].flatMap(rowPadding =>
    [false, true].map(isMirrored => ({ channelOrder, rowPadding, isMirrored })),
  ),
);

test.each(LAYOUTS)('C2: gives equal angles for %j', layout => {
  expect(
    measureAngles(detectLandmarks(buildMarkerFrame(PERFORMER, layout))),
  ).toEqual(measureAngles(detectLandmarks(FRAME)));
});

test('restores sides that the model has exchanged', () => {
  expect(detectLandmarks(buildMarkerFrame(swapSides(PERFORMER)))).toEqual(
    detectLandmarks(FRAME),
  );
});

test('rejects a pixel buffer that is too small for the frame', () => {
  expect(() =>
    detectLandmarks({ ...FRAME, pixels: FRAME.pixels.subarray(1) }),
  ).toThrow(RangeError);
});

test('gives confidence 0 to a visible landmark outside the frame', () => {
  const { landmarks } = detectLandmarks(FRAME, ([values]) =>
    values.set([5, 128, 0, 10]),
  );
  expect(landmarks[0].confidence).toBe(0);
});

test('moves a landmark to a nearby heatmap peak', () => {
  const { landmarks } = detectLandmarks(FRAME, ([values, , , heatmap]) => {
    values.set([122, 70]);
    heatmap[(16 * HEATMAP_SIZE + 32) * MODEL_POINT_COUNT] = 10;
  });
  expect(landmarks[0]).toMatchObject({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.25),
  });
});

test('turns the next region so that a lying body is upright', () => {
  const tracker = createPoseTracker();
  detectLandmarks(
    FRAME,
    ([values]) => values.set([208, 128], 34 * VALUES_PER_POINT),
    tracker,
  );
  expect(transformPoint(tracker.region!, { x: CROP_SIZE / 2, y: 0 })).toEqual({
    x: expect.closeTo(490),
    y: expect.closeTo(320),
  });
});

describe('with a pose score below 0.5', () => {
  const tracker = createPoseTracker();
  detectLandmarks(FRAME, undefined, tracker);
  const { landmarks } = detectLandmarks(
    FRAME,
    ([, score]) => score.fill(0.49),
    tracker,
  );

  test('reports nobody', () => {
    expect(landmarks).toEqual(createEmptyLandmarks());
  });

  test('searches the whole next frame', () => {
    expect(tracker.region).toBeNull();
  });
});
