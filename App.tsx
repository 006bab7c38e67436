import { QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ApplicationContext } from './src/app/useApplication';
import { useBackgroundTasks } from './src/app/useBackgroundTasks';
import { useOnBackground } from './src/app/useOnBackground';
import { useStartup } from './src/app/useStartup';
import { ErrorBoundary } from './src/components/status/ErrorBoundary';
import { AppearanceProvider } from './src/components/startup/AppearanceProvider';
import { StartupFailure } from './src/components/startup/StartupFailure';
import { ToastProvider } from './src/components/toast/ToastProvider';
import { AppNavigation } from './src/navigation/AppNavigation';
import { HomeSkeleton } from './src/screens/home/HomeSkeleton';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): React.JSX.Element {
  const { application, hasFailed, startApplication } = useStartup(services);
  useBackgroundTasks(application);
  useOnBackground(() => application?.workspace.flushChanges());

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppearanceProvider application={application}>
          {hasFailed && <StartupFailure onRetry={startApplication} />}
          {application === null && !hasFailed && <HomeSkeleton />}
          {application !== null && (
            <ApplicationContext value={application}>
              <QueryClientProvider client={application.queryClient}>
                <ToastProvider>
                  <ErrorBoundary
                    onError={() => application.workspace.closeSavedProject()}
                  >
                    <AppNavigation />
                  </ErrorBoundary>
                </ToastProvider>
              </QueryClientProvider>
            </ApplicationContext>
          )}
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
