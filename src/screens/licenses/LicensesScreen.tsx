import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import creditsByGroup from '../../../assets/licenses.json';
import { AppText } from '../../components/text/AppText';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { NavigationBar } from '../../components/layout/NavigationBar';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/text/SectionHeading';
import { Sheet } from '../../components/modal/Sheet';
import { useOpenLink } from '../../components/hooks/useOpenLink';
import type { ScreenProps } from '../../types/routes';

const GROUP_NAMES = ['fonts', 'media', 'libraries'] as const;

type Credit = (typeof creditsByGroup.libraries)[number];

export function LicensesScreen({
  navigation,
}: ScreenProps<'Licenses'>): React.JSX.Element {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const [shownCredit, setShownCredit] = useState<Credit | null>(null);

  return (
    <Screen
      variant="form"
      header={
        <NavigationBar title={t('licenses.title')} onBack={navigation.goBack} />
      }
    >
      <AppText variant="footnote" className="px-1 pt-1">
        {t('licenses.message')}
      </AppText>
      {GROUP_NAMES.map(groupName => (
        <View key={groupName}>
          <SectionHeading title={t(`licenses.${groupName}`)} />
          <Card hasSeparators>
            {creditsByGroup[groupName].map(credit => (
              <Row
                key={credit.name}
                title={credit.name}
                subtitle={credit.license}
                hasChevron
                onPress={() => setShownCredit(credit)}
              />
            ))}
          </Card>
        </View>
      ))}
      <Sheet
        isVisible={shownCredit !== null}
        title={shownCredit?.name ?? ''}
        subtitle={shownCredit?.license}
        onClose={() => setShownCredit(null)}
      >
        <AppText variant="footnote" tone="primary">
          {shownCredit?.notice}
        </AppText>
        <Button
          label={t('licenses.readOnline')}
          variant="link"
          size="compact"
          onPress={() =>
            openLink(`https://spdx.org/licenses/${shownCredit?.license}.html`)
          }
        />
      </Sheet>
    </Screen>
  );
}
