import type {Outline, OutlinePage, TextLocation} from '../../../domain/documentContent';
import type {JumpTarget} from './createReaderStore';
import {findIndexByBlock, type ReaderPosition} from './readerPosition';

const DOCUMENT_START: TextLocation = {blockIndex: 0, firstWordIndex: 0};

export function toJumpTarget({blockIndex, firstWordIndex}: TextLocation): JumpTarget {
  return {blockIndex, wordIndex: firstWordIndex};
}

/** Returns the start of the current chapter, or of the one before it when already there. */
export function findPreviousChapter(
  {headings}: Outline,
  {block, wordIndex}: ReaderPosition,
): TextLocation | undefined {
  const isAtBlockStart = wordIndex === block.firstWordIndex;
  if (headings.length === 0 || (block.index === 0 && isAtBlockStart)) {
    return undefined;
  }
  const index = findIndexByBlock(headings, block);
  const isAtHeading = headings[index]?.blockIndex === block.index && isAtBlockStart;
  return headings[isAtHeading ? index - 1 : index] ?? DOCUMENT_START;
}

export function findNextChapter(
  {headings}: Outline,
  {block}: ReaderPosition,
): TextLocation | undefined {
  return headings[findIndexByBlock(headings, block) + 1];
}

/** Returns the page that `text` names. A page on which no block starts leads to the next one. */
export function findPage(pages: OutlinePage[], text: string): OutlinePage | undefined {
  const pageNumber = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return pageNumber < 1 ? undefined : pages.find(page => page.pageNumber >= pageNumber);
}
