import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { AppText } from '../../../components/text/AppText';
import { CappedFontScale } from '../../../components/text/CappedFontScale';
import { Felt } from '../../../components/images/Felt';
import { Icon } from '../../../components/images/Icon';
import { Illustration } from '../../../components/images/Illustration';
import { Touchable } from '../../../components/controls/Touchable';
import { useIsPro } from '../../../components/hooks/useIsPro';

const FELT_COLOR = '#4B3AA0';

/** Renders nothing for a subscriber. */
export function ProBanner(): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  if (isPro) {
    return null;
  }
  return (
    <Touchable
      className="-mb-1 mt-0.5"
      onPress={() => navigation.navigate('Paywall')}
    >
      <Felt
        color={FELT_COLOR}
        className="min-h-[88px] flex-row items-center rounded-card"
      >
        <View className="absolute inset-[5px] rounded-[9px] border-[1.5px] border-dashed border-[#B9A9F099]" />
        <CappedFontScale>
          <View className="flex-1 py-3 pl-[18px]">
            <AppText variant="displaySmall" tone="onFill">
              {t('home.pro.title')}
            </AppText>
            <AppText variant="footnote" tone="onFill">
              {t('home.pro.benefits')}
            </AppText>
            <View className="flex-row items-center gap-0.5">
              <AppText
                variant="footnote"
                weight="semibold"
                tone="pro"
                className="shrink"
              >
                {t('home.pro.trial')}
              </AppText>
              <Icon
                icon={ChevronRight}
                size={15}
                strokeWidth={2.5}
                tone="pro"
              />
            </View>
          </View>
        </CappedFontScale>
        <Illustration
          source={ILLUSTRATIONS.proBanner}
          className="mr-2 h-[85px] w-[153px] self-end"
        />
      </Felt>
    </Touchable>
  );
}
