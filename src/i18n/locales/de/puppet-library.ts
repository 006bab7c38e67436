import type { Translations } from '../../translations';
import type { puppetLibrary as english } from '../en/puppet-library';

export const puppetLibrary: Translations<typeof english> = {};
