import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditor } from '../../app/useEditor';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/status/EmptyState';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/status/Spinner';
import { useEdit } from '../../components/hooks/useEdit';
import {
  createCharacterLayer,
  createDrawnCharacter,
  findSpawnPoint,
} from '../../project/create-node';
import { addNode, listCharacters } from '../../project/node-operations';
import type { Bitmap } from '../../project/schema/layer';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { CutoutPreview } from './components/CutoutPreview';
import { PhotoTips } from './components/PhotoTips';
import { MAX_PHOTO_MEGAPIXELS } from './load-cutout';
import { usePhotoImport } from './usePhotoImport';

export function PhotoImportScreen({
  navigation,
}: ScreenProps<'PhotoImport'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const editor = useEditor();
  const { editScene } = useEdit();
  const { state, choosePhoto } = usePhotoImport();

  function addCharacter(bitmap: Bitmap): void {
    const { scene, project } = editor.store.getState();
    const name = t('draw.defaultName.character', {
      number: listCharacters(scene).length + 1,
    });
    const character = {
      ...createDrawnCharacter(name, findSpawnPoint(scene, project.aspect)),
      layers: [{ ...createCharacterLayer(t('photo.layerName')), bitmap }],
    };
    // A second tap can arrive while the screen animates out.
    if (
      navigation.isFocused() &&
      editScene(current => addNode(current, character))
    ) {
      editor.selectNode(character.id);
      navigation.replace('Draw', {
        kind: 'character',
        characterId: character.id,
      });
    }
  }

  const footer =
    state.status === 'ready' ? (
      <View className="flex-row gap-3">
        <Button
          variant="neutral"
          label={t('photo.chooseAnother')}
          className="flex-1"
          onPress={choosePhoto}
        />
        <Button
          label={t('photo.continue')}
          className="flex-1"
          onPress={() => addCharacter(state.bitmap)}
        />
      </View>
    ) : (
      <Button
        icon={ImageIcon}
        label={t('photo.choose')}
        isDisabled={state.status === 'processing'}
        onPress={choosePhoto}
      />
    );

  return (
    <Screen
      variant="form"
      isWide={isLandscape}
      header={
        <NavigationBar title={t('photo.title')} onBack={navigation.goBack} />
      }
      footer={footer}
    >
      {state.status === 'idle' && <PhotoTips />}
      {state.status === 'processing' && (
        <EmptyState
          title={t('photo.processing')}
          message={t('photo.processing.detail')}
        >
          <Spinner size="large" />
        </EmptyState>
      )}
      {state.status === 'ready' && <CutoutPreview bitmap={state.bitmap} />}
      {state.status === 'failed' && (
        <EmptyState
          mood="concerned"
          title={t(`photo.error.${state.cause}`)}
          message={t(`photo.error.${state.cause}.detail`, {
            megapixels: MAX_PHOTO_MEGAPIXELS,
          })}
        />
      )}
    </Screen>
  );
}
