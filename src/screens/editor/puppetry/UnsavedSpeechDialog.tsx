import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { useEditorContext, useViewState } from '../editor-context';
import { usePuppetry } from './puppetry-context';

/** Asks when the Perform panel has closed on a recording that failed to decode. */
export function UnsavedSpeechDialog(): React.JSX.Element {
  const { t } = useTranslation();
  const { view } = useEditorContext();
  const { session, failure } = usePuppetry();
  const isPanelClosed = useViewState(({ panel }) => panel !== 'puppetry');
  return (
    <ConfirmDialog
      isVisible={isPanelClosed && failure === 'decoding'}
      title={t('voice.discard.title')}
      message={t('voice.discard.message')}
      confirmLabel={t('common.discard')}
      isDestructive
      onConfirm={() => session.discardSpeech()}
      onCancel={() => view.store.setState({ panel: 'puppetry' })}
    />
  );
}
