import type {NavigatorScreenParams} from '@react-navigation/native';
import type {Draft} from '../domain/draft';
import type {ImportRequest} from '../page/ImportPage/domain/runImport';

export type TabParamList = {
  Library: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The screen sets `hasFailed` while it shows an error. */
  Import: {request: ImportRequest; hasFailed?: boolean};
  /** Without params the Editor starts a new text. */
  Editor: {documentId?: string; recoveredDraft?: Draft} | undefined;
  Reader: {documentId: string};
  /** Without `wordIndex` RSVP starts at the saved position. */
  Rsvp: {documentId: string; wordIndex?: number};
  Export: {documentId: string};
  Paywall: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
