import type { Translations } from '../../translations';
import type { puppetLibrary as english } from '../en/puppet-library';

export const puppetLibrary: Translations<typeof english> = {
  'puppetLibrary.title': 'Puppenkiste',
  'puppetLibrary.filter.all': 'Alle',
  'puppetLibrary.filter.free': 'Gratis',
  'puppetLibrary.filter.pro': 'Pro',
  'puppetLibrary.rigged': 'Mit Skelett',
  'puppetLibrary.lockedPuppet': '{{name}}, nur mit Pro',
  'puppetLibrary.add': '{{name}} hinzufügen',
  'puppetLibrary.unlock': 'Mit Pro freischalten',
};
