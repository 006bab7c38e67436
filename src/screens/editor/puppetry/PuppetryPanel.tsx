import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorState } from '../../../app/useEditor';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/images/Icon';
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
    <View className="gap-3 rounded-card bg-background p-3">
      {TIPS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
            <Icon icon={icon} tone="accent" />
          </View>
          <View className="flex-1">
            <AppText weight="semibold">{t(`puppetry.tip.${name}`)}</AppText>
            <AppText variant="footnote" tone="secondary">
              {t(`puppetry.tip.${name}Detail`)}
            </AppText>
          </View>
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
