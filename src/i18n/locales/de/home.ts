import type { Translations } from '../../translations';
import type { home as english } from '../en/home';

export const home: Translations<typeof english> = {
  'home.wordmark': 'Bobbin',
  'home.settings': 'Einstellungen',
  'home.tabs': 'Mediathek',
  'home.tab.projects': 'Projekte',
  'home.tab.films': 'Filme',
  'home.new': 'Neu',
  'home.newProject': 'Neues Projekt',
  'home.pro.title': 'Bobbin Pro',
  'home.pro.benefits': 'Alle Puppen, 4K-Export',
  'home.pro.trial': '1 Woche gratis testen',
  'home.recent': 'Zuletzt',
  'home.projectCount_one': '{{count}} Projekt',
  'home.projectCount_other': '{{count}} Projekte',
  'home.empty.title': 'Erschaffe deine erste Figur',
  'home.empty.message':
    'Zeichne selbst oder wähle eine Filzpuppe und lass sie laufen und sprechen.',
  'home.empty.signIn': 'Anmelden und synchronisieren',
  'home.project.tooNew': 'Zum Öffnen Bobbin aktualisieren',
  'home.project.damagedTitle': 'Projekt beschädigt',
  'home.project.damaged': 'Dateien nicht lesbar',
  'home.rename.title': 'Projekt umbenennen',
  'home.copySuffix': ' (Kopie)',
  'home.delete.title': '„{{title}}“ löschen?',
  'home.delete.message':
    'Du kannst es 30 Tage lang in den Einstellungen unter „Zuletzt gelöscht“ wiederherstellen. Seine Filme bleiben.',
  'home.openFailed': 'Das Projekt konnte nicht geöffnet werden.',
  'home.changeFailed': 'Die Änderung konnte nicht gespeichert werden.',
  'home.storageFull': 'Nicht genug Speicher. Schaffe zuerst etwas Platz.',
  'home.project.unknownDate': 'Datum unbekannt',
  'home.delete.damagedMessage':
    'Ein beschädigtes Projekt lässt sich nicht wiederherstellen. Seine Filme bleiben.',
  'home.recovery.previousRevision':
    'Der letzte Stand war beschädigt. Wir haben den vorherigen geöffnet.',
  'home.recovery.partial':
    'Teile dieses Projekts sind beschädigt. Wir haben geöffnet, was lesbar war.',
};
