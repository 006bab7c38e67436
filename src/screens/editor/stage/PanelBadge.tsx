import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../../components/status/Badge';
import { useEditorContext } from '../editor-context';
import { usePuppetryState } from '../puppetry/puppetry-context';

/** Says that the stage shows an open panel's draft. */
export function PanelBadge(): React.JSX.Element | null {
  const { t } = useTranslation();
  const hasDraft = useStore(
    useEditorContext().view.draft,
    draft => draft.scene !== null,
  );
  const { phase } = usePuppetryState();
  return hasDraft ? (
    <View className="pointer-events-none absolute bottom-2 left-2">
      {phase === 'recording' ? (
        <Badge hasDot tone="danger" label={t('puppetry.status.recording')} />
      ) : (
        <Badge icon={Play} label={t('motions.preview')} />
      )}
    </View>
  ) : null;
}
