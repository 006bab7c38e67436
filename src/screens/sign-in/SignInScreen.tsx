import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../app/useAccount';
import { useApplication } from '../../app/useApplication';
import { EmptyState } from '../../components/status/EmptyState';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../types/routes';
import { AddWorkStep } from './components/AddWorkStep';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): React.JSX.Element {
  const { t } = useTranslation();
  const { serverUrl } = useApplication().services;
  const { owner, session } = useAuthState();
  const [email, setEmail] = useState(owner?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const leaveScreen = useCallback(() => navigation.goBack(), [navigation]);

  if (serverUrl === null) {
    return (
      <Screen
        header={
          <NavigationBar title={t('signIn.title')} onBack={leaveScreen} />
        }
      >
        <EmptyState
          title={t('signIn.unavailable.title')}
          message={t('signIn.unavailable.message')}
          mood="concerned"
        />
      </Screen>
    );
  }
  if (owner && session) {
    return <AddWorkStep owner={owner} onDone={leaveScreen} />;
  }
  if (isCodeSent) {
    return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  }
  return (
    <EmailStep
      initialEmail={email}
      onBack={leaveScreen}
      onCodeSent={address => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
