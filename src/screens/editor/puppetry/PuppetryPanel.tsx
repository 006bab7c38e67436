import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { formatTimecode } from '../../../i18n/format-time';
import { InspectorPanel } from '../components/InspectorPanel';
import { PanelMessage } from '../components/PanelMessage';
import { useEditorContext } from '../editor-context';
import { TakeControls } from './TakeControls';
import { VoiceSwitch } from './VoiceSwitch';

const TIPS = [
  { name: 'character', icon: Footprints },
  { name: 'hand', icon: Hand },
  { name: 'prop', icon: Gift },
] as const;

function DragTips(): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2 rounded-card bg-background p-3">
      {TIPS.map(({ name, icon }) => (
        <View key={name} className="flex-1 items-center gap-1.5">
          <Icon icon={icon} tone="accent" />
          <AppText variant="caption" className="max-w-24 text-center">
            {t(`puppetry.tip.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface PuppetryPanelProps {
  onClose: () => void;
}

export function PuppetryPanel({
  onClose,
}: PuppetryPanelProps): React.JSX.Element {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { editor, format } = useEditorContext();
  const hasNodes = useEditorState(({ scene }) => scene.nodes.length > 0);
  const time = formatTimecode(editor.playhead.getFrame() / format.fps);
  return hasNodes ? (
    <InspectorPanel
      title={t('editor.perform')}
      subtitle={t('puppetry.subtitle', { time })}
      footer={<TakeControls />}
      onClose={onClose}
    >
      <VoiceSwitch />
      <DragTips />
    </InspectorPanel>
  ) : (
    <InspectorPanel title={t('editor.perform')} onClose={onClose}>
      <PanelMessage
        title={t('motions.noCharacter.title')}
        message={t('puppetry.empty.message')}
        actionLabel={t('motions.noCharacter.action')}
        onAction={() => navigate('PuppetLibrary')}
      />
    </InspectorPanel>
  );
}
