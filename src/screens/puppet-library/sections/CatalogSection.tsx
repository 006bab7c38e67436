import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Puppet } from '../../../catalog/artwork-types';
import { PUPPETS } from '../../../catalog/puppets';
import { CardList } from '../../../components/layout/CardList';
import { useIsPro } from '../../../components/hooks/useIsPro';
import { usePaywall } from '../../../components/hooks/usePaywall';
import { createPuppetCharacter } from '../../../project/create-node';
import { LibraryLayout } from '../components/LibraryLayout';
import { PuppetCard } from '../components/PuppetCard';
import {
  PuppetFilterBar,
  type PuppetFilterBarProps,
} from '../components/PuppetFilterBar';
import { useAddCharacter } from '../hooks/useAddCharacter';

export function CatalogSection(
  filterProps: PuppetFilterBarProps,
): React.JSX.Element {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const addCharacter = useAddCharacter();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const { filter } = filterProps;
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

  const action = selectedPuppet
    ? {
        label: t('puppetLibrary.add', { name: selectedPuppet.name }),
        onPress: () =>
          addCharacter(groundPoint =>
            createPuppetCharacter(selectedPuppet, groundPoint),
          ),
      }
    : { label: t('puppetLibrary.unlock'), onPress: () => openPaywall() };

  return (
    <LibraryLayout action={action}>
      <PuppetFilterBar {...filterProps} />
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
    </LibraryLayout>
  );
}
