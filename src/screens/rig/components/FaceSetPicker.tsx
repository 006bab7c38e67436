import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Brush from 'lucide-react-native/icons/brush';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EYE_SETS, MOUTH_SETS } from '../../../catalog/faces';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { Illustration } from '../../../components/images/Illustration';
import { Tile } from '../../../components/controls/Tile';
import { useLanguage } from '../../../i18n/useLanguage';
import { type FacePart, setFaceSet } from '../../../rig/face-placement';
import { useRig } from '../rig-context';

const FACE_SETS = { mouth: MOUTH_SETS, eyes: EYE_SETS };

interface IconTileProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function IconTile({ icon, ...tileProps }: IconTileProps): React.JSX.Element {
  return (
    <Tile
      {...tileProps}
      className="h-14 w-14 items-center justify-center gap-0.5"
    >
      <Icon icon={icon} size={18} />
      <ControlText variant="tool">{tileProps.label}</ControlText>
    </Tile>
  );
}

interface FaceSetPickerProps {
  part: FacePart;
  onDrawMouths: () => void;
}

export function FaceSetPicker({
  part,
  onDrawMouths,
}: FaceSetPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const { character, contentBounds, editCharacter } = useRig();
  const attachment = character[part];
  const isOwnMouth = part === 'mouth' && Boolean(character.mouth?.drawnShapes);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t(`rig.face.${part}`)}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="gap-1.5 px-3"
    >
      <IconTile
        icon={Ban}
        label={t('rig.face.none')}
        isSelected={attachment === null}
        onPress={() => editCharacter(current => ({ ...current, [part]: null }))}
      />
      {part === 'mouth' && (
        <IconTile
          icon={Brush}
          label={t('rig.face.own')}
          isSelected={isOwnMouth}
          onPress={onDrawMouths}
        />
      )}
      {FACE_SETS[part].map(({ id, title, thumbnail }) => (
        <Tile
          key={id}
          label={title[language]}
          isSelected={!isOwnMouth && attachment?.setId === id}
          className="h-14 w-14 p-1"
          onPress={() =>
            editCharacter(current =>
              setFaceSet(current, part, id, contentBounds),
            )
          }
        >
          <Illustration
            source={thumbnail}
            className="flex-1 rounded-thumbnail bg-paper"
          />
        </Tile>
      ))}
    </ScrollView>
  );
}
