import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'zustand';
import type {SheetAction} from '../../../component/ActionSheet';
import type {DocumentBlock} from '../../../domain/document';
import {clampWordIndex} from '../../../domain/position';
import {useServices, useShowToast, useStores} from '../../../store/AppContext';
import {containsWord} from '../domain/readerPosition';
import {useReaderSession} from './ReaderContext';

/** A block has at most one bookmark. `toggleBookmark` adds it at `wordIndex`. */
export function useBookmarkToggle(block: DocumentBlock, wordIndex = block.firstWordIndex) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const {showSaveError} = useStores();
  const {bookmarks, content} = useReaderSession();
  const bookmarkIndex = clampWordIndex(wordIndex, content.wordCount);
  const isInBlock = (bookmark: {wordIndex: number}) =>
    bookmark.wordIndex === bookmarkIndex || containsWord(block, bookmark.wordIndex);
  const isBookmarked = useStore(bookmarks, state => state.bookmarks.some(isInBlock));

  function toggleBookmark(): void {
    const {add, remove} = bookmarks.getState();
    const createdAt = new Date(clock.getEpochMs()).toISOString();
    const update = isBookmarked ? remove(isInBlock) : add({wordIndex: bookmarkIndex, createdAt});
    const message = t(isBookmarked ? 'reader.bookmarks.removed' : 'reader.bookmarks.added');
    update.then(() => AccessibilityInfo.announceForAccessibility(message), showSaveError);
  }

  const label = t(isBookmarked ? 'reader.bookmarks.remove' : 'reader.bookmarks.add');
  return {isBookmarked, label, toggleBookmark};
}

/** What a long press offers for `block`, and a screen reader as its custom actions. */
export function useBlockActions(block: DocumentBlock) {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const showToast = useShowToast();
  const {startSpeedReading} = useReaderSession();
  const {isBookmarked, label, toggleBookmark} = useBookmarkToggle(block);

  const actions: SheetAction[] = [
    {
      label: t('reader.speedReadFromHere'),
      icon: 'play-circle-outline',
      onSelect: () => startSpeedReading(block.firstWordIndex),
    },
    {
      label: t('reader.copy'),
      icon: 'content-copy',
      onSelect: () => {
        clipboard.writeText(block.text);
        showToast(t('reader.copied'));
      },
    },
    {label, icon: isBookmarked ? 'bookmark' : 'bookmark-outline', onSelect: toggleBookmark},
  ];
  return {actions, isBookmarked};
}
