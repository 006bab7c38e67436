import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProjectFormat } from '../../../app/useEditor';
import { hasTransformedLayer } from '../../../drawing/document/layer-placement';
import { useDrawContext, useDrawing } from '../draw-context';
import { CanvasNotice } from './CanvasNotice';

/** Says what to draw on a blank canvas, or, until the first stroke, that the stage differs from the canvas. */
export function CanvasHint(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { aspect } = useProjectFormat();
  const { characterId, initialDrawing } = useDrawContext().target;
  const isBlank = useDrawing(drawing => drawing.rasters.size === 0);
  const hasStroke = useDrawing(drawing => drawing.lastStrokeId > 0);
  const differsFromStage = useMemo(
    () => hasTransformedLayer(initialDrawing, aspect),
    [initialDrawing, aspect],
  );
  if (differsFromStage && !hasStroke) {
    return <CanvasNotice message={t('draw.movedLayersHint')} />;
  }
  if (isBlank) {
    return (
      <CanvasNotice
        message={t(
          characterId === null ? 'draw.sceneHint' : 'draw.characterHint',
        )}
      />
    );
  }
  return null;
}
