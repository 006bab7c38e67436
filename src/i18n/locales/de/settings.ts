import type { Translations } from '../../translations';
import type { settings as english } from '../en/settings';

export const settings: Translations<typeof english> = {};
