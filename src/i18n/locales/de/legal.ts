import type { Translations } from '../../translations';
import type { legal as english } from '../en/legal';

export const legal: Translations<typeof english> = {
  'legal.terms.title': 'Nutzungsbedingungen',
  'legal.terms.summary':
    'Was du erschaffst, gehört dir. Diese Bedingungen gelten für die App, ihre Grafiken und Bobbin Pro.',
  'legal.work.heading': 'Deine Werke',
  'legal.work.body':
    'Du behältst alle Rechte an deinen Zeichnungen, Aufnahmen und Filmen. Wenn du dich anmeldest, dürfen wir sie nur speichern und kopieren, um sie zwischen deinen Geräten abzugleichen. Verwende nur Bilder und Stimmen, die du verwenden darfst.',
  'legal.catalog.heading': 'Puppen, Kulissen und Musik',
  'legal.catalog.body':
    'Du darfst die Puppen, Kulissen, Geräusche und Musik in Filmen verwenden, die du mit Bobbin machst, und diese Filme überall veröffentlichen, auch nach dem Ende eines Abos. Als einzelne Dateien darfst du sie nicht weitergeben.',
  'legal.subscription.heading': 'Bobbin Pro',
  'legal.subscription.body':
    'Pro ist ein Monats- oder Jahresabo, das dein App-Store zum vor dem Kauf genannten Preis abrechnet. Nach einer Gratiswoche verlängert es sich, bis du es spätestens 24 Stunden vor dem nächsten Zeitraum in deinem Store-Konto kündigst. Erstattungen laufen über den Store.',
  'legal.expiry.heading': 'Wenn Pro endet',
  'legal.expiry.body':
    'Deine Projekte und Filme bleiben. Ein Projekt mit Pro-Puppen oder Pro-Musik lässt sich weiter öffnen und bearbeiten, zum Exportieren brauchst du aber wieder Pro.',
  'legal.conduct.heading': 'Faire Nutzung',
  'legal.conduct.body':
    'Nutze dein Konto nicht für rechtswidrige Inhalte und störe den Dienst nicht. Sonst dürfen wir das Konto schließen. Kinder brauchen für ein Konto oder ein Abo die Erlaubnis ihrer Eltern.',
  'legal.availability.heading': 'Verfügbarkeit',
  'legal.availability.body':
    'Die Synchronisierung kann ausfallen und ist keine Datensicherung. Speichere daher die Filme, die dir wichtig sind. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
  'legal.privacy.title': 'Datenschutzerklärung',
  'legal.privacy.summary':
    'Bobbin hat keine Werbung und kein Tracking. Ohne Konto erhalten wir keines deiner Werke.',
  'legal.camera.heading': 'Kamera',
  'legal.camera.body':
    'Die Bewegungsaufnahme erkennt deine Pose auf diesem Gerät. Kamerabilder werden nie gespeichert oder hochgeladen. Nur die Bewegung der Puppe wird Teil deines Projekts.',
  'legal.media.heading': 'Mikrofon und Fotos',
  'legal.media.body':
    'Das Mikrofon ist nur an, während du aufnimmst. Aufnahmen und importierte Bilder werden mit deinem Projekt gespeichert. Bobbin liest nur die Fotos, die du auswählst, und legt einen Film nur auf deinen Wunsch in der Galerie ab.',
  'legal.account.heading': 'Wenn du dich anmeldest',
  'legal.account.body':
    'Wir speichern deine E-Mail-Adresse, um dir Anmeldecodes zu senden, und die Projekte und Filme in deinem Konto samt Zeichnungen und Aufnahmen, um sie abzugleichen. Unser Server sieht deine IP-Adresse und nutzt sie, um Missbrauch zu begrenzen. Wir verkaufen deine Daten nicht.',
  'legal.purchases.heading': 'Käufe',
  'legal.purchases.body':
    'Die Zahlung läuft über deinen App-Store. Bobbin erfährt nur, welches Abo du hast und wann es endet, nie deine Zahlungsdaten.',
  'legal.deletion.heading': 'Daten löschen',
  'legal.deletion.body':
    '„Konto löschen“ in den Einstellungen entfernt deine E-Mail-Adresse und alles in deinem Konto von unserem Server. Die Kopien auf diesem Gerät bleiben, bis du sie oder die App löschst.',
};
