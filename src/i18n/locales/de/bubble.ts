import type { Translations } from '../../translations';
import type { bubble as english } from '../en/bubble';

export const bubble: Translations<typeof english> = {
  'bubble.discardMessage': 'Deine Änderungen wurden nicht gespeichert.',
  'bubble.discardTitle': 'Änderungen verwerfen?',
  'bubble.duration': '{{seconds}} s sichtbar',
  'bubble.end': 'Ende',
  'bubble.follow': 'Bewegt sich mit',
  'bubble.handwrite': 'Handschrift',
  'bubble.inkFailed':
    'Deine Handschrift konnte nicht gespeichert werden. Schaffe Platz und versuche es erneut.',
  'bubble.inkPad': 'Schreibfeld',
  'bubble.input': 'Schreibweise',
  'bubble.nobody': 'Niemandem',
  'bubble.placeholder': 'Was soll dort stehen?',
  'bubble.plain.save': 'Text speichern',
  'bubble.plain.subtitle': 'Ziehe den Text an seinen Platz',
  'bubble.plain.title': 'Text',
  'bubble.shaped.save': 'Sprechblase speichern',
  'bubble.shaped.subtitle': 'Richte die Spitze am Punkt aus',
  'bubble.shaped.title': 'Sprechblase',
  'bubble.stage': 'Vorschau',
  'bubble.start': 'Start',
  'bubble.style': 'Stil',
  'bubble.style.shout': 'Rufen',
  'bubble.style.speech': 'Sprechen',
  'bubble.style.text': 'Nur Text',
  'bubble.style.thought': 'Denken',
  'bubble.style.whisper': 'Flüstern',
  'bubble.text': 'Text',
  'bubble.timing': 'Zeitraum',
  'bubble.type': 'Tippen',
};
