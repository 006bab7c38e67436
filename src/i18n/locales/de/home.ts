import type { Translations } from '../../translations';
import type { home as english } from '../en/home';

export const home: Translations<typeof english> = {};
