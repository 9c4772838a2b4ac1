import {hasSentenceMark} from '../../../domain/text/wordDuration';
import type {WordCursor} from './wordCursor';

/** Offsets into `WordCursor.words`. `end` is exclusive. */
export interface WordRange {
  start: number;
  end: number;
}

/** Abbreviations of the app's languages that usually precede a capital letter or a number. */
const ABBREVIATIONS = new Set(
  (
    'mr mrs ms dr prof st jr sr rev hon capt col gen lt sgt mt vs cf fig vol pp approx ' +
    'sra srta dra ud uds vd pág núm hr fr nr bzw ca vgl ggf evtl inkl abb bd str ' +
    'mme mlle mm mgr sig dott avv ing pag adib'
  ).split(' '),
);
/** An initial ("J", the "z" and "B" of "z. B.") or a dotted form ("e.g"). "I" is a pronoun. */
const INITIALS_PATTERN = /^(?!I$)(?:\p{L}{1,2}\.)*[\p{Lu}\p{Ll}]$/u;
const LIST_NUMBER_PATTERN = /^[\d.]+$/;
const LOWER_CASE_PATTERN = /^\p{Ll}/u;

function isSentenceEnd({block: {text}, words}: WordCursor, wordOffset: number): boolean {
  const word = words[wordOffset]!;
  const nextWord = words[wordOffset + 1];
  if (nextWord === undefined) {
    return true;
  }
  if (!hasSentenceMark(text, word) || LOWER_CASE_PATTERN.test(text.charAt(nextWord.coreStart))) {
    return false;
  }
  const core = text.slice(word.coreStart, word.coreEnd);
  const isAbbreviation =
    ABBREVIATIONS.has(core.toLowerCase()) ||
    INITIALS_PATTERN.test(core) ||
    (wordOffset === 0 && LIST_NUMBER_PATTERN.test(core));
  return !(isAbbreviation && text.slice(word.coreEnd, word.end) === '.');
}

/** Returns the sentence around `cursor`. A sentence never crosses a block boundary. */
export function findSentence(cursor: WordCursor): WordRange {
  let start = cursor.wordOffset;
  while (start > 0 && !isSentenceEnd(cursor, start - 1)) {
    start -= 1;
  }
  let last = cursor.wordOffset;
  while (!isSentenceEnd(cursor, last)) {
    last += 1;
  }
  return {start, end: last + 1};
}

/**
 * Cuts `sentence` into parts of at most `maxCharCount` and returns the part with the current word,
 * so that the text stays still while the user steps through it.
 */
export function findVisiblePart(
  {words, wordOffset}: WordCursor,
  sentence: WordRange,
  maxCharCount: number,
): WordRange {
  let start = sentence.start;
  for (let end = start + 1; end < sentence.end; end += 1) {
    if (words[end]!.end - words[start]!.start > maxCharCount) {
      if (end > wordOffset) {
        return {start, end};
      }
      start = end;
    }
  }
  return {start, end: sentence.end};
}
