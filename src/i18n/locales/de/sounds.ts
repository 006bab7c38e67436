import type { Translations } from '../../translations';
import type { sounds as english } from '../en/sounds';

export const sounds: Translations<typeof english> = {};
