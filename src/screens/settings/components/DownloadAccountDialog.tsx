import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '../../../app/useApplication';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { ConfirmDialog } from '../../../components/modal/ConfirmDialog';
import { describeFailure } from '../../../components/toast/describe-failure';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { downloadAccount } from '../../../sync/leave-account';

interface DownloadAccountDialogProps {
  isVisible: boolean;
  onContinue: () => void;
  onClose: () => void;
}

/** The first step of deleting an account. */
export function DownloadAccountDialog({
  isVisible,
  onContinue,
  onClose,
}: DownloadAccountDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const application = useApplication();
  const [percent, setPercent] = useState(0);
  const download = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      downloadAccount(application, {
        signal,
        onProgress: fraction => setPercent(Math.floor(fraction * 100)),
      }),
    onMutate: () => setPercent(0),
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('account.download.title')}
      message={t('account.download.message')}
      confirmLabel={
        download.isError ? t('common.retry') : t('account.download.confirm')
      }
      isLoading={download.isPending}
      onConfirm={() =>
        download.mutate(new AbortController(), { onSuccess: onContinue })
      }
      onCancel={() => {
        download.variables?.abort();
        download.reset();
        onClose();
      }}
    >
      {download.error && (
        <InlineMessage message={describeFailure(download.error, t)} />
      )}
      {download.isPending ? (
        <AppText weight="medium" isNumeric className="py-3 text-center">
          {t('account.download.progress', { percent })}
        </AppText>
      ) : (
        <Button
          label={t('account.download.skip')}
          variant="link"
          size="small"
          tone="danger"
          onPress={onContinue}
        />
      )}
    </ConfirmDialog>
  );
}
