import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { SurfaceContext } from '../../../components/surface';
import type { DrawingLayer } from '../../../drawing/document/drawing-document';
import { updateLayer } from '../../../drawing/document/layer-edits';
import { createId } from '../../../project/create-id';
import { LAYER_BLENDS } from '../../../project/schema/layer';
import { useDrawContext } from '../draw-context';
import { PercentSlider } from './PercentSlider';

interface LayerAppearanceProps {
  layer: DrawingLayer;
}

/** The opacity and blend mode of the active layer. One drag of the slider is one undo step. */
export function LayerAppearance({
  layer,
}: LayerAppearanceProps): React.JSX.Element {
  const { t } = useTranslation();
  const { applyEdit } = useDrawContext();
  const [mergeId, setMergeId] = useState(createId);
  return (
    <SurfaceContext value="tint">
      <View className="px-2.5">
        <PercentSlider
          label={t('draw.opacity')}
          value={layer.opacity}
          onChange={opacity =>
            applyEdit(drawing => ({
              ...updateLayer(drawing, layer.id, { opacity }),
              mergeId,
            }))
          }
          onCommit={() => setMergeId(createId())}
        />
      </View>
      <View
        role="radiogroup"
        aria-label={t('draw.blendMode')}
        className="flex-row flex-wrap gap-x-1 px-2 pb-1"
      >
        {LAYER_BLENDS.map(blend => (
          <Chip
            key={blend}
            role="radio"
            aria-checked={blend === layer.blend}
            className="grow"
            size="dense"
            label={t(`draw.blend.${blend}`)}
            isSelected={blend === layer.blend}
            onPress={() =>
              blend !== layer.blend &&
              applyEdit(drawing => updateLayer(drawing, layer.id, { blend }))
            }
          />
        ))}
      </View>
    </SurfaceContext>
  );
}
