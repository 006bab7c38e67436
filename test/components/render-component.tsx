import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createI18n } from '../../src/i18n/create-i18n';

const i18n = createI18n('en');

function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs English strings and gestures, but no application. */
export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
