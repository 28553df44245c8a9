import { Component } from 'react';
import { useLocalization } from '../modules/localization/useLocalization';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function RecoveryScreen({ onRestart }) {
  const { t } = useLocalization();
  return (
    <Screen hasTopInset>
      <EmptyState icon="wrench" title={t('common.recovery.title')} message={t('common.recovery.message')}>
        <Button icon="arrow-counter-clockwise" label={t('common.recovery.restart')} onPress={onRestart} />
      </EmptyState>
    </Screen>
  );
}

/** Replaces `children` with a recovery screen after a render error. Providers above it keep their state. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
