import {EventEmitter} from 'node:events';
import type {AppStateStatus} from 'react-native';
import type {SharedPayload} from '../../../src/native/specs/NativeIncomingShareAndroid';
import {createFakeDatabase} from './createFakeDatabase';
import {createFakeFileSystem, type PhonePlatform} from './createFakeFileSystem';

export const PLATFORMS: PhonePlatform[] = ['ios', 'android'];

export type FakePhone = ReturnType<typeof installFakePhone>;

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Resets the module registry and replaces only the native modules, so each library's own JavaScript
 * runs. Load the code under test with `require` afterwards.
 */
export function installFakePhone(platform: PhonePlatform) {
  jest.resetModules();
  const {AppState, DeviceEventEmitter, Dimensions, Linking, NativeModules, Platform} =
    require('react-native') as typeof import('react-native');
  // Jest resolves the iOS variant of every React Native file.
  Object.assign(Platform, {
    OS: platform,
    select: (values: Record<string, unknown>) =>
      values[platform] ?? values.native ?? values.default,
  });

  const events = new EventEmitter();
  function addEventListener<Argument>(name: string, listener: (argument: Argument) => void) {
    events.on(name, listener);
    return {remove: () => events.off(name, listener)};
  }
  Object.assign(AppState, {addEventListener, currentState: 'active'});
  Object.assign(Linking, {addEventListener});
  const getInitialUrl = jest.mocked(Linking.getInitialURL).mockResolvedValue(null);

  const fileSystem = createFakeFileSystem(platform);
  const pendingIntents: SharedPayload[] = [];
  const emitterMethods = {addListener: jest.fn(), removeListeners: jest.fn()};
  const modules = {
    ReactNativeFs: fileSystem.nativeModule,
    RNAsyncStorage: createFakeDatabase(),
    RNDocumentPicker: {pick: jest.fn()},
    HtmlToPdf: {convert: jest.fn()},
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn().mockResolvedValue({success: true, message: 'OK'}),
    },
    RNCClipboard: {...emitterMethods, getString: jest.fn(), setString: jest.fn()},
    ReactNativeKCKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
    RNCNetInfo: {
      ...emitterMethods,
      configure: jest.fn(),
      getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}}),
    },
    RNLocalize: {
      getCountry: jest.fn(() => 'US'),
      getLocales: jest.fn(() => [{languageTag: 'en-US'}]),
    },
    IncomingShareAndroid:
      platform === 'android' ? {takePayloads: async () => pendingIntents.splice(0)} : undefined,
  };
  Object.assign(NativeModules, modules);

  function setAppState(state: AppStateStatus) {
    AppState.currentState = state;
    events.emit('change', state);
  }

  return {
    modules,
    fileSystem,
    setAppState,
    setConnected: (isConnected: boolean | null) =>
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {isConnected, details: null}),
    setFontScale: (fontScale: number) =>
      Dimensions.set({window: {...Dimensions.get('window'), fontScale}}),
    setLaunchUrl: (url: string) => getInitialUrl.mockResolvedValue(url),
    openUrl: (url: string) => events.emit('url', {url}),
    /** Android pauses the activity, delivers the intent and resumes the activity. */
    sendIntent(payload: SharedPayload) {
      setAppState('background');
      pendingIntents.push(payload);
      setAppState('active');
    },
  };
}
