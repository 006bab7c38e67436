import { ARM_HANDLES, buildArm } from '../../test/builders/skeletons';
import {
  isHandlePinned,
  listPinnedHandles,
  listPoseHandles,
  setHandlePinned,
} from './pose-handles';

const { shoulder, elbow, hand } = ARM_HANDLES;

test('lists one handle where a tip meets a joint', () => {
  expect(listPoseHandles(buildArm())).toEqual([shoulder, elbow, hand]);
});

test('lists one handle for a zero-length bone', () => {
  expect(listPoseHandles(buildArm({ length: 0 }))).toEqual([shoulder, elbow]);
});

test.each(Object.entries(ARM_HANDLES))('pins only the %s', (_, handle) => {
  expect(listPinnedHandles(setHandlePinned(buildArm(), handle, true))).toEqual([
    handle,
  ]);
});

test('unpinning a joint also clears the pin of the tip under it', () => {
  const bones = setHandlePinned(
    buildArm({}, { tipPinned: true }),
    elbow,
    false,
  );
  expect(isHandlePinned(bones, elbow)).toBe(false);
});
