import bakedTracks from '../../assets/music/index.generated';
import type { SampleRange } from '../audio/audio-signal';
import { getById } from '../project/list-operations';
import type { AssetModule } from '../services/bundled-assets';
import type { LocalizedText } from './artwork-types';

export interface MusicTrack {
  id: string;
  title: LocalizedText;
  mood: LocalizedText;
  /** The colour of the track's tile. It takes dark marks. */
  color: string;
  proOnly: boolean;
  /** An M4A file. */
  asset: AssetModule;
  /** Duration of one pass of the loop. */
  durationMs: number;
  /** The samples of the file that repeat seamlessly, at `MIX_SAMPLE_RATE`. */
  loop: SampleRange;
  /** 24 levels from 0 to 100, of the first two seconds. */
  waveform: number[];
}

/** In display order. */
export const MUSIC_TRACKS: readonly MusicTrack[] = bakedTracks;

export function getMusicTrack(id: string): MusicTrack {
  return getById(MUSIC_TRACKS, id);
}
