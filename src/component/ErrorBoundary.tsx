import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Screen} from './Screen';
import {StatusView} from './StatusView';

function RecoveryScreen({onRestart}: {onRestart(): void}) {
  const {t} = useTranslation();
  return (
    <Screen>
      <StatusView
        isError
        icon="alert-circle-outline"
        title={t('error.crashTitle')}
        message={t('error.crashMessage')}>
        <Button label={t('error.restart')} onPress={onRestart} />
      </StatusView>
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onRestart(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  override render() {
    const {onRestart, children} = this.props;
    return this.state.hasError ? <RecoveryScreen onRestart={onRestart} /> : children;
  }
}
