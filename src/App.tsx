import {useCallback} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppProviders} from './component/AppProviders';
import {ErrorBoundary} from './component/ErrorBoundary';
import {useLoad} from './component/hooks/useLoad';
import {LaunchErrorScreen} from './component/LaunchErrorScreen';
import {ToastHost} from './component/ToastHost';
import {AppNavigator} from './navigation/AppNavigator';
import type {Services} from './service/services';
import {createStores} from './store/createStores';

export function App({services}: {services: Services}) {
  const [launch, relaunch] = useLoad(useCallback(() => createStores(services), [services]));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {/* Nothing is drawn while the theme is unknown, so Night starts without a light flash. */}
        {launch.status === 'failed' && (
          <LaunchErrorScreen services={services} error={launch.error} onRetry={relaunch} />
        )}
        {launch.status === 'ready' && (
          <AppProviders services={services} stores={launch.value}>
            <ErrorBoundary onRestart={relaunch}>
              <AppNavigator />
              <ToastHost />
            </ErrorBoundary>
          </AppProviders>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
