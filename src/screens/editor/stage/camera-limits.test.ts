import { buildTransform } from '../../../../test/builders/scenes';
import { limitCameraPan } from './camera-limits';

const CAMERA = buildTransform({ x: 3000, y: -900, scale: 2 });

test("the camera stops at a backdrop's top edge and pans freely sideways", () => {
  expect(
    limitCameraPan(CAMERA, { kind: 'backdrop', backdropId: 'meadow' }, '16:9'),
  ).toMatchObject({ x: 3000, y: -270 });
});

test('a plain colour does not limit the camera', () => {
  expect(
    limitCameraPan(CAMERA, { kind: 'color', color: '#FFFFFF' }, '16:9'),
  ).toBe(CAMERA);
});
