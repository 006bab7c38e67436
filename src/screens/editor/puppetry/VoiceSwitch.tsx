import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '../../../app/useApplication';
import { AppText } from '../../../components/text/AppText';
import { Button } from '../../../components/controls/Button';
import { Icon } from '../../../components/images/Icon';
import { InlineMessage } from '../../../components/status/InlineMessage';
import { Switch } from '../../../components/controls/Switch';
import { usePuppetry, usePuppetryState } from './puppetry-context';
import { isTakeInProgress } from './puppetry-session';

/** Asks for the microphone when it is switched on, so that no prompt delays a take. */
export function VoiceSwitch(): React.JSX.Element {
  const { t } = useTranslation();
  const { permissions } = useApplication().services;
  const { session, permission } = usePuppetry();
  const { phase, hasVoice } = usePuppetryState();

  async function handleChange(isOn: boolean): Promise<void> {
    session.setVoiceEnabled(isOn && (await permission.requestPermission()));
  }

  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2.5">
        <Icon icon={Mic} size={20} tone={hasVoice ? 'success' : 'secondary'} />
        <AppText className="flex-1">{t('puppetry.voice')}</AppText>
        <Switch
          label={t('puppetry.voice')}
          value={hasVoice}
          isDisabled={isTakeInProgress(phase)}
          onChange={handleChange}
        />
      </View>
      {permission.refusal !== null && (
        <View className="items-start">
          <InlineMessage
            tone="warning"
            message={t('puppetry.voiceRefused')}
            className="w-full"
          />
          {permission.refusal !== 'unavailable' && (
            <Button
              variant="link"
              size="small"
              label={t('common.openSettings')}
              className="ml-2.5"
              onPress={() => permissions.openSettings()}
            />
          )}
        </View>
      )}
    </View>
  );
}
