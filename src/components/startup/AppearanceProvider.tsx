import { type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Application } from '../../app/create-application';
import { createI18n } from '../../i18n/create-i18n';
import { detectDeviceLanguage } from '../../i18n/language';
import type { Preferences } from '../../storage/preferences';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** Matches the launch screen until the preferences have loaded. */
const STARTUP_PREFERENCES = createStore<
  Pick<Preferences, 'theme' | 'language'>
>(() => ({ theme: 'system', language: 'system' }));

interface AppearanceProviderProps {
  application: Application | null;
  children: ReactNode;
}

/** Applies the user's theme and language. */
export function AppearanceProvider({
  application,
  children,
}: AppearanceProviderProps): React.JSX.Element {
  const preferences = application?.storage.preferences ?? STARTUP_PREFERENCES;
  const theme = useStore(preferences, state => state.theme);
  const language = useStore(preferences, state => state.language);
  const i18n = useMemo(
    () => createI18n(language === 'system' ? detectDeviceLanguage() : language),
    [language],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </I18nextProvider>
  );
}
