import type {IncomingItem, IncomingShareService} from '../../service/sharing';
import NativeIncomingShareAndroid from '../specs/NativeIncomingShareAndroid';
import {watchAndroidIntents} from './watchAndroidIntents';
import {watchIosUrls} from './watchIosUrls';

/** Listens from creation on, and holds the items that arrive while there is no subscriber. */
export function createIncomingShare(): IncomingShareService {
  const listeners = new Set<(item: IncomingItem) => void>();
  const pendingItems: IncomingItem[] = [];

  function deliverItem(item: IncomingItem) {
    if (listeners.size === 0) {
      pendingItems.push(item);
    }
    listeners.forEach(listener => listener(item));
  }

  if (NativeIncomingShareAndroid) {
    watchAndroidIntents(NativeIncomingShareAndroid, deliverItem);
  } else {
    watchIosUrls(deliverItem);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      pendingItems.splice(0).forEach(deliverItem);
      return () => listeners.delete(listener);
    },
  };
}
