import type {AdService} from './ads';
import type {BillingService} from './billing';
import type {ClipboardService, Clock, DeviceLocale, KeepAwakeService, Observable} from './device';
import type {FilePicker, FileService} from './files';
import type {KeyValueStorage} from './keyValueStorage';
import type {PdfRenderer} from './pdfRenderer';
import type {IncomingShareService, OutgoingShareService} from './sharing';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  files: FileService;
  picker: FilePicker;
  incomingShare: IncomingShareService;
  outgoingShare: OutgoingShareService;
  pdfRenderer: PdfRenderer;
  billing: BillingService;
  /** Null when the build has no ad network. */
  ads: AdService | null;
  clock: Clock;
  clipboard: ClipboardService;
  keepAwake: KeepAwakeService;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  locale: Observable<DeviceLocale>;
  /** The system text size as a multiplier. The app applies it to all text itself. */
  textScale: Observable<number>;
}
