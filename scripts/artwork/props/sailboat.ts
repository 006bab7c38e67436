import { drawSailboat } from '../motifs/sea';
import { applyTransform, type PropSource } from '../toolkit';

export default {
  title: { en: 'Sailboat', de: 'Segelboot' },
  draw: () => applyTransform({ scale: 1.4 }, drawSailboat()),
} satisfies PropSource;
