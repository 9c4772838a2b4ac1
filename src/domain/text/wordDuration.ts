import {skipExtenders} from './characterClass';
import {scanWords} from './scanWords';
import type {Word} from './tokenizer';
import {findWordStart} from './wordBoundary';

const SENTENCE_FACTOR = 2;
const CLAUSE_FACTOR = 1.5;
const LONG_WORD_FACTOR = 1.3;
const MAX_SHORT_WORD_LENGTH = 12;
const SPACE_CODE_UNIT = 0x20;

export const SENTENCE_MARKS = '.!?…‼⁇⁈⁉。．｡！？﹒﹗﹖؟۔।॥';
const CLAUSE_MARKS = ',;:，；：、､﹐﹑﹔﹕،؛';

const PUNCTUATION_FACTORS = new Map([
  ...Array.from(SENTENCE_MARKS, mark => [mark, SENTENCE_FACTOR] as const),
  ...Array.from(CLAUSE_MARKS, mark => [mark, CLAUSE_FACTOR] as const),
]);

export interface WordMeasurement {
  wordCount: number;
  /** Sum of `getDurationFactor` over all words. */
  totalDurationFactor: number;
}

/** The last sentence or clause mark in [`coreEnd`, `end`) decides, so closing quotes are skipped. */
function getPunctuationFactor(text: string, coreEnd: number, end: number): number {
  for (let index = end - 1; index >= coreEnd; index--) {
    const factor = PUNCTUATION_FACTORS.get(text.charAt(index));
    if (factor !== undefined) {
      return factor;
    }
  }
  return 1;
}

function getLengthFactor(text: string, coreStart: number, coreEnd: number): number {
  if (coreEnd - coreStart <= MAX_SHORT_WORD_LENGTH) {
    return 1;
  }
  let index = coreStart;
  for (let count = 0; count < MAX_SHORT_WORD_LENGTH; count++) {
    index = skipExtenders(text, index + 1);
  }
  return index < coreEnd ? LONG_WORD_FACTOR : 1;
}

/** Returns how long RSVP shows `word`, as a multiple of 60000 / wpm milliseconds. */
export function getDurationFactor(text: string, word: Word): number {
  return (
    getLengthFactor(text, word.coreStart, word.coreEnd) *
    getPunctuationFactor(text, word.coreEnd, word.end)
  );
}

/** True if the last mark after `word` can end a sentence. The word may still be an abbreviation. */
export function hasSentenceMark(text: string, word: Word): boolean {
  return getPunctuationFactor(text, word.coreEnd, word.end) === SENTENCE_FACTOR;
}

/** Counts and times the words of `text` without allocating them. */
export function measureWords(text: string): WordMeasurement {
  let wordCount = 0;
  let totalDurationFactor = 0;
  // A word is added once the next one shows where its punctuation ends.
  let pendingFactor = 0;
  let gapStart = 0;
  scanWords(text, (coreStart, coreEnd) => {
    const isGapBlank =
      coreStart === gapStart ||
      (coreStart === gapStart + 1 && text.charCodeAt(gapStart) === SPACE_CODE_UNIT);
    totalDurationFactor += isGapBlank
      ? pendingFactor
      : pendingFactor *
        getPunctuationFactor(text, gapStart, findWordStart(text, gapStart, coreStart));
    wordCount++;
    pendingFactor = getLengthFactor(text, coreStart, coreEnd);
    gapStart = coreEnd;
  });
  totalDurationFactor += pendingFactor * getPunctuationFactor(text, gapStart, text.length);
  return {wordCount, totalDurationFactor};
}
