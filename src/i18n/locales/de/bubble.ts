import type { Translations } from '../../translations';
import type { bubble as english } from '../en/bubble';

export const bubble: Translations<typeof english> = {};
