import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { Screen } from '../layout/Screen';

interface CrashScreenProps {
  onRecover: () => void;
}

function CrashScreen({ onRecover }: CrashScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        mood="concerned"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('crash.action')} onPress={onRecover} />
      </EmptyState>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces children that throw while rendering with a screen whose button mounts them again. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (this.state.hasFailed) {
      return (
        <CrashScreen onRecover={() => this.setState({ hasFailed: false })} />
      );
    }
    return this.props.children;
  }
}
