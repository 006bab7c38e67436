import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditor } from '../../app/useEditor';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/status/EmptyState';
import { useDrawingEditor } from '../../components/ink-pad/useDrawingEditor';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/status/Spinner';
import {
  createCharacterTarget,
  createSceneTarget,
  type TargetOptions,
} from '../../drawing/document/drawing-target';
import { listCharacters } from '../../project/node-operations';
import type { ScreenProps } from '../../types/routes';
import { DrawProvider } from './components/DrawProvider';
import { DrawWorkspace } from './components/DrawWorkspace';
import { getDefaultName } from './default-names';

export function DrawScreen({
  navigation,
  route: { params },
}: ScreenProps<'Draw'>): React.JSX.Element {
  const { t } = useTranslation();
  const editor = useEditor();
  const [target] = useState(() => {
    const { scene, project } = editor.store.getState();
    const options: TargetOptions = {
      scene,
      aspect: project.aspect,
      newCharacterName: getDefaultName(t, 'character', listCharacters(scene)),
      getLayerName: layers => getDefaultName(t, 'layer', layers),
    };
    return params.kind === 'character'
      ? createCharacterTarget(options, params.characterId)
      : createSceneTarget(options, params.layerId);
  });
  const { drawingEditor, loadStatus, retryLoad } = useDrawingEditor(
    () => target.initialDrawing,
  );
  const status =
    target.initialDrawing.maxLayerCount === 0 ? 'sceneFull' : loadStatus;

  if (status === 'ready') {
    return (
      <DrawProvider target={target} drawingEditor={drawingEditor}>
        <DrawWorkspace />
      </DrawProvider>
    );
  }
  return (
    <Screen
      header={
        <NavigationBar
          title={t('draw.title')}
          titleAlignment="leading"
          onBack={navigation.goBack}
        />
      }
    >
      {status === 'loading' && (
        <View className="flex-1 items-center justify-center">
          <Spinner size="large" />
        </View>
      )}
      {status === 'failed' && (
        <EmptyState
          mood="concerned"
          title={t('draw.loadFailed')}
          message={t('draw.loadFailedDetail')}
        >
          <Button label={t('common.retry')} onPress={retryLoad} />
        </EmptyState>
      )}
      {status === 'sceneFull' && (
        <EmptyState
          mood="concerned"
          title={t('draw.sceneFull')}
          message={t('draw.layerLimit')}
        >
          <Button
            label={t('draw.backToScene')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
