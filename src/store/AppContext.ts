import {createContext, useContext, useSyncExternalStore} from 'react';
import {useStore} from 'zustand';
import type {Observable} from '../service/device';
import type {Services} from '../service/services';
import type {Stores} from './createStores';
import type {LibraryState} from './libraryStore';
import type {SettingsState} from './settingsStore';

export const AppContext = createContext<{services: Services; stores: Stores} | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (context === null) {
    throw new Error('useAppContext requires an AppContext provider');
  }
  return context;
}

export const useServices = (): Services => useAppContext().services;

export const useStores = (): Stores => useAppContext().stores;

export function useSettings<Selected>(selector: (state: SettingsState) => Selected): Selected {
  return useStore(useStores().settings, selector);
}

export function useLibrary<Selected>(selector: (state: LibraryState) => Selected): Selected {
  return useStore(useStores().library, selector);
}

export function useShowToast(): (message: string) => void {
  return useStore(useStores().toasts, state => state.showToast);
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
