import type { Translations } from '../../translations';
import type { voice as english } from '../en/voice';

export const voice: Translations<typeof english> = {};
