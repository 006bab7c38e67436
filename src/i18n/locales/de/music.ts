import type { Translations } from '../../translations';
import type { music as english } from '../en/music';

export const music: Translations<typeof english> = {};
