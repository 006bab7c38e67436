import type { Translations } from '../../translations';
import type { sync as english } from '../en/sync';

export const sync: Translations<typeof english> = {};
