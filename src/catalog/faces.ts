import bakedEyeSets from '../../assets/faces/eyes/index.generated';
import bakedMouthSets from '../../assets/faces/mouths/index.generated';
import { getById } from '../project/list-operations';
import type { MouthShape } from '../project/schema/character';
import type { EyeState, FaceSet } from './artwork-types';

/** In display order. */
export const MOUTH_SETS: readonly FaceSet<MouthShape>[] = bakedMouthSets;
/** In display order. */
export const EYE_SETS: readonly FaceSet<EyeState>[] = bakedEyeSets;

export function getMouthSet(id: string): FaceSet<MouthShape> {
  return getById(MOUTH_SETS, id);
}

export function getEyeSet(id: string): FaceSet<EyeState> {
  return getById(EYE_SETS, id);
}
