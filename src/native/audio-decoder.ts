import { decodeAudio } from 'bobbin-media-codec';
import type { AudioDecoder } from '../services/audio-decoder';

export const audioDecoder: AudioDecoder = { decodeAudio };
