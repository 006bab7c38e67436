import type { LucideIcon } from 'lucide-react-native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Move from 'lucide-react-native/icons/move';
import Video from 'lucide-react-native/icons/video';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ControlText } from '../../../components/text/ControlText';
import { Icon } from '../../../components/images/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { findKeyframeIndex } from '../../../project/keyframe-search';
import { getById } from '../../../project/list-operations';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';
import { getRiggedCharacter } from '../active-track';
import { NodeThumbnail } from '../../../components/images/NodeThumbnail';
import { type EditorContext, useEditorContext } from '../editor-context';
import { selectKeyframes } from './timeline-edit-tools';
import { getRowLabel } from './timeline-labels';
import { listDisplayedRows } from './timeline-model';
import {
  ROW_COLOR_NAMES,
  ROW_HEIGHT,
  type RowType,
  type TimelineRow,
} from './timeline-rows';
import { activateRow } from './timeline-touch-handlers';

const ROW_ICONS: Partial<Record<RowType, LucideIcon>> = {
  position: Move,
  audio: Mic,
  bubbles: MessageCircle,
  camera: Video,
};
/** Hexadecimal alpha of 28%. */
const TINT_ALPHA = '47';

/** Selects the span after the selected one, or the row's first. */
function selectNextSpan({ view }: EditorContext, { spans }: TimelineRow): void {
  const { selection } = view.store.getState();
  const index = spans.findIndex(
    span => selection?.kind === 'span' && span.id === selection.spanId,
  );
  if (spans.length > 0) {
    view.store.setState({
      selection: { kind: 'span', spanId: spans[(index + 1) % spans.length].id },
    });
  }
}

/** Selects the keyframe after the playhead, or the row's first. */
function selectNextKeyframe(context: EditorContext, row: TimelineRow): void {
  const { scene } = context.editor.store.getState();
  const keyframes = (row.accessor?.getTrack(scene).keyframes ?? []).filter(
    ({ frame }) => frame < scene.durationFrames,
  );
  if (keyframes.length > 0) {
    const { frame } =
      keyframes[
        (findKeyframeIndex(keyframes, context.editor.playhead.getFrame()) + 1) %
          keyframes.length
      ];
    selectKeyframes(context, row.id, { startFrame: frame, endFrame: frame });
  }
}

function runRowAction(
  context: EditorContext,
  rowId: string,
  actionName: string,
): void {
  const row = getById(listDisplayedRows(context), rowId);
  activateRow(context, row);
  if (actionName === 'nextKeyframe') {
    selectNextKeyframe(context, row);
  } else if (actionName === 'nextSpan' || row.accessor === null) {
    selectNextSpan(context, row);
  } else {
    context.view.store.setState({ selection: { kind: 'node' } });
  }
}

/** Each edit creates new rows, but changes these fields only in the rows of the edited node. */
type TrackHeaderProps = Pick<
  TimelineRow,
  'id' | 'type' | 'node' | 'isActive' | 'height'
>;

export const TrackHeader = memo(function TrackHeaderContent({
  id,
  type,
  node,
  isActive,
  height,
}: TrackHeaderProps): React.JSX.Element {
  const { t } = useTranslation();
  const context = useEditorContext();
  const colors = useColors();
  const { isTablet } = useLayout();
  const label = getRowLabel({ type, node }, t);
  const icon =
    node === null || getRiggedCharacter(node) ? ROW_ICONS[type] : undefined;

  return (
    <Touchable
      aria-label={t('timeline.track', { name: label })}
      aria-selected={isActive}
      accessibilityActions={[
        { name: 'nextKeyframe', label: t('timeline.selectNextKey') },
        { name: 'nextSpan', label: t('timeline.selectNextClip') },
      ]}
      onAccessibilityAction={event =>
        runRowAction(context, id, event.nativeEvent.actionName)
      }
      onPress={() => runRowAction(context, id, 'activate')}
      className={
        isTablet
          ? 'flex-row items-center gap-2 pl-3 pr-1'
          : 'items-center justify-center gap-0.5 px-0.5'
      }
      style={{ height: height }}
    >
      <View
        className="h-[38px] w-[38px] items-center justify-center overflow-hidden rounded-[10px]"
        style={{
          backgroundColor: colors[ROW_COLOR_NAMES[type]] + TINT_ALPHA,
        }}
      >
        {icon ? (
          <Icon icon={icon} size={19} />
        ) : (
          node && <NodeThumbnail node={node} />
        )}
      </View>
      {(isTablet || height > ROW_HEIGHT) && (
        <ControlText
          variant={isTablet ? 'footnote' : 'tool'}
          tone="primary"
          weight="semibold"
          className="shrink"
        >
          {label}
        </ControlText>
      )}
    </Touchable>
  );
});
