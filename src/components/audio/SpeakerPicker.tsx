import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Character } from '../../project/schema/character';
import { Button } from '../controls/Button';
import { Chip } from '../controls/Chip';
import { Icon } from '../images/Icon';
import { InlineMessage } from '../status/InlineMessage';
import { NodeThumbnail } from '../images/NodeThumbnail';

interface SpeakerPickerProps {
  characters: readonly Character[];
  /** Null for the narrator. */
  speakerId: string | null;
  /** Hides the offer of a mouth, which opens another screen. */
  isRecording?: boolean;
  onChange: (speakerId: string | null) => void;
}

/** Offers a mouth to a chosen speaker who has none. */
export function SpeakerPicker({
  characters,
  speakerId,
  isRecording = false,
  onChange,
}: SpeakerPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const speaker = characters.find(({ id }) => id === speakerId);
  const isMouthMissing =
    speaker?.sourceType === 'drawn' && speaker.mouth === null;
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View
          role="radiogroup"
          aria-label={t('voice.speaker')}
          className="flex-row gap-2"
        >
          {[...characters, null].map(character => {
            const id = character?.id ?? null;
            return (
              <Chip
                key={id ?? 'narrator'}
                role="radio"
                aria-checked={id === speakerId}
                size="avatar"
                label={character?.name ?? t('voice.narrator')}
                isSelected={id === speakerId}
                className="max-w-52"
                leading={
                  <View className="h-9 w-9 items-center justify-center overflow-hidden rounded-full bg-separator">
                    {character ? (
                      <NodeThumbnail node={character} />
                    ) : (
                      <Icon icon={Mic} size={18} />
                    )}
                  </View>
                }
                onPress={() => onChange(id)}
              />
            );
          })}
        </View>
      </ScrollView>
      {isMouthMissing && !isRecording && (
        <View className="flex-row items-center pl-1">
          <InlineMessage
            tone="warning"
            message={t('voice.noMouth')}
            className="flex-1"
          />
          <Button
            variant="link"
            size="small"
            label={t('voice.addMouth')}
            onPress={() =>
              navigation.navigate('Rig', {
                characterId: speaker.id,
                initialMode: 'face',
              })
            }
          />
        </View>
      )}
    </View>
  );
}
