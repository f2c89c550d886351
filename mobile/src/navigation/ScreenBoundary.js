import { t } from 'i18next';
import { Component } from 'react';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';

/** Keeps a screen that fails to load or draw from taking the app down with it. */
class ScreenBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    // A browser remembers that a script failed to load until the page is loaded again.
    const retry = () => (globalThis.location ? globalThis.location.reload() : this.setState({ hasFailed: false }));
    return (
      <Screen title={t('common.failed')}>
        <EmptyState
          icon="alert-circle-outline"
          tone="loss"
          title={t('common.loadFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      </Screen>
    );
  }
}

export default ScreenBoundary;
