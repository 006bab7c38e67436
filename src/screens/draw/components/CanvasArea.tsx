import PersonStanding from 'lucide-react-native/icons/person-standing';
import SquareCenterlineDashedHorizontal from 'lucide-react-native/icons/square-centerline-dashed-horizontal';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DrawingCanvas } from '../../../components/ink-pad/DrawingCanvas';
import { useDrawContext, useToolSettings } from '../draw-context';
import { useCanvasDecoration } from '../hooks/useCanvasDecoration';
import { useCanvasEvents } from '../hooks/useCanvasEvents';
import { getTool } from '../tool-settings';
import { CanvasHint } from './CanvasHint';
import { CanvasNotice } from './CanvasNotice';
import { GuideSwitch } from './GuideSwitch';

interface CanvasAreaProps {
  hasControls: boolean;
}

export function CanvasArea({
  hasControls,
}: CanvasAreaProps): React.JSX.Element {
  const { t } = useTranslation();
  const { target, drawingEditor, toolStore } = useDrawContext();
  const decoration = useCanvasDecoration();
  const { handleEvent, isFillSlow } = useCanvasEvents(decoration);
  const toolSettings = useToolSettings(state => state);
  const settings = useMemo(
    () => ({
      tool: getTool(toolSettings),
      isStylusOnly: toolSettings.isStylusOnly,
    }),
    [toolSettings],
  );
  const isCharacter = target.characterId !== null;

  return (
    <DrawingCanvas
      drawingEditor={drawingEditor}
      label={t('draw.canvas')}
      settings={settings}
      decoration={decoration}
      isZoomAlwaysShown={hasControls}
      onEvent={handleEvent}
    >
      {isFillSlow && <CanvasNotice message={t('draw.filling')} hasSpinner />}
      {!isFillSlow && hasControls && <CanvasHint />}
      {hasControls && (
        <View className="absolute bottom-0.5 right-1 flex-row">
          {isCharacter && (
            <GuideSwitch
              icon={PersonStanding}
              label={t('draw.bodyOutline')}
              value={toolSettings.hasBodyOutline}
              onChange={hasBodyOutline =>
                toolStore.setState({ hasBodyOutline })
              }
            />
          )}
          <GuideSwitch
            icon={SquareCenterlineDashedHorizontal}
            label={t('draw.symmetry')}
            value={toolSettings.isSymmetric}
            onChange={isSymmetric => toolStore.setState({ isSymmetric })}
          />
        </View>
      )}
    </DrawingCanvas>
  );
}
