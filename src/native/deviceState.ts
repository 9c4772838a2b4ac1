import NetInfo from '@react-native-community/netinfo';
import {AppState, Dimensions} from 'react-native';
import {getCountry, getLocales} from 'react-native-localize';
import {createStore} from 'zustand/vanilla';
import type {DeviceLocale, Observable} from '../service/device';

/** `watch` runs once and lasts as long as the app. Subscribers hear only of a changed value. */
function createObservable<Value>(
  initialValue: Value,
  watch: (setValue: (value: Value) => void) => void,
): Observable<Value> {
  const store = createStore(() => initialValue);
  watch(value => store.setState(value, true));
  return {getValue: store.getState, subscribe: listener => store.subscribe(() => listener())};
}

export function observeIsOnline(): Observable<boolean> {
  // By default, NetInfo requests a Google URL every 60 s on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // An unknown state counts as online, so that the Paywall does not report a false outage.
  return createObservable<boolean>(true, setValue =>
    NetInfo.addEventListener(({isConnected}) => setValue(isConnected !== false)),
  );
}

export function observeIsForeground(): Observable<boolean> {
  return createObservable(AppState.currentState === 'active', setValue =>
    AppState.addEventListener('change', state => setValue(state === 'active')),
  );
}

export function observeTextScale(): Observable<number> {
  const readTextScale = () => Dimensions.get('window').fontScale;
  return createObservable(readTextScale(), setValue =>
    Dimensions.addEventListener('change', () => setValue(readTextScale())),
  );
}

function readLocale(): DeviceLocale {
  return {languageTags: getLocales().map(locale => locale.languageTag), regionCode: getCountry()};
}

/** react-native-localize has no change event, and the user changes the locale in another app. */
export function observeLocale(): Observable<DeviceLocale> {
  let currentLocale = readLocale();
  return createObservable(currentLocale, setValue =>
    AppState.addEventListener('change', () => {
      const locale = readLocale();
      if (JSON.stringify(locale) !== JSON.stringify(currentLocale)) {
        currentLocale = locale;
        setValue(locale);
      }
    }),
  );
}
