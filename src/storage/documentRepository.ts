import type {Checkpoint} from '../domain/checkpoint';
import type {Bookmark, Document, ParsedText, ReadingPosition} from '../domain/document';
import {clampWordIndex, findIndexByWord, getProgress} from '../domain/position';
import type {AppFile} from '../service/files';
import type {Services} from '../service/services';
import {getBookmarksKey, getDocumentKey, getPositionKey} from './keys';
import {readOptionalRecord, writeRecords} from './records';
import {bookmarksSchema} from './schemas';
import {getSourceFile} from './sourceFiles';
import {writeContent} from './writeContent';

export interface DocumentRevision {
  document: Document;
  parsedText: ParsedText;
  /** Becomes the source copy. Null keeps the existing one. */
  stagedFile: AppFile | null;
}

function clampPosition(position: ReadingPosition, text: ParsedText): ReadingPosition {
  const wordIndex = clampWordIndex(position.wordIndex, text.wordCount);
  const blockIndex = findIndexByWord(text.blocks, wordIndex);
  return {...position, wordIndex, blockIndex, progress: getProgress(wordIndex, text.wordCount)};
}

function clampBookmarks(bookmarks: Bookmark[], wordCount: number): Bookmark[] {
  return bookmarks
    .map(bookmark => ({...bookmark, wordIndex: clampWordIndex(bookmark.wordIndex, wordCount)}))
    .filter(({wordIndex}, index, clamped) => wordIndex !== clamped[index - 1]?.wordIndex);
}

/** Callers must serialize the writes, and call `removeOrphans` after a revision or a delete. */
export function createDocumentRepository({storage, files}: Pick<Services, 'storage' | 'files'>) {
  async function loadBookmarks(documentId: string): Promise<Bookmark[]> {
    return (await readOptionalRecord(storage, getBookmarksKey(documentId), bookmarksSchema)) ?? [];
  }

  /**
   * The last write switches the document, its position and its bookmarks to the new revision in
   * one transaction, so an interruption leaves the old state whole. Returns the clamped position.
   */
  async function saveRevision(
    {document, parsedText, stagedFile}: DocumentRevision,
    previousPosition: ReadingPosition | undefined,
    checkpoint: Checkpoint,
  ): Promise<ReadingPosition | undefined> {
    if (stagedFile !== null) {
      await files.moveFile(stagedFile, getSourceFile(document));
    }
    await writeContent(storage, document, parsedText, checkpoint);
    const position = previousPosition && clampPosition(previousPosition, parsedText);
    const bookmarks = clampBookmarks(await loadBookmarks(document.id), document.wordCount);
    await checkpoint(1);
    await writeRecords(storage, {
      [getDocumentKey(document.id)]: document,
      ...(position && {[getPositionKey(document.id)]: position}),
      ...(bookmarks.length > 0 && {[getBookmarksKey(document.id)]: bookmarks}),
    });
    return position;
  }

  return {
    loadBookmarks,
    saveRevision,
    saveDocument: (document: Document) =>
      writeRecords(storage, {[getDocumentKey(document.id)]: document}),
    savePosition: (position: ReadingPosition) =>
      writeRecords(storage, {[getPositionKey(position.documentId)]: position}),
    /** `bookmarks` must be sorted by `wordIndex`. */
    saveBookmarks: (documentId: string, bookmarks: Bookmark[]) =>
      writeRecords(storage, {[getBookmarksKey(documentId)]: bookmarks}),
    deleteDocument: (documentId: string) => storage.removeMany([getDocumentKey(documentId)]),
  };
}
