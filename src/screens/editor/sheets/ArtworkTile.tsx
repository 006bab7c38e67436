import type { LocalizedText } from '../../../catalog/artwork-types';
import { ControlText } from '../../../components/text/ControlText';
import { Illustration } from '../../../components/images/Illustration';
import { Tile } from '../../../components/controls/Tile';
import { useLanguage } from '../../../i18n/useLanguage';
import type { AssetModule } from '../../../services/bundled-assets';

interface ArtworkTileProps {
  item: { title: LocalizedText; thumbnail: AssetModule };
  /** Sets the picture's proportions and padding. */
  pictureClassName: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function ArtworkTile({
  item,
  pictureClassName,
  isSelected,
  onPress,
}: ArtworkTileProps): React.JSX.Element {
  const title = item.title[useLanguage()];
  return (
    <Tile
      label={title}
      isSelected={isSelected}
      className="grow"
      onPress={onPress}
    >
      <Illustration source={item.thumbnail} className={pictureClassName} />
      <ControlText
        numberOfLines={2}
        variant="caption"
        tone="primary"
        weight="semibold"
        className="px-1 py-1.5 text-center"
      >
        {title}
      </ControlText>
    </Tile>
  );
}
