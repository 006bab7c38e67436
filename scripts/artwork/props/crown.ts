import { drawCrown } from '../motifs/accessories';
import type { PropSource } from '../toolkit';

export default {
  title: { en: 'Crown', de: 'Krone' },
  draw: drawCrown,
} satisfies PropSource;
