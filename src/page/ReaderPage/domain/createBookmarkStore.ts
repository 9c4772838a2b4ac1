import {createStore} from 'zustand';
import type {Bookmark} from '../../../domain/document';
import {createSerialQueue} from '../../../domain/serialQueue';

export interface BookmarkState {
  status: 'loading' | 'ready' | 'failed';
  /** Sorted by `wordIndex`. */
  bookmarks: Bookmark[];
  load(): Promise<void>;
  /** Rejects, and changes nothing, if storage fails. */
  add(bookmark: Bookmark): Promise<void>;
  /** Rejects, and changes nothing, if storage fails. */
  remove(isRemoved: (bookmark: Bookmark) => boolean): Promise<void>;
}

interface BookmarkStorage {
  loadBookmarks(): Promise<Bookmark[]>;
  saveBookmarks(bookmarks: Bookmark[]): Promise<void>;
}

export type BookmarkStore = ReturnType<typeof createBookmarkStore>;

export function createBookmarkStore({loadBookmarks, saveBookmarks}: BookmarkStorage) {
  const enqueue = createSerialQueue();

  return createStore<BookmarkState>()(set => {
    /** Starts from the stored list, so that a failed load never leads to overwriting it. */
    function updateBookmarks(update: (bookmarks: Bookmark[]) => Bookmark[]): Promise<void> {
      return enqueue(async () => {
        const bookmarks = update(await loadBookmarks());
        await saveBookmarks(bookmarks);
        set({status: 'ready', bookmarks});
      });
    }

    return {
      status: 'loading',
      bookmarks: [],

      load: () =>
        enqueue(async () => {
          try {
            set({status: 'ready', bookmarks: await loadBookmarks()});
          } catch {
            set({status: 'failed'});
          }
        }),

      add: bookmark =>
        updateBookmarks(bookmarks =>
          [...bookmarks.filter(({wordIndex}) => wordIndex !== bookmark.wordIndex), bookmark].sort(
            (first, second) => first.wordIndex - second.wordIndex,
          ),
        ),

      remove: isRemoved =>
        updateBookmarks(bookmarks => bookmarks.filter(bookmark => !isRemoved(bookmark))),
    };
  });
}
