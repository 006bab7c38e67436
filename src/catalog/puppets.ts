import bakedPuppets from '../../assets/puppets/index.generated';
import { getById } from '../project/list-operations';
import type { Puppet } from './artwork-types';

/** In display order, with the free puppets first. */
export const PUPPETS: readonly Puppet[] = bakedPuppets;

export function getPuppet(id: string): Puppet {
  return getById(PUPPETS, id);
}
