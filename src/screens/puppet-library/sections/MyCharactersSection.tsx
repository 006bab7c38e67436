import { StackActions, useNavigation } from '@react-navigation/native';
import Brush from 'lucide-react-native/icons/brush';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { Button } from '../../../components/controls/Button';
import { CardList } from '../../../components/layout/CardList';
import { EmptyState } from '../../../components/status/EmptyState';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { Skeleton } from '../../../components/status/Skeleton';
import { SkeletonGrid } from '../../../components/status/SkeletonGrid';
import { MAX_LAYER_COUNT } from '../../../project/limits';
import { countLayers } from '../../../project/node-operations';
import { instantiateCharacter } from '../../../project/reusable-characters';
import { LibraryLayout } from '../components/LibraryLayout';
import { MyCharacterCard } from '../components/MyCharacterCard';
import {
  PuppetFilterBar,
  type PuppetFilterBarProps,
} from '../components/PuppetFilterBar';
import { useAddCharacter } from '../hooks/useAddCharacter';
import { useMyCharacters } from '../hooks/useMyCharacters';

function NoCharacters(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('puppetLibrary.mine.emptyTitle')}
      message={t('puppetLibrary.mine.emptyMessage')}
    >
      <Button
        icon={Brush}
        label={t('add.character')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('Draw', { kind: 'character' }),
          )
        }
      />
    </EmptyState>
  );
}

export function MyCharactersSection(
  filterProps: PuppetFilterBarProps,
): React.JSX.Element {
  const { t } = useTranslation();
  const addCharacter = useAddCharacter();
  const { characters, isLoading, hasFailed, retryLoading } = useMyCharacters();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const selectedCharacter =
    characters.find(({ id }) => id === chosenId) ?? characters.at(0);
  const layerCount = selectedCharacter?.layers.length ?? 0;
  const freeLayerCount = useEditorState(
    ({ scene }) => MAX_LAYER_COUNT - countLayers(scene),
  );
  const isOverLayerLimit = layerCount > freeLayerCount;

  return (
    <LibraryLayout
      action={
        selectedCharacter && {
          label: t('puppetLibrary.add', { name: selectedCharacter.name }),
          isDisabled: isOverLayerLimit,
          onPress: () =>
            addCharacter(groundPoint =>
              instantiateCharacter(selectedCharacter, groundPoint),
            ),
        }
      }
    >
      <PuppetFilterBar {...filterProps} />
      {hasFailed && !selectedCharacter && (
        <EmptyState
          mood="concerned"
          title={t('puppetLibrary.mine.failedTitle')}
          message={t('puppetLibrary.mine.failed')}
        >
          <Button label={t('common.retry')} onPress={retryLoading} />
        </EmptyState>
      )}
      {hasFailed && selectedCharacter && (
        <View className="flex-row items-center pl-4 pr-1">
          <InlineMessage
            message={t('puppetLibrary.mine.failed')}
            className="flex-1"
          />
          <Button
            variant="link"
            size="small"
            label={t('common.retry')}
            onPress={retryLoading}
          />
        </View>
      )}
      {selectedCharacter && (
        <CardList
          items={characters}
          renderCard={character => (
            <MyCharacterCard
              character={character}
              isSelected={character === selectedCharacter}
              onPress={() => setChosenId(character.id)}
            />
          )}
        />
      )}
      {!selectedCharacter &&
        !hasFailed &&
        (isLoading ? (
          <SkeletonGrid rowCount={2}>
            <Skeleton className="aspect-[173/186] rounded-card" />
          </SkeletonGrid>
        ) : (
          <NoCharacters />
        ))}
      {isOverLayerLimit && (
        <InlineMessage
          tone="warning"
          message={t('puppetLibrary.mine.layerLimit', {
            layerCount,
            freeLayerCount,
          })}
          className="justify-center px-4 pt-2"
        />
      )}
    </LibraryLayout>
  );
}
