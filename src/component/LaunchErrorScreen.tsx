import {useState} from 'react';
import {ThemeProvider} from '../design-system/ThemeProvider';
import {createI18n} from '../i18n/createI18n';
import {resolveLanguage} from '../i18n/resolveLanguage';
import type {Services} from '../service/services';
import {UnsupportedSchemaError} from '../storage/schemaVersion';
import {Button} from './Button';
import {Screen} from './Screen';
import {StatusView} from './StatusView';

interface LaunchErrorScreenProps {
  services: Services;
  error: unknown;
  onRetry(): void;
}

/** The settings could not be read, so it uses the device language and the default theme. */
export function LaunchErrorScreen({services, error, onRetry}: LaunchErrorScreenProps) {
  const [{t}] = useState(() =>
    createI18n(resolveLanguage('auto', services.locale.getValue().languageTags)),
  );
  return (
    <ThemeProvider name="paper" textScale={services.textScale.getValue()} dyslexiaFont={false}>
      <Screen>
        {error instanceof UnsupportedSchemaError ? (
          <StatusView
            icon="update"
            title={t('error.newerDataTitle')}
            message={t('error.newerDataMessage')}
          />
        ) : (
          <StatusView
            isError
            icon="alert-circle-outline"
            title={t('error.launchTitle')}
            message={t('error.launchMessage')}>
            <Button label={t('common.retry')} onPress={onRetry} />
          </StatusView>
        )}
      </Screen>
    </ThemeProvider>
  );
}
