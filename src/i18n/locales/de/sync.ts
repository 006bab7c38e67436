import type { Translations } from '../../translations';
import type { sync as english } from '../en/sync';

export const sync: Translations<typeof english> = {
  'sync.account.guest': 'Gast',
  'sync.account.expired': 'Abgemeldet',
  'sync.account.online': 'Online',
  'sync.account.offline': 'Offline',
  'sync.now': 'Sync starten',
  'sync.status.synced': 'Alles aktuell',
  'sync.status.syncedAt': 'Zuletzt: {{date}}',
  'sync.status.syncing': 'Sync läuft …',
  'sync.status.offline': 'Du bist offline',
  'sync.status.failed': 'Sync-Fehler',
  'sync.status.pending_one': '{{count}} Änderung wartet',
  'sync.status.pending_other': '{{count}} Änderungen warten',
  'sync.status.nothingPending': 'Keine Änderungen offen',
  'sync.failure.unreachable':
    'Bobbin ist nicht erreichbar. Wir versuchen es weiter.',
  'sync.failure.failed': 'Etwas ist schiefgegangen. Wir versuchen es weiter.',
  'sync.failure.accountFull':
    'Dein Konto ist voll. Neues bleibt auf diesem Gerät, bis du ein Projekt oder einen Film löschst.',
  'sync.failure.manifestQuotaExceeded':
    'Dein Konto hat sein Limit an Projekten und Filmen erreicht. Neues bleibt auf diesem Gerät, bis du einige löschst.',
  'sync.failure.deviceFull':
    'Der Speicher dieses Geräts ist voll. Schaffe etwas Platz.',
  'sync.failure.tooLarge':
    'Eine Datei ist zu groß. Sie bleibt auf diesem Gerät.',
  'sync.failure.damaged':
    'Ein beschädigtes Projekt wird nicht hochgeladen. Bearbeite und dupliziere es, um den Rest zu sichern.',
  'sync.failure.conflict':
    'Ein anderes Gerät hat dasselbe Projekt geändert. Wir behalten beide Fassungen.',
  'sync.badge.label': 'Sync-Status von {{title}}: {{status}}',
  'sync.badge.synced': 'Synchronisiert',
  'sync.badge.syncing': 'Lädt',
  'sync.badge.waiting': 'Wartet',
  'sync.badge.conflict': 'Konflikt',
  'sync.badge.error': 'Erneut',
  'sync.badge.signedOut': 'Pausiert',
  'sync.badge.otherAccount': 'Anderes Konto',
  'sync.details.synced.title': 'Synchronisiert',
  'sync.details.synced.message':
    '„{{title}}“ ist in deinem Konto gespeichert und erscheint auf deinen anderen Geräten.',
  'sync.details.syncing.title': 'Wird synchronisiert',
  'sync.details.syncing.message':
    'Deine letzten Änderungen an „{{title}}“ sind auf dem Weg in dein Konto.',
  'sync.details.waiting.title': 'Warten auf Verbindung',
  'sync.details.waiting.message':
    '„{{title}}“ ist auf diesem Gerät gespeichert und wird synchronisiert, sobald du online bist.',
  'sync.details.conflict.title': 'Auf zwei Geräten geändert',
  'sync.details.conflict.message':
    'Zwei Geräte haben dieses Projekt gleichzeitig geändert, deshalb gibt es diese Fassung als Kopie. Nichts ist verloren. Lösche sie, wenn du sie nicht brauchst.',
  'sync.details.conflict.keep': 'Behalten',
  'sync.details.error.title': 'Nicht synchronisiert',
  'sync.details.error.message': '„{{title}}“ ist auf diesem Gerät gespeichert.',
  'sync.details.signedOut.title': 'Zum Synchronisieren anmelden',
  'sync.details.signedOut.message':
    '„{{title}}“ gehört zu einem Konto, das nicht angemeldet ist. Bis dahin bleiben Änderungen auf diesem Gerät.',
  'sync.details.otherAccount.title': 'Aus einem anderen Konto',
  'sync.details.otherAccount.message':
    '„{{title}}“ gehört zu einem anderen Konto und wird deshalb nicht mit diesem synchronisiert. Bearbeiten kannst du es trotzdem.',
};
