import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

export function SignInLink(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('home.empty.signIn')}
      variant="link"
      size="compact"
      onPress={() => navigation.navigate('SignIn')}
    />
  );
}
