import {createFakeIncomingShare} from '../../dev/fakes/createFakeIncomingShare';
import {createObservable} from '../../dev/fakes/createObservable';
import {systemClock} from '../../src/native/systemClock';
import {MemoryDevice} from './MemoryDevice';

const INACTIVE_ENTITLEMENT = {id: 'no_ads', active: false, productType: null, expiresAt: null};

/** Returns `Services` plus the `device` behind its storage and files. */
export function createTestServices({device = new MemoryDevice(), ...overrides} = {}) {
  return {
    device,
    storage: device.storage,
    files: device.files,
    picker: {pickFile: jest.fn(async () => null)},
    incomingShare: createFakeIncomingShare(),
    outgoingShare: {sharePdf: jest.fn(async () => {})},
    pdfRenderer: {renderPdf: jest.fn(), readFontBase64: jest.fn(async () => '')},
    billing: {
      getEntitlement: async () => INACTIVE_ENTITLEMENT,
      onEntitlementChanged: () => () => {},
    },
    ads: null,
    clock: systemClock,
    clipboard: {readText: jest.fn(async () => ''), writeText: jest.fn()},
    keepAwake: {setKeepAwake: jest.fn()},
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    locale: createObservable({languageTags: ['en-US'], regionCode: 'US'}),
    textScale: createObservable(1),
    ...overrides,
  };
}
