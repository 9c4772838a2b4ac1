import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useStore} from 'zustand';
import type {LoadedDocument} from '../../../component/DocumentLoader';
import {usePositionSaver} from '../../../component/hooks/usePositionSaver';
import type {ReadingPosition} from '../../../domain/document';
import {useStores} from '../../../store/AppContext';
import {createBookmarkStore} from '../domain/createBookmarkStore';
import {createReaderStore} from '../domain/createReaderStore';
import type {ReaderSession} from './ReaderContext';

const DOCUMENT_START = {blockIndex: 0, wordIndex: 0};
const WORD_HIGHLIGHT_MS = 3_000;

/** Creates the Reader's stores and keeps them in step with the library. */
export function useNewReaderSession({document, content, onLoadError}: LoadedDocument) {
  const navigation = useNavigation();
  const {library} = useStores();
  const documentId = document.id;
  const savePosition = usePositionSaver(documentId);

  const session = useMemo((): ReaderSession => {
    const {loadBookmarks, saveBookmarks} = library.getState();
    return {
      content,
      reader: createReaderStore({content, savePosition, onLoadError}),
      bookmarks: createBookmarkStore({
        loadBookmarks: () => loadBookmarks(documentId),
        saveBookmarks: bookmarks => saveBookmarks(documentId, bookmarks),
      }),
      startSpeedReading(wordIndex) {
        savePosition.flush();
        navigation.navigate('Rsvp', {documentId, wordIndex});
      },
    };
  }, [content, documentId, library, navigation, onLoadError, savePosition]);
  const {reader, bookmarks} = session;

  useEffect(() => {
    const {positions, markOpened} = library.getState();
    void reader.getState().restore(positions[documentId] ?? DOCUMENT_START);
    void bookmarks.getState().load();
    // Only the Library's order depends on this write, so a failure must not interrupt reading.
    markOpened(documentId).catch(() => {});
  }, [bookmarks, documentId, library, reader]);

  const stateAtBlur = useRef<{position: ReadingPosition | undefined} | null>(null);
  useFocusEffect(
    useCallback(() => {
      const getStoredPosition = () => library.getState().positions[documentId];
      const position = getStoredPosition();
      if (position && stateAtBlur.current && position !== stateAtBlur.current.position) {
        void reader.getState().restore(position, {isHighlighted: true});
      }
      return () => {
        savePosition.flush();
        stateAtBlur.current = {position: getStoredPosition()};
      };
    }, [documentId, library, reader, savePosition]),
  );

  const highlight = useStore(reader, state => state.highlight);
  useEffect(() => {
    if (highlight?.kind === 'word') {
      const timer = setTimeout(reader.getState().clearHighlight, WORD_HIGHLIGHT_MS);
      return () => clearTimeout(timer);
    }
  }, [highlight, reader]);

  return session;
}
