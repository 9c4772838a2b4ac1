import type {TextRange} from '../../../component/BionicText';
import type {DocumentBlock} from '../../../domain/document';
import type {TextLocation} from '../../../domain/documentContent';
import {findIndexByWord} from '../../../domain/position';
import {tokenizeWords} from '../../../domain/text/tokenizer';

/** A word with its block. `range` is the word's core or a search match, within `block.text`. */
export interface ReaderPosition {
  block: DocumentBlock;
  wordIndex: number;
  range: TextRange;
}

export function getBlockStart(block: DocumentBlock): ReaderPosition {
  return getPositionAtWord(block, block.firstWordIndex);
}

/** Clamps `wordIndex` to the words of `block`, which may have none. */
export function getPositionAtWord(block: DocumentBlock, wordIndex: number): ReaderPosition {
  const words = tokenizeWords(block.text);
  const wordOffset = Math.max(0, Math.min(wordIndex - block.firstWordIndex, words.length - 1));
  const word = words[wordOffset];
  return {
    block,
    wordIndex: block.firstWordIndex + wordOffset,
    range: {start: word?.coreStart ?? 0, end: word?.coreEnd ?? 0},
  };
}

export function getPositionAtRange(block: DocumentBlock, range: TextRange): ReaderPosition {
  const wordOffset = tokenizeWords(block.text).filter(word => word.start <= range.start).length - 1;
  return {block, wordIndex: block.firstWordIndex + Math.max(0, wordOffset), range};
}

export function containsWord(block: DocumentBlock, wordIndex: number): boolean {
  const wordOffset = wordIndex - block.firstWordIndex;
  // The length test spares tokenizing all but the nearest blocks.
  return (
    wordOffset >= 0 &&
    wordOffset < block.text.length &&
    wordOffset < tokenizeWords(block.text).length
  );
}

/** Returns the index of the last of the sorted `locations` at or before the block, or -1. */
export function findIndexByBlock(
  locations: readonly TextLocation[],
  {index: blockIndex, firstWordIndex}: Pick<DocumentBlock, 'index' | 'firstWordIndex'>,
): number {
  let index = findIndexByWord(locations, firstWordIndex);
  // A block without words shares its `firstWordIndex` with the blocks after it.
  while (index >= 0 && locations[index]!.blockIndex > blockIndex) {
    index -= 1;
  }
  return index;
}
