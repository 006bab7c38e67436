// A felt backdrop repeats as a mirror image. That passes for more landscape at its sides,
// but is upside down above and below it, so the camera stays within its height.
import { clampNumber } from '../../../geometry/scalar';
import { getSceneSize } from '../../../project/scene-size';
import type { Aspect } from '../../../project/schema/project';
import type { Background } from '../../../project/schema/scene';
import type { Transform } from '../../../project/schema/track';

export function getCameraZoomRange({ kind }: Background): {
  min: number;
  max: number;
} {
  return { min: kind === 'color' ? 0.5 : 1, max: 5 };
}

export function limitCameraPan(
  camera: Transform,
  { kind }: Background,
  aspect: Aspect,
): Transform {
  const maxY = Math.max(
    0,
    (getSceneSize(aspect).height / 2) * (1 - 1 / camera.scale),
  );
  return kind === 'color'
    ? camera
    : { ...camera, y: clampNumber(camera.y, -maxY, maxY) };
}
