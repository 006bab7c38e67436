import type { Translations } from '../../translations';
import type { music as english } from '../en/music';

export const music: Translations<typeof english> = {
  'music.title': 'Musik',
  'music.subtitle': 'Läuft im ganzen Trickfilm',
  'music.none': 'Keine Musik',
  'music.tracks': 'Filmmusik',
  'music.play': '{{name}} anhören',
  'music.stop': '{{name}} stoppen',
  'music.locked': '{{name}}, nur mit Pro',
  'music.note':
    'Die Musik wiederholt sich, klingt am Ende aus und wird leiser, wenn jemand spricht.',
};
