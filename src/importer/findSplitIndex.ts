import {CharacterClass, getCharacterClass} from '../domain/text/characterClass';
import {isSentenceEnd} from '../domain/text/sentenceEnd';
import {tokenizeWords} from '../domain/text/tokenizer';
import {SENTENCE_MARKS} from '../domain/text/wordDuration';
import {truncateText} from '../domain/truncateText';

const SENTENCE_MARK_PATTERN = new RegExp(`[${SENTENCE_MARKS}]`);
/** The search goes backward in ranges of this length, so it rarely tokenizes more than one. */
const RANGE_CHAR_COUNT = 256;
/** The words just outside a range decide whether a sentence ends at its edges. */
const CONTEXT_CHAR_COUNT = 32;
/** Bounds the search for a character boundary in a run of combining marks. */
const MAX_EXTENDER_COUNT = 32;

/** Returns the last sentence end in (`rangeStart`, `rangeEnd`], or 0. */
function findSentenceEndInRange(text: string, rangeStart: number, rangeEnd: number): number {
  const excerptStart = Math.max(0, rangeStart - CONTEXT_CHAR_COUNT);
  const excerpt = text.slice(excerptStart, rangeEnd + CONTEXT_CHAR_COUNT);
  const words = SENTENCE_MARK_PATTERN.test(excerpt) ? tokenizeWords(excerpt) : [];
  for (let wordOffset = words.length - 2; wordOffset >= 0; wordOffset--) {
    const end = excerptStart + words[wordOffset]!.end;
    if (end > rangeStart && end <= rangeEnd && isSentenceEnd(excerpt, words, wordOffset)) {
      return end;
    }
  }
  return 0;
}

function findLastSentenceEnd(text: string, maxLength: number): number {
  let sentenceEnd = 0;
  for (let rangeEnd = maxLength; rangeEnd > 0 && sentenceEnd === 0; rangeEnd -= RANGE_CHAR_COUNT) {
    sentenceEnd = findSentenceEndInRange(text, rangeEnd - RANGE_CHAR_COUNT, rangeEnd);
  }
  return sentenceEnd;
}

/** Returns the last index up to `maxLength` that is not inside a character or a surrogate pair. */
export function findCharacterBoundary(text: string, maxLength: number): number {
  for (let index = maxLength; index >= Math.max(0, maxLength - MAX_EXTENDER_COUNT); index--) {
    if (getCharacterClass(text, index) !== CharacterClass.EXTENDER) {
      return index;
    }
  }
  return truncateText(text, maxLength).length;
}

/** Returns where to cut `text` to `maxLength`: at a sentence end, else a space, else the limit. */
export function findSplitIndex(text: string, maxLength: number): number {
  return (
    findLastSentenceEnd(text, maxLength) ||
    Math.max(0, text.lastIndexOf(' ', maxLength)) ||
    findCharacterBoundary(text, maxLength)
  );
}
