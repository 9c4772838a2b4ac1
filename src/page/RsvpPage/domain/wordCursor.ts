import type {DocumentBlock} from '../../../domain/document';
import type {DocumentContent} from '../../../domain/documentContent';
import {clampWordIndex} from '../../../domain/position';
import {tokenizeWords, type Word} from '../../../domain/text/tokenizer';

/** One word of a document, with its tokenized block. */
export interface WordCursor {
  block: DocumentBlock;
  words: Word[];
  /** An index into `words`. */
  wordOffset: number;
}

export type WordSource = Pick<DocumentContent, 'wordCount' | 'loadBlockAtWord'>;

export const getWordIndex = ({block, wordOffset}: WordCursor) => block.firstWordIndex + wordOffset;

export const getWord = ({words, wordOffset}: WordCursor) => words[wordOffset]!;

/** Clamps `wordIndex` to the document, which must have a word. */
export async function loadCursor(source: WordSource, wordIndex: number): Promise<WordCursor> {
  const clampedIndex = clampWordIndex(wordIndex, source.wordCount);
  const block = await source.loadBlockAtWord(clampedIndex);
  const words = tokenizeWords(block.text);
  return {
    block,
    words,
    wordOffset: clampWordIndex(clampedIndex - block.firstWordIndex, words.length),
  };
}

/** Reuses the tokenized block of `cursor` if `wordIndex` lies in it. */
export async function moveCursor(
  source: WordSource,
  cursor: WordCursor,
  wordIndex: number,
): Promise<WordCursor> {
  const wordOffset = wordIndex - cursor.block.firstWordIndex;
  return wordOffset >= 0 && wordOffset < cursor.words.length
    ? {...cursor, wordOffset}
    : loadCursor(source, wordIndex);
}
