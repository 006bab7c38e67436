import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '../../../api/api-error';
import { useApplication } from '../../../app/useApplication';
import { isValidEmail, normalizeEmail } from '../../../auth/credentials';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { NavigationBar } from '../../../components/layout/NavigationBar';
import { Screen } from '../../../components/layout/Screen';
import { TextField } from '../../../components/controls/TextField';
import { describeSignInError, isRetryable } from '../describe-sign-in-error';
import { StepHeading } from './StepHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
  onBack,
}: EmailStepProps): React.JSX.Element {
  const { t } = useTranslation();
  const { auth } = useApplication();
  const [text, setText] = useState(initialEmail);
  const [isMalformed, setIsMalformed] = useState(false);
  const codeRequest = useMutation({
    mutationFn: (address: string) => auth.requestCode(address),
  });
  const email = normalizeEmail(text);
  const requestError = codeRequest.error
    ? describeSignInError(codeRequest.error, t)
    : undefined;
  const error = isMalformed ? t('signIn.error.invalidEmail') : requestError;

  function changeText(newText: string): void {
    setText(newText);
    setIsMalformed(false);
    codeRequest.reset();
  }

  function submitEmail(): void {
    if (!isValidEmail(email)) {
      setIsMalformed(true);
    } else if (!codeRequest.isPending) {
      codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  }

  return (
    <Screen
      variant="form"
      header={<NavigationBar title={t('signIn.title')} onBack={onBack} />}
    >
      <StepHeading
        title={t('signIn.email.title')}
        mood={error ? 'concerned' : 'happy'}
      >
        {t('signIn.email.message')}
      </StepHeading>
      <TextField
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        value={text}
        error={error}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={changeText}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={
          isRetryable(codeRequest.error)
            ? t('common.retry')
            : t('signIn.email.submit')
        }
        className="mt-4"
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      {hasStatus(codeRequest.error, 429) ? (
        <Button
          label={t('signIn.email.hasCode')}
          variant="link"
          size="compact"
          onPress={() => onCodeSent(email)}
        />
      ) : (
        <AppText variant="footnote" className="pt-3 text-center">
          {t('signIn.email.newAccount')}
        </AppText>
      )}
    </Screen>
  );
}
