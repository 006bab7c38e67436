import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fitViewport, type Viewport } from '../../drawing/canvas/viewport';
import { useColors } from '../../theme/useColors';
import { Badge } from '../status/Badge';
import { useMeasuredSize } from '../stage/useMeasuredSize';
import { Touchable } from '../controls/Touchable';
import { CanvasSurface, type CanvasSurfaceProps } from './CanvasSurface';

/** A darker shade of the paper, in both themes. */
const PAPER_SURROUND_COLOR = '#F5EFE1';

interface DrawingCanvasProps extends Omit<CanvasSurfaceProps, 'viewport'> {
  /** False shows the zoom only while it is not 100%. */
  isZoomAlwaysShown?: boolean;
  /** Overlays, positioned absolutely. */
  children?: ReactNode;
}

/** Fills its container with a drawing, fitted to it, and a button that resets the zoom. */
export function DrawingCanvas({
  isZoomAlwaysShown = false,
  onEvent,
  children,
  ...surfaceProps
}: DrawingCanvasProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const surroundColor = surfaceProps.decoration.blendsWithBackground
    ? colors.control
    : PAPER_SURROUND_COLOR;
  const [viewSize, handleLayout] = useMeasuredSize();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [zoomPercent, setZoomPercent] = useState(100);

  function resetViewport(): void {
    setViewport(
      viewSize &&
        fitViewport(
          surfaceProps.drawingEditor.getDrawing().canvasSize,
          viewSize,
        ),
    );
  }
  if (viewSize !== null && viewSize !== viewport?.viewSize) {
    resetViewport();
  }

  return (
    <View
      className="flex-1 overflow-hidden rounded-canvas"
      style={{ backgroundColor: surroundColor }}
      onLayout={handleLayout}
    >
      {viewport && (
        <CanvasSurface
          {...surfaceProps}
          viewport={viewport}
          onEvent={event =>
            event.type === 'zoom'
              ? setZoomPercent(Math.round(event.zoom * 100))
              : onEvent(event)
          }
        />
      )}
      {(isZoomAlwaysShown || zoomPercent !== 100) && (
        <Touchable
          aria-label={t('draw.resetZoom', { percent: zoomPercent })}
          className="absolute bottom-0.5 left-0.5 h-11 justify-center px-2"
          onPress={resetViewport}
        >
          <Badge
            size="large"
            label={t('common.percent', { percent: zoomPercent })}
          />
        </Touchable>
      )}
      {children}
    </View>
  );
}
