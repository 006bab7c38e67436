import { drawSun } from '../motifs/sky';
import { applyTransform, type PropSource } from '../toolkit';

export default {
  title: { en: 'Sun', de: 'Sonne' },
  draw: () => applyTransform({ scale: 1.5 }, drawSun()),
} satisfies PropSource;
