import {type NavigationContainerRefWithCurrent, StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import type {IncomingItem} from '../service/sharing';
import {useServices, useStores} from '../store/AppContext';
import type {StackParamList} from './routes';

/**
 * Opens the Import screen for each shared item, one at a time. The screen is pushed, so an Editor
 * below it keeps its text, and RSVP pauses as it loses focus. An import error stays until the user
 * dismisses it or shares another item.
 */
export function useIncomingShares(
  navigationRef: NavigationContainerRefWithCurrent<StackParamList>,
): void {
  const {incomingShare} = useServices();
  const {library} = useStores();

  useEffect(() => {
    const pendingItems: IncomingItem[] = [];

    function importNextItem(): void {
      // Duplicate detection needs the loaded library.
      if (
        pendingItems.length > 0 &&
        library.getState().status !== 'loading' &&
        navigationRef.isReady() &&
        navigationRef.getCurrentRoute()?.name !== 'Import'
      ) {
        navigationRef.dispatch(StackActions.push('Import', {request: pendingItems.shift()}));
      }
    }

    function dismissImportError(): void {
      const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
      if (route?.name === 'Import' && route.params.hasFailed) {
        navigationRef.goBack();
      }
    }

    const subscriptions = [
      navigationRef.addListener('ready', importNextItem),
      navigationRef.addListener('state', importNextItem),
      library.subscribe(importNextItem),
      incomingShare.subscribe(item => {
        pendingItems.push(item);
        dismissImportError();
        importNextItem();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [incomingShare, library, navigationRef]);
}
