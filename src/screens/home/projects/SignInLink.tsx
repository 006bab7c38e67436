import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../../app/useAccount';
import { Button } from '../../../components/controls/Button';

export function SignInLink(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useAuthState();
  if (session) {
    return null;
  }
  return (
    <Button
      label={t('home.empty.signIn')}
      variant="link"
      size="compact"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
