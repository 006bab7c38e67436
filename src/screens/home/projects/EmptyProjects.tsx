import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/status/EmptyState';
import { Illustration } from '../../../components/images/Illustration';
import { useScreenInsets } from '../../../components/layout/useScreenInsets';
import { clampNumber } from '../../../geometry/scalar';
import { useLayout } from '../../../theme/useLayout';
import { ProBanner } from './ProBanner';
import { SignInLink } from './SignInLink';

/** The height of the header, banner, text, buttons and tab bar. The illustration takes the rest. */
const CONTROLS_HEIGHT = 444;
const MIN_ILLUSTRATION_SIDE = 184;
const MAX_ILLUSTRATION_SIDE = 440;

export function EmptyProjects(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height, margin } = useLayout();
  const insets = useScreenInsets();
  const freeHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const side = clampNumber(
    Math.min(freeHeight, width * 0.9),
    MIN_ILLUSTRATION_SIDE,
    MAX_ILLUSTRATION_SIDE,
  );
  return (
    <EmptyState
      title={t('home.empty.title')}
      message={t('home.empty.message')}
      header={
        <View style={{ paddingHorizontal: margin }}>
          <ProBanner />
        </View>
      }
      illustration={
        <Illustration
          source={ILLUSTRATIONS.emptyProjects}
          style={{ width: side, height: side }}
        />
      }
    >
      <Button
        label={t('home.newProject')}
        icon={Plus}
        onPress={() => navigation.navigate('NewProject')}
      />
      <SignInLink />
    </EmptyState>
  );
}
