import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../screen/Screen';
import { EmptyState } from './EmptyState';

/** Replaces `children` when one throws while rendering, which would otherwise close the app. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}

function ErrorScreen({ onReset }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  function resetApp() {
    // A cached response may have caused the error. Offline, it is the only copy and must stay.
    if (onlineManager.isOnline()) queryClient.clear();
    onReset();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{
          icon: 'refresh',
          label: t('common.reopenApp'),
          onPress: resetApp,
        }}
      />
    </Screen>
  );
}
