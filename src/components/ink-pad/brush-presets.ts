import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Zap from 'lucide-react-native/icons/zap';
import type { BrushName } from '../../drawing/stroke/brushes';

export const BRUSH_NAMES: readonly BrushName[] = [
  'ink',
  'neon',
  'pastel',
  'eraser',
];
export const BRUSH_ICONS = {
  ink: PenTool,
  neon: Zap,
  pastel: Highlighter,
  eraser: Eraser,
};

/** In canvas pixels. */
export const DEFAULT_BRUSH_SIZES: Record<BrushName, number> = {
  ink: 18,
  neon: 22,
  pastel: 64,
  eraser: 72,
};
export const DEFAULT_STABILIZATION = 0.15;
