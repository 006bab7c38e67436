import bakedProps from '../../assets/props/index.generated';
import { getById } from '../project/list-operations';
import type { Prop } from './artwork-types';

/** In display order. */
export const PROPS: readonly Prop[] = bakedProps;

export function getProp(id: string): Prop {
  return getById(PROPS, id);
}
