import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';
import { Column } from './ui/Stack';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError(error: Error): void;
}

/** Going back mounts the children anew, at Home. The queue and drafts are in storage and stay. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReset={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onReset }: { onReset(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column isFlexible justify="center">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('crash.title')}
          guidance={t('crash.guidance')}
          action={{ label: t('crash.goHome'), onPress: onReset }}
        />
      </Column>
    </Screen>
  );
}
