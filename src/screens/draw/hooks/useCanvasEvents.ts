import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../../app/useHaptics';
import { useToast } from '../../../components/toast/useToast';
import type { CanvasDecoration } from '../../../drawing/canvas/content-recorder';
import { readCanvasColor } from '../../../drawing/canvas/read-canvas-color';
import { updateLayer } from '../../../drawing/document/layer-edits';
import type { CanvasEvent } from '../../../drawing/tools/tool';
import type { Point } from '../../../geometry/point';
import { useDrawContext } from '../draw-context';
import { selectColor } from '../tool-settings';
import { useRecentColors } from './useRecentColors';

const PROGRESS_DELAY_MS = 150;

interface CanvasEvents {
  handleEvent: (event: CanvasEvent) => void;
  /** Whether a fill has been running for long enough to show progress. */
  isFillSlow: boolean;
}

export function useCanvasEvents(decoration: CanvasDecoration): CanvasEvents {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();
  const { drawingEditor, toolStore, applyEdit, applyEvent } = useDrawContext();
  const [, recordColor] = useRecentColors();
  const [isFillSlow, setIsFillSlow] = useState(false);

  async function applyFill(event: CanvasEvent): Promise<void> {
    const timer = setTimeout(() => setIsFillSlow(true), PROGRESS_DELAY_MS);
    await applyEvent(event);
    clearTimeout(timer);
    setIsFillSlow(false);
  }

  /** Selects `shownColor` at once and corrects it afterwards, because reduced layers are read from disk. */
  async function pickColor(shownColor: string, pixel: Point): Promise<void> {
    toolStore.setState(settings => selectColor(settings, shownColor));
    const color = await readCanvasColor(
      drawingEditor.getDrawing(),
      decoration,
      pixel,
      drawingEditor.rasterStore,
    );
    if (toolStore.getState().color === shownColor) {
      toolStore.setState({ color });
    }
  }

  function handleEvent(event: CanvasEvent): void {
    const settings = toolStore.getState();
    switch (event.type) {
      case 'pickColor':
        triggerHaptic('selection');
        pickColor(event.color, event.pixel).catch(() =>
          showToast({ message: t('draw.editFailed'), kind: 'error' }),
        );
        break;
      case 'hiddenLayer':
        showToast({
          message: t('draw.layerIsHidden'),
          action: {
            label: t('draw.show'),
            onPress: () =>
              applyEdit(drawing =>
                updateLayer(drawing, drawing.activeLayerId, { visible: true }),
              ),
          },
        });
        break;
      case 'fill':
        recordColor(event.options.color);
        applyFill(event);
        break;
      default:
        if (event.type === 'stroke' && settings.toolName !== 'eraser') {
          recordColor(settings.color);
        }
        applyEvent(event);
    }
  }

  return { handleEvent, isFillSlow };
}
