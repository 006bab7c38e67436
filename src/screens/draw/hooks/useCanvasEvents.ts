import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHaptics } from '../../../app/useHaptics';
import { useToast } from '../../../components/useToast';
import { updateLayer } from '../../../drawing/document/layer-edits';
import type { CanvasEvent } from '../../../drawing/tools/tool';
import { useDrawContext } from '../draw-context';
import { selectColor } from '../tool-settings';
import { useRecentColors } from './useRecentColors';

const PROGRESS_DELAY_MS = 150;

interface CanvasEvents {
  handleEvent: (event: CanvasEvent) => void;
  /** Whether a fill has been running for long enough to show progress. */
  isFillSlow: boolean;
}

export function useCanvasEvents(): CanvasEvents {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();
  const { toolStore, applyEdit, applyEvent } = useDrawContext();
  const [, recordColor] = useRecentColors();
  const [isFillSlow, setIsFillSlow] = useState(false);

  async function applyFill(event: CanvasEvent): Promise<void> {
    const timer = setTimeout(() => setIsFillSlow(true), PROGRESS_DELAY_MS);
    await applyEvent(event);
    clearTimeout(timer);
    setIsFillSlow(false);
  }

  function handleEvent(event: CanvasEvent): void {
    const settings = toolStore.getState();
    switch (event.type) {
      case 'pickColor':
        triggerHaptic('selection');
        toolStore.setState(selectColor(settings, event.color));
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
