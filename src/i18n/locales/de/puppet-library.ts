import type { Translations } from '../../translations';
import type { puppetLibrary as english } from '../en/puppet-library';

export const puppetLibrary: Translations<typeof english> = {
  'puppetLibrary.title': 'Puppenkiste',
  'puppetLibrary.filter.all': 'Alle',
  'puppetLibrary.filter.free': 'Gratis',
  'puppetLibrary.filter.pro': 'Pro',
  'puppetLibrary.filter.mine': 'Meine Figuren',
  'puppetLibrary.mine.emptyTitle': 'Noch keine Figuren',
  'puppetLibrary.mine.emptyMessage':
    'Zeichne eine und gib ihr Knochen, dann kann sie in all deinen Trickfilmen mitspielen.',
  'puppetLibrary.mine.failedTitle': 'Figuren nicht geladen',
  'puppetLibrary.mine.failed': 'Nicht alle Projekte ließen sich durchsuchen.',
  'puppetLibrary.mine.layerLimit':
    'Zu viele Ebenen: Diese Figur hat {{layerCount}}, in der Szene ist Platz für {{freeLayerCount}}.',
  'puppetLibrary.rigged': 'Mit Skelett',
  'puppetLibrary.lockedPuppet': '{{name}}, nur mit Pro',
  'puppetLibrary.add': '{{name}} hinzufügen',
  'puppetLibrary.unlock': 'Mit Pro freischalten',
};
