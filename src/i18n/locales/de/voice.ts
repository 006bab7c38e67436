import type { Translations } from '../../translations';
import type { voice as english } from '../en/voice';

export const voice: Translations<typeof english> = {
  'voice.title': 'Stimme aufnehmen',
  'voice.subtitle': 'Der Mund folgt deiner Stimme',
  'voice.narratorSubtitle': 'Den Erzähler hört man nur',
  'voice.clip': 'Stimme',
  'voice.speaker': 'Wer spricht',
  'voice.narrator': 'Erzähler',
  'voice.noMouth': 'Diese Figur hat noch keinen Mund',
  'voice.addMouth': 'Mund hinzufügen',
  'voice.mouth.closed': 'Mund geschlossen',
  'voice.mouth.mid': 'Mund halb offen',
  'voice.mouth.open': 'Mund offen',
  'voice.effect': 'Stimmeffekt',
  'voice.effect.none': 'Normal',
  'voice.effect.high': 'Hoch',
  'voice.effect.deep': 'Tief',
  'voice.effect.robot': 'Roboter',
  'voice.start': 'Aufnahme starten',
  'voice.stop': 'Aufnahme beenden',
  'voice.retake': 'Neu aufnehmen',
  'voice.nextLine': 'Nächster Satz',
  'voice.status.idle': 'Bereit',
  'voice.status.starting': 'Startet',
  'voice.status.recording': 'Aufnahme',
  'voice.status.processing': 'Mund anpassen',
  'voice.status.recorded': 'Deine Aufnahme',
  'voice.status.failed': 'Gestoppt',
  'voice.status.saved': 'Gespeichert',
  'voice.hint.start': 'Tippe zum Aufnehmen. Dein Satz beginnt bei {{time}}',
  'voice.hint.stop': 'Tippe zum Beenden',
  'voice.hint.wait': 'Einen Moment',
  'voice.hint.retry': 'Tippe, um es noch einmal zu versuchen',
  'voice.hint.review': 'Hör es dir an und speichere es dann',
  'voice.hint.next': 'Der nächste Satz beginnt bei {{time}}',
  'voice.interrupted': 'Wir haben deine Aufnahme gespeichert',
  'voice.limitReached': 'Länger kann dieser Satz nicht werden',
  'voice.silent':
    'Wir haben nichts gehört. Geh näher ran und nimm noch einmal auf.',
  'voice.failure.microphone':
    'Das Mikrofon startet nicht. Vielleicht nutzt es eine andere App.',
  'voice.failure.storageFull':
    'Nicht genug Speicher für die Aufnahme. Schaffe etwas Platz.',
  'voice.failure.tooShort':
    'Das war zu kurz. Tippe einmal, sprich und tippe dann wieder.',
  'voice.failure.decoding':
    'Deine Aufnahme ließ sich nicht verarbeiten. Sie ist noch da.',
  'voice.discard.title': 'Aufnahme verwerfen?',
  'voice.discard.message': 'Sie ist noch nicht in deiner Szene gespeichert.',
  'voice.permission.title': 'Bobbin hört dich nicht',
  'voice.permission.denied':
    'Erlaube das Mikrofon, damit deine Puppen mit deiner Stimme sprechen.',
  'voice.permission.blocked':
    'Schalte das Mikrofon für Bobbin in den Einstellungen ein, damit deine Puppen mit deiner Stimme sprechen.',
  'voice.permission.unavailable':
    'Dieses Gerät hat kein Mikrofon, das Bobbin nutzen kann. Geräusche, Musik und Sprechblasen kannst du trotzdem einfügen.',
  'voice.permission.allow': 'Mikrofon erlauben',
};
