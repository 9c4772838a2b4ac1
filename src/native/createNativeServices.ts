import type {BillingService} from '../service/billing';
import type {Services} from '../service/services';
import {createStoreBilling} from './billing/createStoreBilling';
import {clipboard} from './clipboard';
import {createKeyValueStorage} from './createKeyValueStorage';
import {observeIsForeground, observeIsOnline, observeLocale, observeTextScale} from './deviceState';
import {filePicker} from './files/filePicker';
import {fileService} from './files/fileService';
import {createIncomingShare} from './incomingShare/createIncomingShare';
import {keepAwake} from './keepAwake';
import {outgoingShare} from './outgoingShare';
import {deleteTemporaryPdfs, pdfRenderer} from './pdfRenderer';
import {systemClock} from './systemClock';

/** Call it once: the adapters' listeners last as long as the app. */
export function createNativeServices(billing: BillingService = createStoreBilling()): Services {
  void deleteTemporaryPdfs();
  return {
    storage: createKeyValueStorage(),
    files: fileService,
    picker: filePicker,
    incomingShare: createIncomingShare(),
    outgoingShare,
    pdfRenderer,
    billing,
    ads: null,
    clock: systemClock,
    clipboard,
    keepAwake,
    isOnline: observeIsOnline(),
    isForeground: observeIsForeground(),
    locale: observeLocale(),
    textScale: observeTextScale(),
  };
}
