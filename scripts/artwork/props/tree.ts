import { drawAppleTree } from '../motifs/plants';
import { applyTransform, type PropSource } from '../toolkit';

export default {
  title: { en: 'Apple tree', de: 'Apfelbaum' },
  draw: () => applyTransform({ scale: 1.7 }, drawAppleTree()),
} satisfies PropSource;
