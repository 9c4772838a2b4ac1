import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {useEffect} from 'react';
import {isInterstitialTransition} from '../domain/adPolicy';
import {useStores} from '../store/AppContext';
import type {StackParamList} from './routes';

/** Watches the navigation state, so that the Back button, the swipe and Android Back all count. */
export function useInterstitialOnReaderExit(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {
  const {adPresenter} = useStores();

  useEffect(() => {
    let previousRouteName: string | undefined;
    return navigationRef.addListener('state', () => {
      const routeName = navigationRef.getCurrentRoute()?.name;
      if (isInterstitialTransition({from: previousRouteName, to: routeName})) {
        void adPresenter.showInterstitialIfDue();
      }
      previousRouteName = routeName;
    });
  }, [adPresenter, navigationRef]);
}
