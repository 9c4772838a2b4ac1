import {systemClock} from '../../src/native/systemClock';
import type {DeviceLocale, Observable} from '../../src/service/device';
import type {Services} from '../../src/service/services';
import {createFakeIncomingShare} from '../fakes/createFakeIncomingShare';
import {createObservable} from '../fakes/createObservable';
import {browserPicker} from './browserPicker';
import {indexedDbFiles, toExternalFile} from './indexedDbFiles';
import {indexedDbStorage} from './indexedDbStorage';
import {createPreviewStoreServices} from './previewBilling';
import {createPreviewExportServices} from './previewExport';
import {type PreviewOptionName, previewOptions} from './previewOptions';

function observeOption<Value>(
  name: PreviewOptionName,
  parseOption: (text: string) => Value,
): Observable<Value> {
  const observable = createObservable(parseOption(previewOptions.getState()[name]));
  previewOptions.subscribe((options, previousOptions) => {
    if (options[name] !== previousOptions[name]) {
      observable.setValue(parseOption(options[name]));
    }
  });
  return observable;
}

function parseLocale(tag: string): DeviceLocale {
  return {languageTags: [tag], regionCode: new Intl.Locale(tag).maximize().region ?? 'US'};
}

function observeForeground(): Observable<boolean> {
  const isForeground = createObservable(true);
  document.addEventListener('visibilitychange', () => isForeground.setValue(!document.hidden));
  return isForeground;
}

/** Dropping a file on the page stands in for sharing it from another app. */
function createDropShare() {
  const incomingShare = createFakeIncomingShare();
  document.addEventListener('dragover', event => event.preventDefault());
  document.addEventListener('drop', event => {
    for (const file of event.dataTransfer?.files ?? []) {
      event.preventDefault();
      incomingShare.share({kind: 'file', file: toExternalFile(file)});
    }
  });
  return incomingShare;
}

export function createPreviewServices(): Services {
  return {
    storage: indexedDbStorage,
    files: indexedDbFiles,
    picker: browserPicker,
    incomingShare: createDropShare(),
    clock: systemClock,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => void navigator.clipboard.writeText(text),
    },
    keepAwake: {
      setKeepAwake: isEnabled => document.body.toggleAttribute('data-keep-awake', isEnabled),
    },
    isOnline: observeOption('network', text => text === 'online'),
    isForeground: observeForeground(),
    locale: observeOption('locale', parseLocale),
    textScale: observeOption('textScale', Number),
    ...createPreviewStoreServices(),
    ...createPreviewExportServices(),
  };
}
