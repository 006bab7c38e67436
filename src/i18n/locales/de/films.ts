import type { Translations } from '../../translations';
import type { films as english } from '../en/films';

export const films: Translations<typeof english> = {
  'films.emptyTitle': 'Hier erscheinen deine Filme',
  'films.emptyMessage':
    'Öffne ein Projekt und exportiere es als deinen ersten Film.',
  'films.earlier': 'Früher',
  'films.count_one': '1 Film',
  'films.count_other': '{{count}} Filme',
  'films.frameCount_one': '1 Bild',
  'films.frameCount_other': '{{count}} Bilder',
  'films.play': '{{title}} abspielen',
  'films.share': '{{title}} teilen',
  'films.menu': 'Mehr zu {{title}}',
  'films.saveToGallery': 'In Galerie speichern',
  'films.savedToGallery': 'In deiner Galerie gespeichert',
  'films.tooManyFrames':
    'In die Galerie passen bis zu {{maxCount}} Bilder. Teile stattdessen die ZIP-Datei.',
  'films.galleryDenied.title': 'Bobbin darf nicht in deiner Galerie speichern',
  'films.galleryDenied.message':
    'Erlaube in den Einstellungen den Zugriff auf Fotos oder teile den Film stattdessen.',
  'films.saving': 'Wird in der Galerie gespeichert …',
  'films.notSynced': 'Nicht synchronisiert',
  'films.downloading': 'Wird geladen',
  'films.downloadFailed': 'Fehlgeschlagen · Erneut laden',
  'films.signInToDownload':
    'Melde dich mit dem Konto dieses Films an, um ihn zu laden.',
  'films.removeDownload': 'Download entfernen',
  'films.removeDownloadDetail':
    'Gibt {{size}} frei. Der Film bleibt in deinem Konto.',
  'films.delete.title': '„{{title}}“ löschen?',
  'films.delete.message':
    'Der Film lässt sich nicht wiederherstellen. Sein Projekt bleibt.',
  'films.delete.syncedMessage':
    'Der Film wird auf all deinen Geräten gelöscht und lässt sich nicht wiederherstellen. Sein Projekt bleibt.',
  'films.playbackFailed': 'Der Film lässt sich nicht abspielen.',
  'films.missing': 'Dieser Film ist nicht mehr da',
};
