import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { formatDuration } from '../../../i18n/format-time';
import { useEditorContext } from '../editor-context';
import { usePuppetry, usePuppetryState } from './puppetry-context';
import { canFitTake, getMaxTakeMs } from './take-rules';

/** Renders once per second. */
function TakeTimer(): React.JSX.Element {
  const { editor, view, format } = useEditorContext();
  const startFrame = editor.playhead.getFrame();
  const seconds = useStore(view.draft, ({ frame }) =>
    Math.floor(((frame ?? startFrame) - startFrame) / format.fps),
  );
  return (
    <>
      <AppText role="timer" variant="title" isNumeric>
        {formatDuration(seconds)}
      </AppText>
      <AppText
        variant="footnote"
        tone="secondary"
        isNumeric
      >{`/ ${formatDuration(getMaxTakeMs(editor) / 1000)}`}</AppText>
    </>
  );
}

/** The content of the line above the record button. */
export function TakeStatus(): React.JSX.Element {
  const { t } = useTranslation();
  const { editor } = useEditorContext();
  const { session, failure } = usePuppetry();
  const { phase, outcome } = usePuppetryState();

  if (phase === 'recording') {
    return <TakeTimer />;
  }
  if (failure !== null) {
    return (
      <>
        <InlineMessage
          message={t(`voice.failure.${failure}`)}
          className="shrink"
        />
        {failure === 'decoding' && (
          <>
            <Button
              variant="link"
              size="small"
              label={t('common.discard')}
              onPress={() => session.discardSpeech()}
            />
            <Button
              variant="link"
              size="small"
              label={t('common.retry')}
              onPress={() => session.retrySpeech()}
            />
          </>
        )}
      </>
    );
  }
  if (phase === 'idle' && outcome !== null) {
    const isWarning = outcome === 'silent' || outcome === 'empty';
    return (
      <InlineMessage
        tone={isWarning ? 'warning' : 'success'}
        icon={isWarning ? undefined : CircleCheck}
        message={t(`puppetry.outcome.${outcome}`)}
        className="shrink"
      />
    );
  }
  return canFitTake(editor) ? (
    <AppText variant="footnote" tone="secondary" className="shrink text-center">
      {t(`puppetry.status.${phase}`)}
    </AppText>
  ) : (
    <InlineMessage
      tone="warning"
      message={t('limit.cartoonDuration')}
      className="shrink"
    />
  );
}
