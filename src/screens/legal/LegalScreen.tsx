import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/text/AppText';
import { Card } from '../../components/layout/Card';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/text/SectionHeading';
import type { ScreenProps } from '../../types/routes';

const PAGE_SECTIONS = {
  terms: [
    'work',
    'catalog',
    'subscription',
    'expiry',
    'conduct',
    'availability',
  ],
  privacy: ['camera', 'media', 'account', 'purchases', 'deletion'],
} as const;

export function LegalScreen({
  navigation,
  route,
}: ScreenProps<'Legal'>): React.JSX.Element {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <Screen
      variant="form"
      header={
        <NavigationBar
          title={t(`legal.${page}.title`)}
          onBack={navigation.goBack}
        />
      }
    >
      <Card isTinted className="p-4">
        <AppText variant="label">{t(`legal.${page}.summary`)}</AppText>
      </Card>
      {PAGE_SECTIONS[page].map(section => (
        <Fragment key={section}>
          <SectionHeading title={t(`legal.${section}.heading`)} />
          <Card className="px-4 py-3">
            <AppText selectable>{t(`legal.${section}.body`)}</AppText>
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
