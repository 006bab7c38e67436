import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { Chip } from '../../../components/controls/Chip';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { listCharacters } from '../../../project/node-operations';

interface FollowSectionProps {
  characterId: string | null;
  onChange: (characterId: string | null) => void;
}

export function FollowSection({
  characterId,
  onChange,
}: FollowSectionProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const characters = listCharacters(useEditorState(state => state.scene));
  if (characters.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('bubble.follow')} />
      <View className="flex-row flex-wrap gap-x-2">
        {[{ id: null, name: t('bubble.nobody') }, ...characters].map(
          ({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === characterId}
              onPress={() => onChange(id)}
            />
          ),
        )}
      </View>
    </>
  );
}
