import { useMemo } from 'react';
import type { Puppet } from '../../../catalog/artwork-types';
import { Illustration } from '../../../components/images/Illustration';
import { useLanguage } from '../../../i18n/useLanguage';
import { createPuppetCharacter } from '../../../project/create-node';
import { type CardSelectionProps, CharacterCard } from './CharacterCard';

interface PuppetCardProps extends CardSelectionProps {
  puppet: Puppet;
}

export function PuppetCard({
  puppet,
  ...selectionProps
}: PuppetCardProps): React.JSX.Element {
  const language = useLanguage();
  const character = useMemo(
    () => createPuppetCharacter(puppet, { x: 0, y: 0 }),
    [puppet],
  );
  return (
    <CharacterCard
      character={character}
      bounds={puppet.bounds}
      caption={puppet.species[language]}
      color={puppet.cardColor}
      {...selectionProps}
    >
      <Illustration source={puppet.thumbnail} className="flex-1" />
    </CharacterCard>
  );
}
