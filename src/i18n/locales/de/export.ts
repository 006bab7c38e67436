import type { Translations } from '../../translations';
import type { exporting as english } from '../en/export';

export const exporting: Translations<typeof english> = {};
