import Trash2 from 'lucide-react-native/icons/trash-2';
import { type SkCanvas, Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CanvasSettings } from '../../drawing/canvas/canvas-session';
import type { CanvasDecoration } from '../../drawing/canvas/content-recorder';
import { setActiveRaster } from '../../drawing/document/drawing-document';
import type { BrushName } from '../../drawing/stroke/brushes';
import { useColors } from '../../theme/useColors';
import { Button } from '../controls/Button';
import { joinClassNames } from '../class-names';
import { ColorSwatches, DEFAULT_SWATCHES } from '../color/ColorSwatches';
import { IconButton } from '../controls/IconButton';
import { InlineMessage } from '../status/InlineMessage';
import { Spinner } from '../status/Spinner';
import {
  BRUSH_ICONS,
  BRUSH_NAMES,
  DEFAULT_BRUSH_SIZES,
  DEFAULT_STABILIZATION,
} from './brush-presets';
import { DrawingCanvas } from './DrawingCanvas';
import { HistoryButton } from './HistoryButton';
import { useDrawingActions } from './useDrawingActions';
import type { InkPadController } from './useInkPad';

interface InkPadProps {
  /** From `useInkPad`. To show another pad in the same position, change `key` too. */
  pad: InkPadController;
  /** Names the canvas for screen readers. */
  label: string;
  /** Multiplies every brush size. At 1, ink is 18 canvas pixels wide. */
  brushScale?: number;
  /** Draws on the paper, under the ink, in canvas pixels. It is not saved. Must be memoized. */
  drawUnderlay?: (canvas: SkCanvas) => void;
  /** Called after each stroke, undo and clear. */
  onChange?: () => void;
  /** Must give the pad a height. The controls take 96 of it. */
  className?: string;
}

/** A one-layer drawing pad with the brushes of the Draw screen. */
export function InkPad({
  pad,
  label,
  brushScale = 1,
  drawUnderlay,
  onChange,
  className,
}: InkPadProps): React.JSX.Element {
  const { t } = useTranslation();
  const { paper } = useColors();
  const { drawingEditor, loadStatus } = pad;
  const { applyEdit, applyEvent } = useDrawingActions(drawingEditor);
  const [brushName, setBrushName] = useState<BrushName>('ink');
  const [color, setColor] = useState(DEFAULT_SWATCHES[0]);

  const settings = useMemo<CanvasSettings>(() => {
    const size = DEFAULT_BRUSH_SIZES[brushName] * brushScale;
    const style = {
      brushName,
      color,
      size,
      opacity: 1,
      stabilization: DEFAULT_STABILIZATION / 2,
      isSymmetric: false,
    };
    return { tool: { kind: 'brush', style }, isStylusOnly: false };
  }, [brushName, brushScale, color]);
  const decoration = useMemo<CanvasDecoration>(
    () => ({
      drawBackground: canvas => {
        canvas.drawColor(Skia.Color(paper));
        drawUnderlay?.(canvas);
      },
      blendsWithBackground: false,
    }),
    [paper, drawUnderlay],
  );

  const notifyChange = useEffectEvent(() => onChange?.());
  useEffect(
    () =>
      loadStatus === 'ready'
        ? drawingEditor.store.subscribe(() => notifyChange())
        : undefined,
    [drawingEditor, loadStatus],
  );

  if (loadStatus !== 'ready') {
    return (
      <View
        className={joinClassNames(
          'items-center justify-center gap-3',
          className,
        )}
      >
        {loadStatus === 'loading' ? (
          <Spinner />
        ) : (
          <>
            <InlineMessage message={t('draw.loadFailed')} />
            <Button
              label={t('common.retry')}
              size="compact"
              onPress={pad.retryLoad}
            />
          </>
        )}
      </View>
    );
  }
  return (
    <View className={className}>
      <DrawingCanvas
        drawingEditor={drawingEditor}
        label={label}
        settings={settings}
        decoration={decoration}
        onEvent={applyEvent}
      />
      <View className="mt-2 flex-row items-center">
        {BRUSH_NAMES.map(name => (
          <IconButton
            key={name}
            icon={BRUSH_ICONS[name]}
            label={t(`draw.tool.${name}`)}
            variant={name === brushName ? 'accent' : 'plain'}
            aria-selected={name === brushName}
            onPress={() => setBrushName(name)}
          />
        ))}
        <View className="flex-1" />
        <HistoryButton drawingEditor={drawingEditor} direction="undo" />
        <IconButton
          icon={Trash2}
          variant="plain"
          label={t('draw.clear')}
          isDisabled={pad.isEmpty}
          onPress={() => applyEdit(drawing => setActiveRaster(drawing, null))}
        />
      </View>
      <ColorSwatches
        value={color}
        onChange={swatch => {
          setColor(swatch);
          setBrushName(brushName === 'eraser' ? 'ink' : brushName);
        }}
      />
    </View>
  );
}
