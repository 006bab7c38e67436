import { drawRocket } from '../motifs/sky';
import { applyTransform, type PropSource } from '../toolkit';

export default {
  title: { en: 'Rocket', de: 'Rakete' },
  draw: () => applyTransform({ scale: 1.7 }, drawRocket()),
} satisfies PropSource;
