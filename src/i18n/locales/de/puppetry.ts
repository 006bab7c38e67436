import type { Translations } from '../../translations';
import type { puppetry as english } from '../en/puppetry';

export const puppetry: Translations<typeof english> = {
  'puppetry.subtitle': 'Beginnt bei {{time}}',
  'puppetry.blockName': 'Puppenspiel',
  'puppetry.start': 'Puppenspiel starten',
  'puppetry.stop': 'Puppenspiel beenden',
  'puppetry.undoTake': 'Zurücknehmen',
  'puppetry.voice': 'Auch meine Stimme aufnehmen',
  'puppetry.voiceRefused':
    'Bobbin kann das Mikrofon nicht nutzen. Du kannst trotzdem ohne Stimme spielen.',
  'puppetry.tip.character': 'Zieh eine Figur',
  'puppetry.tip.characterDetail': 'Sie läuft deinem Finger nach',
  'puppetry.tip.hand': 'Zieh eine Hand',
  'puppetry.tip.handDetail': 'Greif einen Ring, um zu winken',
  'puppetry.tip.prop': 'Zieh eine Requisite',
  'puppetry.tip.propDetail': 'Lass sie hüpfen oder fliegen',
  'puppetry.status.idle': 'Starte die Aufnahme und zieh auf der Bühne',
  'puppetry.status.playing': 'Deine Szene läuft',
  'puppetry.status.starting': 'Wird gestartet',
  'puppetry.status.recording': 'Aufnahme',
  'puppetry.status.saving': 'Der Mund wird angepasst',
  'puppetry.outcome.user': 'Eingefügt. Die nächste Aufnahme kommt dazu.',
  'puppetry.outcome.interruption': 'Wir haben deine Aufnahme gespeichert',
  'puppetry.outcome.limit': 'Eingefügt. Länger kann die Aufnahme nicht sein.',
  'puppetry.outcome.silent':
    'Wir haben nichts gehört und nur die Bewegung eingefügt.',
  'puppetry.outcome.empty':
    'Nichts hat sich bewegt. Zieh während der Aufnahme auf der Bühne.',
  'puppetry.empty.message': 'Dann kannst du sie mit dem Finger bewegen.',
};
