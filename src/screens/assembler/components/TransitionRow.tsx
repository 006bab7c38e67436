import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Blend from 'lucide-react-native/icons/blend';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
import { Touchable } from '../../../components/controls/Touchable';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Transition } from '../../../project/schema/project';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';
import { TransitionEditor } from './TransitionEditor';

const TRANSITION_ICONS = {
  cut: Scissors,
  fade: Blend,
  slide: ArrowLeft,
  wipe: ArrowRightToLine,
};
/** Under the centre of the thumbnails. */
const THREAD_X = 45;

interface TransitionRowProps {
  /** The name of the item before the transition. */
  itemName: string;
  transition: Transition;
  isExpanded: boolean;
  onExpand: () => void;
  onChange: (transition: Transition) => void;
}

export function TransitionRow({
  itemName,
  transition,
  isExpanded,
  onExpand,
  onChange,
}: TransitionRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCompact } = useLayout();
  const { formatSeconds } = useFormatters();
  const label = t('assembler.transition', { name: itemName });
  const typeName = t(`assembler.transition.${transition.type}`);
  const summary =
    transition.type === 'cut'
      ? typeName
      : `${typeName} · ${formatSeconds(transition.durationSec)}`;

  return (
    <View className="flex-row">
      <View
        aria-hidden
        className={isExpanded && isCompact ? 'hidden' : 'my-1 w-14'}
      >
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1={THREAD_X}
            x2={THREAD_X}
            y2="100%"
            stroke={isExpanded ? colors.accentText : colors.outline}
            strokeWidth={2}
            strokeDasharray={[6, 4]}
          />
        </Svg>
      </View>
      {isExpanded ? (
        <TransitionEditor
          label={label}
          transition={transition}
          onChange={onChange}
        />
      ) : (
        <Touchable
          aria-label={`${label}, ${summary}`}
          className="min-h-11 flex-row items-center gap-1.5 px-10"
          onPress={onExpand}
        >
          <Icon
            icon={TRANSITION_ICONS[transition.type]}
            size={15}
            tone="accent"
          />
          <AppText variant="footnote" weight="semibold" tone="accent">
            {summary}
          </AppText>
          <Icon icon={ChevronDown} size={15} tone="accent" />
        </Touchable>
      )}
    </View>
  );
}
