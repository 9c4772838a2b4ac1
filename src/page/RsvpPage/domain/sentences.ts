import {isSentenceEnd} from '../../../domain/text/sentenceEnd';
import type {WordCursor} from './wordCursor';

/** Offsets into `WordCursor.words`. `end` is exclusive. */
export interface WordRange {
  start: number;
  end: number;
}

/** Returns the sentence around the cursor. A sentence never crosses a block boundary. */
export function findSentence({block: {text}, words, wordOffset}: WordCursor): WordRange {
  let start = wordOffset;
  while (start > 0 && !isSentenceEnd(text, words, start - 1)) {
    start -= 1;
  }
  let last = wordOffset;
  while (!isSentenceEnd(text, words, last)) {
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
