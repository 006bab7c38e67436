import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { HistoryButton } from '../../../components/ink-pad/HistoryButton';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { getActiveLayer } from '../../../drawing/document/drawing-document';
import { useLayout } from '../../../theme/useLayout';
import type { ScreenProps } from '../../../types/routes';
import { useDrawContext, useDrawing } from '../draw-context';

interface DrawHeaderProps {
  isLayerPanelOpen: boolean;
  onToggleLayers: () => void;
  flushChanges: () => Promise<boolean>;
}

export function DrawHeader({
  isLayerPanelOpen,
  onToggleLayers,
  flushChanges,
}: DrawHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const navigation = useNavigation<ScreenProps<'Draw'>['navigation']>();
  const { target, drawingEditor } = useDrawContext();
  const layerName = useDrawing(drawing => getActiveLayer(drawing).name);
  const hasPixels = useDrawing(drawing => drawing.rasters.size > 0);
  const [isSaving, setIsSaving] = useState(false);

  async function finishDrawing(): Promise<void> {
    setIsSaving(true);
    const isSaved = await flushChanges();
    setIsSaving(false);
    if (!isSaved || !navigation.isFocused()) {
      return;
    }
    // An undo during the save can remove a new character from the scene.
    if (
      target.characterId === null ||
      drawingEditor.getDrawing().rasters.size === 0
    ) {
      navigation.goBack();
    } else {
      // This replaces the screen, unless Rig opened it.
      navigation.popTo('Rig', { characterId: target.characterId });
    }
  }

  return (
    <NavigationBar
      title={t('draw.title')}
      subtitle={isSaving ? t('draw.saving') : layerName}
      titleAlignment="leading"
      onBack={navigation.goBack}
      trailing={
        <>
          <View className="flex-row">
            <HistoryButton drawingEditor={drawingEditor} direction="undo" />
            <HistoryButton drawingEditor={drawingEditor} direction="redo" />
            <IconButton
              icon={Layers}
              label={t('draw.layers')}
              isSelected={isLayerPanelOpen}
              onPress={onToggleLayers}
            />
          </View>
          <Button
            label={t('common.done')}
            size={isCompact ? 'small' : 'compact'}
            isDisabled={!hasPixels}
            onPress={finishDrawing}
          />
        </>
      }
    />
  );
}
