import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../app/useEditor';
import type { Puppet } from '../../catalog/artwork-types';
import { PUPPETS } from '../../catalog/puppets';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { NavigationBar } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { useEdit } from '../../components/useEdit';
import { useIsPro } from '../../components/useIsPro';
import { usePaywall } from '../../components/usePaywall';
import {
  createPuppetCharacter,
  findSpawnPoint,
} from '../../project/create-node';
import { addNode } from '../../project/node-operations';
import { useLayout } from '../../theme/useLayout';
import type { ScreenProps } from '../../types/routes';
import { PuppetCard } from './components/PuppetCard';
import {
  type PuppetFilter,
  PuppetFilterBar,
} from './components/PuppetFilterBar';

export function PuppetLibraryScreen({
  navigation,
}: ScreenProps<'PuppetLibrary'>): React.JSX.Element {
  const { t } = useTranslation();
  const { isLandscape } = useLayout();
  const editor = useEditor();
  const { editScene } = useEdit();
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const [filter, setFilter] = useState<PuppetFilter>('all');
  const [chosenId, setChosenId] = useState<string | null>(null);

  const puppets = PUPPETS.filter(
    ({ proOnly }) => filter === 'all' || proOnly === (filter === 'pro'),
  );
  const unlockedPuppets = puppets.filter(({ proOnly }) => isPro || !proOnly);
  const selectedPuppet =
    unlockedPuppets.find(({ id }) => id === chosenId) ?? unlockedPuppets.at(0);

  function choosePuppet(puppet: Puppet): void {
    if (unlockedPuppets.includes(puppet)) {
      setChosenId(puppet.id);
    } else {
      openPaywall(() => setChosenId(puppet.id));
    }
  }

  function addPuppet(puppet: Puppet): void {
    // The button still receives presses while the screen animates out.
    if (navigation.isFocused()) {
      const { project, scene } = editor.store.getState();
      const character = createPuppetCharacter(
        puppet,
        findSpawnPoint(scene, project.aspect),
      );
      if (editScene(activeScene => addNode(activeScene, character))) {
        editor.selectNode(character.id);
        navigation.goBack();
      }
    }
  }

  const buttonProps = {
    size: isLandscape ? 'compact' : 'regular',
    className: isLandscape ? '' : 'w-full max-w-[480px] self-center',
  } as const;
  const button = selectedPuppet ? (
    <Button
      {...buttonProps}
      label={t('puppetLibrary.add', { name: selectedPuppet.name })}

      onPress={() => addPuppet(selectedPuppet)}
    />
  ) : (
    <Button
      {...buttonProps}
      label={t('puppetLibrary.unlock')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Screen
      header={
        <NavigationBar
          title={t('puppetLibrary.title')}
          trailing={isLandscape && button}
          onBack={navigation.goBack}
        />
      }
      footer={!isLandscape && button}
    >
      <PuppetFilterBar value={filter} onChange={setFilter} />
      <CardList
        key={filter}
        items={puppets}
        renderCard={puppet => (
          <PuppetCard
            puppet={puppet}
            isSelected={puppet === selectedPuppet}
            isLocked={!unlockedPuppets.includes(puppet)}
            onPress={() => choosePuppet(puppet)}
          />
        )}
      />
    </Screen>
  );
}
