import Blend from 'lucide-react-native/icons/blend';
import Bone from 'lucide-react-native/icons/bone';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import Move from 'lucide-react-native/icons/move';
import Video from 'lucide-react-native/icons/video';
import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { ToolButton } from '../../../components/controls/ToolButton';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';
import { useEditorContext, useViewState } from '../editor-context';
import type { EditorView, StageMode } from '../editor-view';

const MODES = [
  { mode: 'pose', icon: Bone },
  { mode: 'move', icon: Move },
  { mode: 'camera', icon: Video },
] as const;

interface StageOption {
  label: string;
  icon: LucideIcon;
  isRecord?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

/** The node inspector stays open and follows the mode; any other selection belongs to the previous track. */
function setMode(view: EditorView, mode: StageMode): void {
  view.store.setState(({ selection }) => ({
    mode,
    selection: selection?.kind === 'node' ? selection : null,
  }));
}

function useStageOptions(): StageOption[] {
  const { t } = useTranslation();
  const { setState } = useEditorContext().view.store;
  const hasOnionSkin = useViewState(state => state.hasOnionSkin);
  const isFullScreen = useViewState(state => state.isFullScreen);
  return [
    {
      label: t('editor.perform'),
      icon: CircleDot,
      isRecord: true,
      onPress: () =>
        setState({ panel: 'puppetry', selection: null, isFullScreen: false }),
    },
    {
      label: t('editor.onionSkin'),
      icon: Blend,
      isSelected: hasOnionSkin,
      onPress: () => setState({ hasOnionSkin: !hasOnionSkin }),
    },
    {
      label: t(isFullScreen ? 'editor.exitFullScreen' : 'editor.fullScreen'),
      icon: isFullScreen ? Minimize : Maximize,
      onPress: () => setState({ isFullScreen: !isFullScreen }),
    },
  ];
}

/** The stage's modes and options in one row, for a stage that fills the width. */
export function ModeStrip(): React.JSX.Element {
  const { t } = useTranslation();
  const { view } = useEditorContext();
  const { isCompact } = useLayout();
  const currentMode = useViewState(state => state.mode);
  const options = useStageOptions();
  return (
    <View className="flex-row items-center justify-between bg-background py-1 pl-2 pr-1">
      <SegmentedControl
        label={t('editor.mode')}
        options={MODES.map(({ mode, icon }) => ({
          value: mode,
          label: t(`editor.mode.${mode}`),
          icon: isCompact ? undefined : icon,
        }))}
        value={currentMode}
        onChange={mode => setMode(view, mode)}
        className="max-w-[320px] flex-1"
      />
      <View className="flex-row">
        {options.map(({ isRecord, ...option }) => (
          <IconButton
            key={option.label}
            variant="plain"
            tone={isRecord ? 'danger' : undefined}
            {...option}
          />
        ))}
      </View>
    </View>
  );
}

export const RAIL_WIDTH = 78;
const RAIL_CLASSES = 'justify-end gap-1 px-1.5 pb-1.5';

export function ModeRail(): React.JSX.Element {
  const { t } = useTranslation();
  const { view } = useEditorContext();
  const currentMode = useViewState(state => state.mode);
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.mode')}
      className={RAIL_CLASSES}
      style={{ width: RAIL_WIDTH }}
    >
      {MODES.map(({ mode, icon }) => (
        <ToolButton
          key={mode}
          role="radio"
          aria-checked={mode === currentMode}
          label={t(`editor.mode.${mode}`)}
          icon={icon}
          isSelected={mode === currentMode}
          onPress={() => setMode(view, mode)}
        />
      ))}
    </View>
  );
}

export function OptionRail(): React.JSX.Element {
  const { dangerText } = useColors();
  return (
    <View className={RAIL_CLASSES} style={{ width: RAIL_WIDTH }}>
      {useStageOptions().map(({ isRecord, ...option }) => (
        <ToolButton
          key={option.label}
          iconColor={isRecord ? dangerText : undefined}
          {...option}
        />
      ))}
    </View>
  );
}
