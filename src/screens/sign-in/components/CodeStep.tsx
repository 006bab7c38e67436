import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasStatus } from '../../../api/api-error';
import { useApplication } from '../../../app/useApplication';
import { useHaptics } from '../../../app/useHaptics';
import { CODE_LENGTH } from '../../../auth/credentials';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Screen } from '../../../components/layout/Screen';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import { useToast } from '../../../components/toast/useToast';
import { formatDuration } from '../../../i18n/format-time';
import { describeSignInError, isRetryable } from '../describe-sign-in-error';
import { useCountdown } from '../hooks/useCountdown';
import { CodeInput } from './CodeInput';
import { StepHeading } from './StepHeading';

/** The server's minimum interval between two codes. */
const RESEND_DELAY_SECONDS = 60;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const { auth } = useApplication();
  const { showToast } = useToast();
  const triggerHaptic = useHaptics();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } =
    useCountdown(RESEND_DELAY_SECONDS);
  useBackHandler(true, onBack);

  const verification = useMutation({
    mutationFn: (completeCode: string) => auth.signIn(email, completeCode),
    onError: () => triggerHaptic('error'),
  });
  const resend = useMutation({
    mutationFn: () => auth.requestCode(email),
    onMutate: () => verification.reset(),
    onSuccess: () => {
      setCode('');
      restartCountdown();
      showToast({ message: t('signIn.code.resent') });
    },
  });
  const error = verification.error ?? resend.error;

  function changeCode(newCode: string): void {
    if (newCode === code || verification.isPending) {
      return;
    }
    setCode(newCode);
    verification.reset();
    resend.reset();
    if (newCode.length === CODE_LENGTH) {
      verification.mutate(newCode);
    }
  }

  return (
    <Screen
      variant="form"
      header={<NavigationBar title={t('signIn.title')} onBack={onBack} />}
    >
      <StepHeading
        title={t('signIn.code.title')}
        mood={error ? 'concerned' : 'happy'}
      >
        {`${t('signIn.code.message', { digitCount: CODE_LENGTH })}\n`}
        <AppText weight="semibold">{email}</AppText>
      </StepHeading>
      <View className="items-center pb-1.5 pt-5">
        <CodeInput
          code={code}
          isInvalid={hasStatus(verification.error, 400)}
          onChange={changeCode}
        />
        <View className="min-h-9 max-w-full justify-center pt-2">
          {error && <InlineMessage message={describeSignInError(error, t)} />}
        </View>
        {remainingSeconds > 0 ? (
          <AppText tone="secondary" isNumeric className="py-3 text-center">
            {t('signIn.code.resendIn', {
              time: formatDuration(remainingSeconds),
            })}
          </AppText>
        ) : (
          <Button
            label={t('signIn.code.resend')}
            variant="link"
            size="compact"
            isLoading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </View>
      <Button
        label={
          isRetryable(verification.error)
            ? t('common.retry')
            : t('signIn.title')
        }
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
    </Screen>
  );
}
