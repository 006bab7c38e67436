import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditor, useProjectFormat } from '../../../app/useEditor';
import { planClipMix } from '../../../audio/mix-plan';
import { type Sound, SOUNDS } from '../../../catalog/sounds';
import { useAudioPreview } from '../../../components/audio/useAudioPreview';
import { Button } from '../../../components/controls/Button';
import { ControlText } from '../../../components/text/ControlText';
import { Grid } from '../../../components/layout/Grid';
import { Icon } from '../../../components/images/Icon';
import { Sheet } from '../../../components/modal/Sheet';
import { Tile } from '../../../components/controls/Tile';
import { useEdit } from '../../../components/hooks/useEdit';
import { formatTimecode } from '../../../i18n/format-time';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  addAudioClip,
  createEffectClip,
} from '../../../project/audio-clip-operations';
import { getSoundIcon } from './sound-icons';

interface SoundPickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Previews sound effects and adds one at the playhead. */
export function SoundPickerSheet({
  isVisible,
  onClose,
}: SoundPickerSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const { playhead } = useEditor();
  const { fps } = useProjectFormat();
  const { editScene } = useEdit();
  const { playingId, startPreview, stopPreview } = useAudioPreview();
  const [selectedSound, setSelectedSound] = useState(SOUNDS[0]);

  function selectSound(sound: Sound): void {
    setSelectedSound(sound);
    startPreview(sound.id, planClipMix(createEffectClip(sound, 0), fps));
  }

  function closeSheet(): void {
    stopPreview();
    onClose();
  }

  function addSound(): void {
    editScene(scene =>
      addAudioClip(
        scene,
        createEffectClip(selectedSound, playhead.getFrame()),
        fps,
      ),
    );
    closeSheet();
  }

  const addLabel = t('sounds.add', {
    name: selectedSound.title[language],
    time: formatTimecode(playhead.getFrame() / fps),
  });
  return (
    <Sheet
      isVisible={isVisible}
      title={t('sounds.title')}
      subtitle={t('sounds.subtitle')}
      footer={<Button label={addLabel} onPress={addSound} />}
      onClose={closeSheet}
    >
      <View role="radiogroup" aria-label={t('sounds.title')}>
        <Grid columnCount={4}>
          {SOUNDS.map(sound => (
            <Tile
              key={sound.id}
              label={sound.title[language]}
              isSelected={sound === selectedSound}
              className="items-center gap-1.5 px-1 py-2.5"
              onPress={() => selectSound(sound)}
            >
              <Icon
                icon={sound.id === playingId ? Volume2 : getSoundIcon(sound.id)}
                size={24}
                tone={sound === selectedSound ? 'accent' : 'success'}
              />
              <ControlText variant="caption" weight="semibold" tone="primary">
                {sound.title[language]}
              </ControlText>
            </Tile>
          ))}
        </Grid>
      </View>
    </Sheet>
  );
}
