import presets from '../../assets/motions';
import type { Motion } from '../animation/motions/motion';
import type { GaitMotions } from '../animation/puppetry/gait';
import { getById } from '../project/list-operations';
import type { LocalizedText } from './artwork-types';

export interface MotionPreset extends Motion {
  id: string;
  title: LocalizedText;
  /** The instant and the mouth that the preset's tile shows. */
  thumbnail: { seconds: number; isMouthOpen: boolean };
}

/** In display order. */
export const MOTION_PRESETS: readonly MotionPreset[] = presets;

export function getMotionPreset(id: string): MotionPreset {
  return getById(MOTION_PRESETS, id);
}

export const GAIT_MOTIONS: GaitMotions = {
  walk: getMotionPreset('walk'),
  run: getMotionPreset('run'),
};
