import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Button } from '../../../components/controls/Button';
import { ControlText } from '../../../components/text/ControlText';
import { getActiveLayer } from '../../../drawing/document/drawing-document';
import { addLayer } from '../../../drawing/document/layer-edits';
import { MAX_LAYER_COUNT } from '../../../project/limits';
import { getDefaultName } from '../default-names';
import { useDrawContext, useDrawing } from '../draw-context';
import { DeleteLayerButton } from './DeleteLayerButton';
import { LayerMenu } from './LayerMenu';

const CLOSE_DRAG_DISTANCE = 32;

interface LayerPanelHeaderProps {
  onClose?: () => void;
}

export function LayerPanelHeader({
  onClose,
}: LayerPanelHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { target, applyEdit } = useDrawContext();
  // The limit is the scene's, so its other characters and props count too.
  const usedCount = useDrawing(
    ({ layers, maxLayerCount }) =>
      MAX_LAYER_COUNT - maxLayerCount + layers.length,
  );
  const isFull = usedCount >= MAX_LAYER_COUNT;
  const closeGesture = usePanGesture({
    disableReanimated: true,
    enabled: onClose !== undefined,
    activeOffsetY: CLOSE_DRAG_DISTANCE,
    onActivate: onClose,
  });

  function addBlankLayer(): void {
    applyEdit(drawing =>
      addLayer(
        drawing,
        target.createLayer(
          getDefaultName(t, 'layer', drawing.layers),
          getActiveLayer(drawing),
        ),
      ),
    );
  }

  return (
    <GestureDetector gesture={closeGesture}>
      <View collapsable={false} className="px-4 py-1.5">
        {onClose && (
          <View className="h-[5px] w-9 self-center rounded-full bg-inactive" />
        )}
        <View className="min-h-[52px] flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <ControlText role="heading" variant="title">
              {t('draw.layers')}
            </ControlText>
            <ControlText
              variant="footnote"
              tone={isFull ? 'warning' : 'secondary'}
              isNumeric
            >
              {t('draw.layerCount', { used: usedCount, max: MAX_LAYER_COUNT })}
            </ControlText>
          </View>
          <LayerMenu />
          <DeleteLayerButton />
          <Button
            label={t('draw.add')}
            aria-label={t('draw.addLayer')}
            icon={Plus}
            variant="neutral"
            size="compact"
            isDisabled={isFull}
            onPress={addBlankLayer}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
