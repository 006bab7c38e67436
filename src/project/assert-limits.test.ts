import {
  buildCharacter,
  buildProject,
  buildScene,
} from '../../test/builders/scenes';
import { assertLimits } from './assert-limits';

describe.each([
  [
    'sceneCount',
    50,
    length => buildProject(...Array.from({ length }, () => buildScene())),
  ],
  [
    'layerCount',
    30,
    length =>
      buildProject(
        buildScene({ nodes: Array.from({ length }, () => buildCharacter([])) }),
      ),
  ],
  [
    'cartoonDuration',
    14400,
    durationFrames => buildProject(buildScene({ durationFrames })),
  ],
])('%s', (limitName, maximum, buildSizedProject) => {
  test('accepts the maximum', () => {
    expect(() => assertLimits(buildSizedProject(maximum))).not.toThrow();
  });

  test('rejects one more', () => {
    expect(() => assertLimits(buildSizedProject(maximum + 1))).toThrow(
      limitName,
    );
  });
});
