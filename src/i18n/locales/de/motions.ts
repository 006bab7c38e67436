import type { Translations } from '../../translations';
import type { motions as english } from '../en/motions';

export const motions: Translations<typeof english> = {};
