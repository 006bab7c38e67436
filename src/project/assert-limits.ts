import { getCartoonFrameCount } from './cartoon-duration';
import { listScenes } from './cartoon-operations';
import {
  LimitExceededError,
  type LimitName,
  MAX_CARTOON_SECONDS,
  MAX_LAYER_COUNT,
  MAX_SCENE_COUNT,
} from './limits';
import { countLayers } from './node-operations';
import type { Project } from './schema/project';

function assertMaximum(
  limitName: LimitName,
  value: number,
  maximum: number,
): void {
  if (value > maximum) {
    throw new LimitExceededError(limitName, value, maximum);
  }
}

/** Throws `LimitExceededError` for the first limit that `project` exceeds. */
export function assertLimits(project: Project): void {
  const scenes = listScenes(project);
  assertMaximum('sceneCount', scenes.length, MAX_SCENE_COUNT);
  assertMaximum(
    'layerCount',
    Math.max(...scenes.map(countLayers)),
    MAX_LAYER_COUNT,
  );
  assertMaximum(
    'cartoonDuration',
    getCartoonFrameCount(project) / project.fps,
    MAX_CARTOON_SECONDS,
  );
}
