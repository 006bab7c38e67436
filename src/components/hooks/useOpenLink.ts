import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../toast/useToast';

/** Returns a function that opens a URL outside the app, and reports a device that has no app for it. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return url =>
    Linking.openURL(url).catch(() =>
      showToast({ message: t('settings.linkFailed'), kind: 'error' }),
    );
}
