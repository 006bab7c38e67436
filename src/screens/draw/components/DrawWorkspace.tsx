import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinClassNames } from '../../../components/class-names';
import { DiscardGuard } from '../../../components/modal/DiscardGuard';
import { Screen } from '../../../components/layout/Screen';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useScreenInsets } from '../../../components/layout/useScreenInsets';
import { useLayout } from '../../../theme/useLayout';
import { useDrawingAutosave } from '../hooks/useDrawingAutosave';
import { CanvasArea } from './CanvasArea';
import { DrawHeader } from './DrawHeader';
import { LayerPanel } from './LayerPanel';
import { ToolPanel } from './ToolPanel';

/** The canvas keeps its position in the tree in every layout, so rotating the device does not remount it. */
export function DrawWorkspace(): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const insets = useScreenInsets();
  const flushChanges = useDrawingAutosave();
  const [isLayerPanelOpen, setIsLayerPanelOpen] = useState(false);
  const closeLayerPanel = (): void => setIsLayerPanelOpen(false);
  useBackHandler(isLayerPanelOpen, closeLayerPanel);

  const header = (
    <DrawHeader
      isLayerPanelOpen={isLayerPanelOpen}
      onToggleLayers={() => setIsLayerPanelOpen(!isLayerPanelOpen)}
      flushChanges={flushChanges}
    />
  );
  return (
    <Screen
      variant="editor"
      hasBottomInset={false}
      header={!isLandscape && header}
    >
      <View className={joinClassNames('flex-1', isLandscape && 'flex-row')}>
        <View
          className="flex-1 flex-row gap-2 px-2 pb-2"
          style={isLandscape && { paddingBottom: insets.bottom }}
        >
          <CanvasArea hasControls={isTablet || !isLayerPanelOpen} />
          {isTablet && isLayerPanelOpen && (
            <LayerPanel className="w-[360px] rounded-b-sheet" />
          )}
        </View>
        <View
          className={joinClassNames(
            isLandscape && 'w-[360px]',
            !isLandscape && !isTablet && isLayerPanelOpen && 'h-[60%]',
          )}
        >
          {isLandscape && header}
          {isLayerPanelOpen && !isTablet ? (
            <LayerPanel
              className="flex-1"
              onClose={isLandscape ? undefined : closeLayerPanel}
            />
          ) : (
            <ToolPanel />
          )}
        </View>
      </View>
      <DiscardGuard
        hasUnsavedWork
        saveWork={flushChanges}
        title={t('draw.leave.title')}
        message={t('draw.leave.message')}
      />
    </Screen>
  );
}
