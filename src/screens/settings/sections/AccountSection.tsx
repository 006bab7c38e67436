import { useNavigation } from '@react-navigation/native';
import FolderUp from 'lucide-react-native/icons/folder-up';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuthState, useUnownedWork } from '../../../app/useAccount';
import { ILLUSTRATIONS } from '../../../catalog/illustrations';
import { PUPPETS } from '../../../catalog/puppets';
import { AppText } from '../../../components/text/AppText';
import { Card } from '../../../components/layout/Card';
import { Illustration } from '../../../components/images/Illustration';
import { Row } from '../../../components/layout/Row';
import { SectionHeading } from '../../../components/text/SectionHeading';
import { StatusDot } from '../../../components/status/StatusDot';
import { SyncStatusRow } from '../components/SyncStatusRow';
import { ICON_BACKGROUNDS } from '../icon-backgrounds';

const AVATAR_CLASS = 'my-2.5 h-[46px] w-[46px] rounded-full';

export function AccountSection(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { owner, session } = useAuthState();
  const unownedCount = useUnownedWork().length;
  const tone = session ? 'success' : 'warning';
  const openSignIn = (): void => navigation.navigate('SignIn');

  return (
    <>
      <SectionHeading title={t('settings.account')} />
      <Card hasSeparators>
        {owner ? (
          <View className="flex-row items-center gap-3 px-4">
            <Illustration
              source={PUPPETS[0].portrait}
              className={AVATAR_CLASS}
            />
            <View className="flex-1 py-2">
              <AppText
                variant="headline"
                numberOfLines={1}
                ellipsizeMode="middle"
              >
                {owner.email}
              </AppText>
              <View className="flex-row items-center gap-1.5">
                <StatusDot tone={tone} />
                <AppText variant="footnote" weight="medium" tone={tone}>
                  {session ? t('settings.signedIn') : t('settings.expired')}
                </AppText>
              </View>
            </View>
          </View>
        ) : (
          <Row
            title={t('settings.signIn')}
            subtitle={t('settings.signInDetail')}
            tone="accent"
            leading={
              <Illustration
                source={ILLUSTRATIONS.mascotAvatar}
                className={AVATAR_CLASS}
              />
            }
            hasChevron
            onPress={openSignIn}
          />
        )}
        {owner && !session && (
          <Row
            title={t('settings.signInAgain')}
            subtitle={t('settings.signInAgainDetail')}
            icon={LogIn}
            iconBackground={ICON_BACKGROUNDS.orange}
            hasChevron
            onPress={openSignIn}
          />
        )}
        {session && <SyncStatusRow accountId={session.accountId} />}
        {unownedCount > 0 && (
          <Row
            title={t('settings.addWork')}
            subtitle={t('settings.addWorkDetail', { count: unownedCount })}
            icon={FolderUp}
            iconBackground={ICON_BACKGROUNDS.teal}
            hasChevron
            onPress={openSignIn}
          />
        )}
      </Card>
    </>
  );
}
