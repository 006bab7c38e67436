import type { Translations } from '../../translations';
import type { legal as english } from '../en/legal';

export const legal: Translations<typeof english> = {};
