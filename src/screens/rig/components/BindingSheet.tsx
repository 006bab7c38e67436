import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { Chip } from '../../../components/controls/Chip';
import { MediaImage } from '../../../components/images/MediaImage';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/modal/Sheet';
import {
  bindLayer,
  createRigidBinding,
  isSameBinding,
  listDrawnLayers,
  listUnboundLayers,
  SKINNED_BINDING,
} from '../../../rig/layer-binding';
import { useRig } from '../rig-context';
import { getBindingLabel } from '../rig-labels';

interface BindingSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Lists the layers, front first. One at a time expands to the bindings that it can have. */
export function BindingSheet({
  isVisible,
  onClose,
}: BindingSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const { character, editCharacter } = useRig();
  const { bones } = character;
  const layers = listDrawnLayers(character).reverse();
  const unboundLayers = listUnboundLayers(character);
  const bindings = [
    SKINNED_BINDING,
    ...bones.map(bone => createRigidBinding(bone.id)),
  ];
  const [expandedLayerId, setExpandedLayerId] = useState(layers[0]?.id);

  return (
    <Sheet
      isVisible={isVisible}
      title={t('rig.layers')}
      subtitle={t('rig.layers.detail')}
      onClose={onClose}
    >
      <Card hasSeparators>
        {layers.map(layer => (
          <View key={layer.id}>
            <Row
              title={layer.name}
              subtitle={getBindingLabel(t, bones, layer)}
              subtitleTone={
                unboundLayers.includes(layer) ? 'warning' : 'secondary'
              }
              leading={
                <MediaImage
                  media={layer.bitmap?.file ?? null}
                  resizeMode="contain"
                  className="h-10 w-10 rounded-thumbnail bg-paper"
                />
              }
              hasChevron={layer.id !== expandedLayerId}
              aria-expanded={layer.id === expandedLayerId}
              onPress={() => setExpandedLayerId(layer.id)}
            />
            {layer.id === expandedLayerId && (
              <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
                {bindings.map(binding => (
                  <Chip
                    key={binding.boneId ?? binding.binding}
                    label={getBindingLabel(t, bones, binding)}
                    isSelected={isSameBinding(layer, binding)}
                    onPress={() =>
                      editCharacter(current =>
                        bindLayer(current, layer.id, binding),
                      )
                    }
                  />
                ))}
              </View>
            )}
          </View>
        ))}
      </Card>
    </Sheet>
  );
}
