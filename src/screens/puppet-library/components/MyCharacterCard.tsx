import { MediaImage } from '../../../components/images/MediaImage';
import { getArtworkBounds } from '../../../project/reusable-characters';
import type { Character } from '../../../project/schema/character';
import { useColors } from '../../../theme/useColors';
import { useCharacterThumbnail } from '../hooks/useCharacterThumbnail';
import { type CardSelectionProps, CharacterCard } from './CharacterCard';

interface MyCharacterCardProps extends CardSelectionProps {
  character: Character;
}

export function MyCharacterCard({
  character,
  ...selectionProps
}: MyCharacterCardProps): React.JSX.Element {
  const { paper } = useColors();
  const thumbnail = useCharacterThumbnail(character);
  return (
    <CharacterCard
      character={character}
      bounds={getArtworkBounds(character)}
      color={paper}
      {...selectionProps}
    >
      <MediaImage media={thumbnail} resizeMode="contain" className="flex-1" />
    </CharacterCard>
  );
}
