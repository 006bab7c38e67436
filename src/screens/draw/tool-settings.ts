import { DEFAULT_SWATCHES } from '../../components/color/ColorSwatches';
import {
  DEFAULT_BRUSH_SIZES,
  DEFAULT_STABILIZATION,
} from '../../components/ink-pad/brush-presets';
import type { BrushName } from '../../drawing/stroke/brushes';
import type { StrokeStyle } from '../../drawing/stroke/live-stroke';
import type { Tool } from '../../drawing/tools/tool';
import type { Preferences } from '../../storage/preferences';

export type ToolName = BrushName | 'lasso' | 'fill' | 'eyedropper';
type PaintToolName = 'ink' | 'neon' | 'pastel' | 'fill';

export interface ToolSettings {
  toolName: ToolName;
  /** The last tool that used the colour. Choosing a colour returns to it. */
  paintToolName: PaintToolName;
  color: string;
  /** In canvas pixels. */
  sizes: Record<BrushName, number>;
  opacities: Record<BrushName, number>;
  stabilization: number;
  tolerance: number;
  isSymmetric: boolean;
  isStylusOnly: boolean;
  hasBodyOutline: boolean;
}

const DEFAULT_TOOL_SETTINGS: ToolSettings = {
  toolName: 'ink',
  paintToolName: 'ink',
  color: DEFAULT_SWATCHES[0],
  sizes: DEFAULT_BRUSH_SIZES,
  opacities: { ink: 1, neon: 1, pastel: 1, eraser: 1 },
  stabilization: DEFAULT_STABILIZATION,
  tolerance: 20,
  isSymmetric: false,
  isStylusOnly: false,
  hasBodyOutline: false,
};

export function getBrushPreferences({
  sizes,
  opacities,
  stabilization,
  isStylusOnly,
}: ToolSettings): Preferences['brushPreferences'] {
  return { sizes, opacities, stabilization, isStylusOnly };
}

export function restoreToolSettings(
  brushPreferences: Preferences['brushPreferences'],
): ToolSettings {
  return {
    ...DEFAULT_TOOL_SETTINGS,
    ...brushPreferences,
    sizes: { ...DEFAULT_TOOL_SETTINGS.sizes, ...brushPreferences?.sizes },
    opacities: {
      ...DEFAULT_TOOL_SETTINGS.opacities,
      ...brushPreferences?.opacities,
    },
  };
}

export function selectTool(toolName: ToolName): Partial<ToolSettings> {
  return toolName === 'eraser' ||
    toolName === 'lasso' ||
    toolName === 'eyedropper'
    ? { toolName }
    : { toolName, paintToolName: toolName };
}

export function selectColor(
  { paintToolName }: ToolSettings,
  color: string,
): Partial<ToolSettings> {
  return { color, toolName: paintToolName };
}

function getStrokeStyle(
  { color, sizes, opacities, stabilization, isSymmetric }: ToolSettings,
  brushName: BrushName,
): StrokeStyle {
  return {
    brushName,
    color,
    size: sizes[brushName],
    opacity: opacities[brushName],
    stabilization,
    isSymmetric,
  };
}

export function getTool(settings: ToolSettings): Tool {
  const { toolName, color, tolerance } = settings;
  switch (toolName) {
    case 'lasso':
    case 'eyedropper':
      return { kind: toolName };
    case 'fill':
      return { kind: 'fill', style: { color, tolerance } };
    default:
      return { kind: 'brush', style: getStrokeStyle(settings, toolName) };
  }
}
