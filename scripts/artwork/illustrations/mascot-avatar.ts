import { drawAvatar, ICON_VIEW_BOX } from '../motifs/mascot';
import type { IllustrationSource } from '../toolkit';

export default {
  viewBox: ICON_VIEW_BOX,
  pixelWidth: 256,
  draw: drawAvatar,
} satisfies IllustrationSource;
