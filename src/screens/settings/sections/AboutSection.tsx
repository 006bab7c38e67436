import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import packageJson from '../../../../package.json';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { Illustration } from '../../../components/images/Illustration';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';

export function AboutSection(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('settings.about')} />
      <Card hasSeparators>
        <Row
          title={t('settings.terms')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Row
          title={t('settings.privacy')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
        <Row
          title={t('licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
      <View className="flex-row items-center justify-center gap-1.5 pb-3 pt-6">
        <Illustration
          source={ILLUSTRATIONS.mascotAvatar}
          className="h-[22px] w-[22px] rounded-full"
        />
        <AppText variant="caption">
          {t('settings.version', { version: packageJson.version })}
        </AppText>
      </View>
    </>
  );
}
