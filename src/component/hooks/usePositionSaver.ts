import {useNavigation} from '@react-navigation/native';
import throttle from 'lodash.throttle';
import {useEffect, useMemo} from 'react';
import {useServices, useStores} from '../../store/AppContext';
import type {WordLocation} from '../../store/libraryStore';

const SAVE_INTERVAL_MS = 1_000;

/**
 * Returns a function that saves the position at most once a second. The last value is also saved
 * when the screen is left or the app goes to the background, and by its `flush` method.
 */
export function usePositionSaver(documentId: string) {
  const navigation = useNavigation();
  const {isForeground} = useServices();
  const {library, showSaveError} = useStores();

  const savePosition = useMemo(() => {
    let hasShownError = false;
    function showErrorOnce(error: unknown): void {
      if (!hasShownError) {
        hasShownError = true;
        showSaveError(error);
      }
    }
    return throttle((location: WordLocation) => {
      library.getState().savePosition(documentId, location).catch(showErrorOnce);
    }, SAVE_INTERVAL_MS);
  }, [documentId, library, showSaveError]);

  useEffect(() => {
    const flush = () => savePosition.flush();
    const subscriptions = [
      isForeground.subscribe(flush),
      navigation.addListener('blur', flush),
      navigation.addListener('beforeRemove', flush),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      flush();
    };
  }, [isForeground, navigation, savePosition]);

  return savePosition;
}
