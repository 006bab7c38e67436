import type { Translations } from '../../translations';
import type { sounds as english } from '../en/sounds';

export const sounds: Translations<typeof english> = {
  'sounds.title': 'Geräusche',
  'sounds.subtitle': 'Tippe auf ein Geräusch, um es zu hören',
  'sounds.add': '{{name}} bei {{time}} einfügen',
  'sounds.listen': 'Anhören',
  'sounds.stopListening': 'Anhören beenden',
  'sounds.deleteClip': 'Clip löschen',
  'sounds.volume': 'Lautstärke',
  'sounds.playbackFailed':
    'Der Ton lässt sich nicht abspielen. Versuch es noch einmal.',
  'sounds.storageFull':
    'Nicht genug Speicher für den Ton. Schaffe etwas Platz.',
};
