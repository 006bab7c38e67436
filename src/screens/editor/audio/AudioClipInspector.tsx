import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useEditorState, useProjectFormat } from '../../../app/useEditor';
import { planClipMix } from '../../../audio/mix-plan';
import { getSound } from '../../../catalog/sounds';
import { SpeakerPicker } from '../../../components/audio/SpeakerPicker';
import { useAudioPreview } from '../../../components/audio/useAudioPreview';
import { VolumeSlider } from '../../../components/audio/VolumeSlider';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { useEdit } from '../../../components/hooks/useEdit';
import { useLanguage } from '../../../i18n/useLanguage';
import {
  removeAudioClip,
  updateAudioClip,
} from '../../../project/audio-clip-operations';
import { getClipRange } from '../../../project/clip-range';
import { listCharacters } from '../../../project/node-operations';
import {
  type AudioClip,
  VOICE_EFFECTS,
} from '../../../project/schema/audio-clip';
import { InspectorPanel } from '../components/InspectorPanel';
import { formatRange } from '../inspectors/format-range';

interface AudioClipInspectorProps {
  clip: AudioClip;
  onClose: () => void;
}

export function AudioClipInspector({
  clip,
  onClose,
}: AudioClipInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const language = useLanguage();
  const { fps } = useProjectFormat();
  const characters = listCharacters(useEditorState(state => state.scene));
  const { editScene } = useEdit();
  const { playingId, startPreview, stopPreview } = useAudioPreview();
  const isPlaying = playingId !== null;

  function replaceClip(changedClip: AudioClip): void {
    editScene(scene => updateAudioClip(scene, clip.id, () => changedClip));
  }

  function replaceAndPreviewClip(changedClip: AudioClip): void {
    replaceClip(changedClip);
    startPreview(clip.id, planClipMix(changedClip, fps));
  }

  function deleteClip(): void {
    onClose();
    editScene(scene => removeAudioClip(scene, clip.id));
  }

  return (
    <InspectorPanel
      title={
        clip.kind === 'voice'
          ? t('voice.clip')
          : getSound(clip.soundId).title[language]
      }
      subtitle={formatRange(getClipRange(clip, fps), fps)}
      actions={
        <>
          <IconButton
            icon={isPlaying ? Square : Play}
            variant="plain"
            label={t(isPlaying ? 'sounds.stopListening' : 'sounds.listen')}
            isDisabled={clip.volume === 0}
            onPress={() =>
              isPlaying
                ? stopPreview()
                : startPreview(clip.id, planClipMix(clip, fps))
            }
          />
          <IconButton
            icon={Trash2}
            variant="plain"
            tone="danger"
            label={t('sounds.deleteClip')}
            onPress={deleteClip}
          />
        </>
      }
      onClose={onClose}
    >
      <VolumeSlider
        volume={clip.volume}
        onCommit={volume => replaceAndPreviewClip({ ...clip, volume })}
      />
      {clip.kind === 'voice' && (
        <>
          <SegmentedControl
            label={t('voice.effect')}
            options={VOICE_EFFECTS.map(value => ({
              value,
              label: t(`voice.effect.${value}`),
            }))}
            value={clip.voiceEffect}
            className="mb-1"
            onChange={voiceEffect =>
              replaceAndPreviewClip({ ...clip, voiceEffect })
            }
          />
          <SpeakerPicker
            characters={characters}
            speakerId={clip.speakerCharacterId}
            onChange={speakerCharacterId =>
              replaceClip({ ...clip, speakerCharacterId })
            }
          />
        </>
      )}
    </InspectorPanel>
  );
}
