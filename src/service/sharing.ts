import type {Unsubscribe} from './device';
import type {AppFile, ExternalFile} from './files';

export type IncomingItem = {kind: 'file'; file: ExternalFile} | {kind: 'text'; text: string};

export interface IncomingShareService {
  /** Delivers each shared item once, including the one that launched the app. */
  subscribe(listener: (item: IncomingItem) => void): Unsubscribe;
}

export interface OutgoingShareService {
  /** Opens the system share sheet. Resolves when it closes, also after a dismissal. */
  sharePdf(file: AppFile): Promise<void>;
}
