import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApplication } from '../../../app/useApplication';
import { ActionSheet } from '../../../components/modal/ActionSheet';
import { CappedFontScale } from '../../../components/text/CappedFontScale';
import { Card } from '../../../components/layout/Card';
import { ControlText } from '../../../components/text/ControlText';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { Switch } from '../../../components/controls/Switch';
import { ICON_BACKGROUNDS } from '../icon-backgrounds';

const THEME_OPTIONS = ['system', 'light', 'dark'] as const;
const LANGUAGE_OPTIONS = ['system', 'en', 'de'] as const;

export function PreferencesSection(): React.JSX.Element {
  const { t } = useTranslation();
  const { preferences } = useApplication().storage;
  const { theme, language, hasHaptics } = useStore(preferences);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <SectionHeading title={t('settings.preferences')} />
      <CappedFontScale>
        <Card hasSeparators>
          <Row
            title={t('settings.theme')}
            icon={SunMoon}
            iconBackground={ICON_BACKGROUNDS.blue}
            trailing={
              <SegmentedControl
                label={t('settings.theme')}
                options={THEME_OPTIONS.map(value => ({
                  value,
                  label: t(`settings.theme.${value}`),
                }))}
                value={theme}
                className="max-w-[60%]"
                onChange={value => preferences.setState({ theme: value })}
              />
            }
          />
          <Row
            title={t('settings.language')}
            icon={Languages}
            iconBackground={ICON_BACKGROUNDS.teal}
            trailing={
              <ControlText tone="secondary">
                {t(`settings.language.${language}`)}
              </ControlText>
            }
            hasChevron
            onPress={() => setIsChoosingLanguage(true)}
          />
          <Row
            title={t('settings.haptics')}
            icon={Vibrate}
            iconBackground={ICON_BACKGROUNDS.orange}
            trailing={
              <Switch
                label={t('settings.haptics')}
                value={hasHaptics}
                onChange={value => preferences.setState({ hasHaptics: value })}
              />
            }
          />
        </Card>
      </CappedFontScale>
      <ActionSheet
        isVisible={isChoosingLanguage}
        title={t('settings.language')}
        actions={LANGUAGE_OPTIONS.map(value => ({
          label: t(`settings.language.${value}`),
          isSelected: value === language,
          onPress: () => preferences.setState({ language: value }),
        }))}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}
