import type { Translations } from '../../translations';
import type { newProject as english } from '../en/new-project';

export const newProject: Translations<typeof english> = {
  'newProject.title': 'Neues Projekt',
  'newProject.titleLabel': 'Titel',
  'newProject.untitled': 'Ohne Titel',
  'newProject.aspect': 'Seitenverhältnis',
  'newProject.aspect.wide': 'Breit',
  'newProject.aspect.vertical': 'Hochkant',
  'newProject.aspect.square': 'Quadrat',
  'newProject.aspect.portrait': 'Porträt',
  'newProject.frameRate': 'Bildrate',
  'newProject.frameRate.12': 'Handgemacht, wie Stop-Motion',
  'newProject.frameRate.24': 'Flüssig, wie im Kino',
  'newProject.frameRate.30': 'Am flüssigsten, wie ein Video',
  'newProject.fps': '{{fps}} fps',
  'newProject.startWith': 'Beginnen mit',
  'newProject.draw': 'Zeichnen',
  'newProject.drawDetail': 'Deine eigene Figur',
  'newProject.puppetDetail': 'Sofort animierbar',
  'newProject.saveFailed':
    'Das Projekt konnte nicht gespeichert werden. Versuch es noch einmal.',
  'newProject.storageFull':
    'Nicht genug Speicher. Schaffe etwas Platz und versuch es noch einmal.',
  'newProject.discard.title': 'Dieses Projekt verwerfen?',
  'newProject.discard.message':
    'Wähle „Zeichnen“ oder „Puppenkiste“, um es zu behalten.',
};
