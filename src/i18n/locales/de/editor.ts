import type { Translations } from '../../translations';
import type { editor as english } from '../en/editor';

export const editor: Translations<typeof english> = {};
