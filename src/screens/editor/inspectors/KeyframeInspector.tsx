import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import { useTranslation } from 'react-i18next';
import type {
  AnyTrackAccessor,
  TrackValue,
} from '../../../animation/track-edits';
import { useEditorState } from '../../../app/useEditor';
import { deleteRange, shiftRange } from '../../../project/keyframe-edits';
import {
  findNextKeyframe,
  findPreviousKeyframe,
} from '../../../project/keyframe-search';
import { updateTrack } from '../../../project/scene-tracks';
import type { Keyframe } from '../../../project/schema/track';
import {
  getKeyframeRange,
  setRangeEasing,
} from '../../../project/track-operations';
import { InspectorPanel } from '../components/InspectorPanel';
import { useEditorContext } from '../editor-context';
import {
  moveKeyframes,
  selectKeyframes,
} from '../timeline/timeline-edit-tools';
import { DeleteButton } from './DeleteButton';
import { EasingPicker } from './EasingPicker';
import { ToolRow } from './ToolRow';
import { useTrackTools } from './useTrackTools';

interface KeyframeInspectorProps {
  accessor: AnyTrackAccessor;
  /** Consecutive and not empty. */
  keyframes: readonly Keyframe<TrackValue>[];
  onClose: () => void;
}

export function KeyframeInspector({
  accessor,
  keyframes,
  onClose,
}: KeyframeInspectorProps): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  const scene = useEditorState(state => state.scene);
  const { pasteTool, cutTool, listRangeTools } = useTrackTools(accessor);
  const range = getKeyframeRange(keyframes);
  const [{ easing }] = keyframes;
  const trackKeyframes = accessor.getTrack(scene).keyframes;
  const previousFrame =
    findPreviousKeyframe(trackKeyframes, range.startFrame)?.frame ?? -1;
  const nextFrame =
    findNextKeyframe(trackKeyframes, range.endFrame)?.frame ?? Infinity;

  function nudgeKeyframes(frameOffset: number): void {
    if (
      context.editScene(() =>
        moveKeyframes(scene, accessor, range, frameOffset),
      )
    ) {
      selectKeyframes(context, accessor.id, shiftRange(range, frameOffset));
    }
  }

  return (
    <InspectorPanel
      title={t('keys.easing')}
      subtitle={t('keys.selection', { count: keyframes.length, ...range })}
      actions={
        <DeleteButton
          deleteSelection={() =>
            updateTrack(scene, accessor, track => deleteRange(track, range))
          }
        />
      }
      onClose={onClose}
    >
      <EasingPicker
        value={
          keyframes.every(keyframe => keyframe.easing === easing)
            ? easing
            : null
        }
        onChange={value =>
          context.editScene(() =>
            updateTrack(scene, accessor, track =>
              setRangeEasing(track, range, value),
            ),
          )
        }
      />
      <ToolRow
        tools={[
          ...listRangeTools(range),
          pasteTool,
          cutTool,
          {
            label: t('keys.earlier'),
            icon: ArrowLeft,
            isDisabled: range.startFrame - 1 === previousFrame,
            onPress: () => nudgeKeyframes(-1),
          },
          {
            label: t('keys.later'),
            icon: ArrowRight,
            isDisabled: range.endFrame + 1 === nextFrame,
            onPress: () => nudgeKeyframes(1),
          },
          {
            label: t('keys.selectMore'),
            icon: ArrowRightToLine,
            isDisabled: nextFrame >= scene.durationFrames,
            onPress: () =>
              selectKeyframes(context, accessor.id, {
                ...range,
                endFrame: nextFrame,
              }),
          },
        ]}
      />
    </InspectorPanel>
  );
}
