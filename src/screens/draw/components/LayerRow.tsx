import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { ControlText } from '../../../components/text/ControlText';
import { IconButton } from '../../../components/controls/IconButton';
import { Separator } from '../../../components/layout/Separator';
import { Touchable } from '../../../components/controls/Touchable';
import type { DrawingLayer } from '../../../drawing/document/drawing-document';
import {
  activateLayer,
  updateLayer,
} from '../../../drawing/document/layer-edits';
import { useDrawContext, useDrawing } from '../draw-context';
import { renderLayerThumbnail } from '../preview-images';
import { LayerAppearance } from './LayerAppearance';

interface LayerSummaryProps {
  layer: DrawingLayer;
  isActive: boolean;
}

function LayerSummary({
  layer,
  isActive,
}: LayerSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEdit } = useDrawContext();
  const { id, name, visible } = layer;
  // React retains the previous selected value, so selecting the raster would keep its pixels in memory.
  const thumbnailUri = useDrawing(({ rasters }) => {
    const raster = rasters.get(id);
    return raster && renderLayerThumbnail(raster);
  });
  const details = [
    t(`draw.blend.${layer.blend}`),
    t('common.percent', { percent: Math.round(layer.opacity * 100) }),
    ...(visible ? [] : [t('draw.hidden')]),
  ];
  return (
    <>
      <Touchable
        role="radio"
        aria-checked={isActive}
        className="min-h-14 flex-1 flex-row items-center gap-3 pl-2"
        onPress={() => applyEdit(drawing => activateLayer(drawing, id))}
      >
        <View
          className="h-11 w-11 items-center justify-center rounded-thumbnail"
          style={styles.tile}
        >
          {thumbnailUri !== undefined && (
            <Image
              source={{ uri: thumbnailUri }}
              fadeDuration={0}
              style={[styles.thumbnail, !visible && styles.hidden]}
            />
          )}
        </View>
        <View className="flex-1">
          <ControlText variant="label" tone={visible ? 'primary' : 'secondary'}>
            {name}
          </ControlText>
          <ControlText variant="caption">{details.join(' · ')}</ControlText>
        </View>
      </Touchable>
      <IconButton
        icon={visible ? Eye : EyeOff}
        variant="plain"
        tone={visible ? 'primary' : 'secondary'}
        label={t(visible ? 'draw.hideLayer' : 'draw.showLayer', { name })}
        onPress={() =>
          applyEdit(drawing => updateLayer(drawing, id, { visible: !visible }))
        }
      />
    </>
  );
}

// An opacity drag changes the list on every frame, but only one of its layers.
const MemoizedLayerSummary = memo(LayerSummary);

interface LayerRowProps {
  layer: DrawingLayer;
  dragHandle: ReactNode;
}

export function LayerRow({
  layer,
  dragHandle,
}: LayerRowProps): React.JSX.Element {
  const isActive = useDrawing(drawing => drawing.activeLayerId === layer.id);
  return (
    <View
      className={joinClassNames('rounded-card', isActive && 'bg-accent-tint')}
    >
      <View className="flex-row items-center pr-1">
        <MemoizedLayerSummary layer={layer} isActive={isActive} />
        {dragHandle}
      </View>
      {isActive ? <LayerAppearance layer={layer} /> : <Separator />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Darker than the paper, so that white paint shows.
  tile: { backgroundColor: '#EBE4D4' },
  thumbnail: { width: 38, height: 38 },
  hidden: { opacity: 0.35 },
});
