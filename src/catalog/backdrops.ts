import bakedBackdrops from '../../assets/backdrops/index.generated';
import { getById } from '../project/list-operations';
import type { Backdrop } from './artwork-types';

/** In display order. */
export const BACKDROPS: readonly Backdrop[] = bakedBackdrops;

export function getBackdrop(id: string): Backdrop {
  return getById(BACKDROPS, id);
}
