import { EmptyState, Screen } from '@hereabouts/design';
import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  crashed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { crashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          body={t('crash.body')}
          action={{ label: t('tryAgain'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
