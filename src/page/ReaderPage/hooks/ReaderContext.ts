import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {DocumentContent} from '../../../domain/documentContent';
import {getPercentage, getProgress} from '../../../domain/position';
import {useFormatters} from '../../../i18n/useFormatters';
import type {BookmarkStore} from '../domain/createBookmarkStore';
import type {ReaderState, ReaderStore} from '../domain/createReaderStore';
import type {ReaderPosition} from '../domain/readerPosition';

export interface ReaderSession {
  content: DocumentContent;
  reader: ReaderStore;
  bookmarks: BookmarkStore;
  /** Opens RSVP at `wordIndex`, or at the current position. */
  startSpeedReading(wordIndex?: number): void;
}

export const ReaderContext = createContext<ReaderSession | null>(null);

export function useReaderSession(): ReaderSession {
  const session = useContext(ReaderContext);
  if (session === null) {
    throw new Error('useReaderSession requires a ReaderContext provider');
  }
  return session;
}

export function useReader<Selected>(selector: (state: ReaderState) => Selected): Selected {
  return useStore(useReaderSession().reader, selector);
}

/** For components that are mounted only once the position is loaded. */
export function usePosition(): ReaderPosition {
  return useReader(state => state.position!);
}

/** Returns a function that formats a word index as a percentage of the document. */
export function useFormatProgress(): (wordIndex: number) => string {
  const {wordCount} = useReaderSession().content;
  const {formatPercentage} = useFormatters();
  return wordIndex => formatPercentage(getPercentage(getProgress(wordIndex, wordCount)));
}
