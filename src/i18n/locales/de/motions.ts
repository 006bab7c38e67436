import type { Translations } from '../../translations';
import type { motions as english } from '../en/motions';

export const motions: Translations<typeof english> = {
  'motions.title': 'Bewegungen',
  'motions.subtitle': 'Änderbare Keys für {{name}}',
  'motions.preview': 'Vorschau',
  'motions.speed': 'Tempo',
  'motions.speed.slow': 'Ruhig',
  'motions.speed.normal': 'Normal',
  'motions.speed.fast': 'Flott',
  'motions.mirror': 'Spiegeln',
  'motions.repeat': 'Wiederholen: {{cycleCount}}×',
  'motions.add': '{{title}} bei {{time}} einfügen',
  'motions.noCharacter.title': 'Füge zuerst eine Figur hinzu',
  'motions.noCharacter.message': 'Dann kann sie winken, gehen und tanzen.',
  'motions.noCharacter.action': 'Puppe auswählen',
  'motions.noBones.title': '{{name}} braucht Knochen',
  'motions.noBones.message':
    'Füge sie unter „Skelett“ hinzu. Das geht auch automatisch.',
  'motions.noRoles.title': 'Wo sind Arme und Beine?',
  'motions.noRoles.message':
    'Lege unter „Skelett“ fest, welches Körperteil jeder Knochen von {{name}} ist.',
  'motions.openRig': 'Skelett öffnen',
};
