import bakedSounds from '../../assets/sounds/index.generated';
import { getById } from '../project/list-operations';
import type { AssetModule } from '../services/bundled-assets';
import type { LocalizedText } from './artwork-types';

export interface Sound {
  id: string;
  title: LocalizedText;
  /** An M4A file. */
  asset: AssetModule;
  durationMs: number;
  /** Levels from 0 to 100, evenly spaced over `durationMs`. */
  waveform: number[];
}

/** In display order. */
export const SOUNDS: readonly Sound[] = bakedSounds;

export function getSound(id: string): Sound {
  return getById(SOUNDS, id);
}
