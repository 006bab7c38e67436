import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import Type from 'lucide-react-native/icons/type';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolButton } from '../../../components/controls/ToolButton';
import { useColors } from '../../../theme/useColors';
import { useLayout } from '../../../theme/useLayout';
import { useEditorContext } from '../editor-context';

/** A row under the timeline, or a rail in landscape. */
export const ActionBar = memo(function ActionBarContent(): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { view } = useEditorContext();
  const colors = useColors();
  const { isCompact, isLandscape } = useLayout();

  const actions = [
    {
      name: 'add',
      icon: Plus,
      iconColor: colors.primary,
      onPress: () => view.store.setState({ sheet: 'add' }),
    },
    {
      name: 'motion',
      icon: PersonStanding,
      iconColor: colors.warningText,
      onPress: () => navigate('MotionCapture'),
    },
    {
      name: 'voice',
      icon: Mic,
      iconColor: colors.successText,
      onPress: () => navigate('VoiceRecord'),
    },
    {
      name: 'bubble',
      icon: MessageCircle,
      iconColor: colors.bubbleIcon,
      onPress: () => navigate('Bubble', { newStyle: 'speech' }),
    },
    {
      name: 'text',
      icon: Type,
      iconColor: colors.bubbleIcon,
      onPress: () => navigate('Bubble', { newStyle: 'text' }),
    },
  ] as const;

  return (
    <View
      className={
        isLandscape
          ? 'w-[72px] justify-around'
          : 'flex-row justify-around px-1 pt-1.5'
      }
    >
      {actions.map(({ name, ...buttonProps }) => (
        <ToolButton
          key={name}
          variant="pill"
          label={t(
            isCompact ? `editor.action.${name}.short` : `editor.action.${name}`,
          )}
          aria-label={t(`editor.action.${name}`)}
          className="shrink"
          {...buttonProps}
        />
      ))}
    </View>
  );
});
