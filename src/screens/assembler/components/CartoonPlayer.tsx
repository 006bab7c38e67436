import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ControlText } from '../../../components/text/ControlText';
import { CartoonCanvas } from '../../../components/film/CartoonCanvas';
import { FrameBox } from '../../../components/film/FrameBox';
import { IconButton } from '../../../components/controls/IconButton';
import { Slider } from '../../../components/slider/Slider';
import type { Playhead } from '../../../editor/playhead';
import { formatDuration } from '../../../i18n/format-time';
import { getCartoonFrameCount } from '../../../project/cartoon-duration';
import { getSceneSize } from '../../../project/scene-size';
import type { Project } from '../../../project/schema/project';

interface ScrubberProps {
  project: Project;
  playhead: Playhead;
}

/** During playback it renders twice a second instead of at each frame. */
function Scrubber({ project, playhead }: ScrubberProps): React.JSX.Element {
  const { t } = useTranslation();
  const shownFrame = useStore(playhead.store, ({ frame, isPlaying }) =>
    isPlaying ? frame - (frame % (project.fps / 2)) : frame,
  );
  const formatFrame = (frame: number): string =>
    formatDuration(frame / project.fps);
  return (
    <>
      <ControlText variant="footnote" isNumeric>
        {formatFrame(shownFrame)}
      </ControlText>
      <Slider
        label={t('assembler.position')}
        isTextHidden
        min={0}
        max={getCartoonFrameCount(project) - 1}
        value={shownFrame}
        formatValue={formatFrame}
        className="flex-1"
        onChange={frame => playhead.seekFrame(frame)}
      />
    </>
  );
}

interface CartoonPlayerProps extends ScrubberProps {
  maxHeight: number;
  onClose: () => void;
}

export function CartoonPlayer({
  project,
  playhead,
  maxHeight,
  onClose,
}: CartoonPlayerProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="px-2 pt-2">
      <FrameBox
        frameSize={getSceneSize(project.aspect)}
        maxHeight={maxHeight}
        label={t('assembler.preview')}
        renderFrame={size => (
          <CartoonCanvas cartoon={project} size={size} playhead={playhead} />
        )}
      />
      <View className="flex-row items-center gap-2 pl-2">
        <Scrubber project={project} playhead={playhead} />
        <IconButton
          icon={X}
          label={t('assembler.closePreview')}
          variant="plain"
          onPress={onClose}
        />
      </View>
    </View>
  );
}
