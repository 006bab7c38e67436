import type { Translations } from '../../translations';
import type { puppetry as english } from '../en/puppetry';

export const puppetry: Translations<typeof english> = {};
