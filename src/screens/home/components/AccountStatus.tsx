import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuthState, useSyncStatus } from '../../../app/useAccount';
import { ControlText } from '../../../components/text/ControlText';
import { StatusDot } from '../../../components/status/StatusDot';

const TONES = {
  guest: 'secondary',
  expired: 'warning',
  online: 'success',
  offline: 'warning',
} as const;

export function AccountStatus(): React.JSX.Element {
  const { t } = useTranslation();
  const { owner, session } = useAuthState();
  const signedInStatus = useSyncStatus(({ isOnline }) =>
    isOnline ? 'online' : 'offline',
  );
  const signedOutStatus = owner ? 'expired' : 'guest';
  const status = session ? signedInStatus : signedOutStatus;
  return (
    <View className="shrink flex-row items-center gap-[5px] pt-[3px]">
      <StatusDot tone={TONES[status]} />
      <ControlText
        variant="footnote"
        weight="medium"
        tone={TONES[status]}
        className="shrink"
      >
        {t(`sync.account.${status}`)}
      </ControlText>
    </View>
  );
}
