import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { type EditorContext, useEditorContext } from '../editor-context';
import { useLiveValue } from '../hooks/useLiveValue';
import { clampFrame } from './timeline-model';

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function stepPlayhead({ editor }: EditorContext, frameOffset: number): void {
  editor.playhead.seekFrame(
    clampFrame(
      editor.store.getState().scene,
      editor.playhead.getFrame() + frameOffset,
    ),
  );
}

interface FrameStepButtonProps {
  frameOffset: -1 | 1;
}

export function FrameStepButton({
  frameOffset,
}: FrameStepButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  return (
    <IconButton
      icon={frameOffset < 0 ? ChevronLeft : ChevronRight}
      variant="plain"
      tone="secondary"
      label={t(
        frameOffset < 0 ? 'timeline.previousFrame' : 'timeline.nextFrame',
      )}
      onPress={() => stepPlayhead(context, frameOffset)}
    />
  );
}

/** Exposes the ruler, which a canvas draws, to screen readers. */
export function PlayheadSlider(): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  const frame = useLiveValue((_, playheadFrame) => playheadFrame);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('timeline.playhead')}
      aria-valuetext={t('timeline.frame', { frame })}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        stepPlayhead(context, nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      className="absolute inset-x-0 top-0 h-11"
    />
  );
}
