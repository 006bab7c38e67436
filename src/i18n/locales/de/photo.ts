import type { Translations } from '../../translations';
import type { photo as english } from '../en/photo';

export const photo: Translations<typeof english> = {
  'photo.choose': 'Foto auswählen',
  'photo.chooseAnother': 'Anderes Foto',
  'photo.continue': 'Weiter',
  'photo.error.blank': 'Keine Zeichnung gefunden',
  'photo.error.blank.detail':
    'Das Bild sieht leer aus. Geh näher heran oder zieh blasse Linien mit einem dunkleren Stift nach.',
  'photo.error.storage': 'Speichern fehlgeschlagen',
  'photo.error.storage.detail':
    'Vielleicht ist dein Speicher voll. Gib etwas frei und versuch es noch einmal.',
  'photo.error.tooLarge': 'Das Foto ist zu groß',
  'photo.error.tooLarge.detail':
    'Fotos dürfen höchstens {{megapixels}} Megapixel haben. Schneide es zu oder wähle ein kleineres.',
  'photo.error.unreadable': 'Die Datei lässt sich nicht öffnen',
  'photo.error.unreadable.detail':
    'Sie ist beschädigt oder kein Bild. Wähle ein Foto im Format JPEG, PNG, HEIC oder WebP.',
  'photo.heading': 'Vom Papier zur Puppe',
  'photo.layerName': 'Foto',
  'photo.preview': 'Deine Zeichnung ohne Papier',
  'photo.preview.detail':
    'Gleich kannst du Reste wegradieren und Farbe ergänzen.',
  'photo.processing': 'Wird ausgeschnitten',
  'photo.processing.detail': 'Das dauert ein paar Sekunden.',
  'photo.tip.frame': 'Fotografiere das Blatt formatfüllend',
  'photo.tip.frame.detail': 'Am besten klappt es mit unliniertem Papier.',
  'photo.tip.pose': 'Zeichne Arme und Beine abgespreizt',
  'photo.tip.pose.detail': 'So können sie sich einzeln bewegen.',
  'photo.tip.privacy': 'Dein Foto bleibt auf diesem Gerät',
  'photo.tip.privacy.detail': 'Bobbin behält nur die ausgeschnittene Figur.',
  'photo.title': 'Foto einer Zeichnung',
};
