import PersonStanding from 'lucide-react-native/icons/person-standing';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { joinClassNames } from '../../../components/class-names';
import { Illustration } from '../../../components/images/Illustration';
import { Row } from '../../../components/layout/Row';
import { useLayout } from '../../../theme/useLayout';

export function PhotoTips(): React.JSX.Element {
  const { t } = useTranslation();
  const { isCompact, isLandscape } = useLayout();
  return (
    <View
      className={joinClassNames(
        'grow justify-center gap-5 py-2',
        isLandscape && 'flex-row items-center',
      )}
    >
      <View
        className={joinClassNames(
          'items-center gap-4',
          isLandscape && 'flex-1',
        )}
      >
        <Illustration
          source={ILLUSTRATIONS.drawSample}
          className={joinClassNames(
            '-rotate-3 rounded-card',
            isCompact ? 'h-[154px] w-[110px]' : 'h-[252px] w-[180px]',
          )}
        />
        <AppText
          role="heading"
          variant={isCompact ? 'wordmark' : 'display'}
          className="text-center"
        >
          {t('photo.heading')}
        </AppText>
      </View>
      <Card hasSeparators className={joinClassNames(isLandscape && 'flex-1')}>
        <Row
          icon={PersonStanding}
          title={t('photo.tip.pose')}
          subtitle={t('photo.tip.pose.detail')}
        />
        <Row
          icon={ScanLine}
          title={t('photo.tip.frame')}
          subtitle={t('photo.tip.frame.detail')}
        />
        <Row
          icon={ShieldCheck}
          title={t('photo.tip.privacy')}
          subtitle={t('photo.tip.privacy.detail')}
        />
      </Card>
    </View>
  );
}
