import {CharacterClass, getCharacterClass} from '../domain/text/characterClass';
import {isSentenceEnd} from '../domain/text/sentenceEnd';
import {tokenizeWords} from '../domain/text/tokenizer';
import {truncateText} from '../domain/truncateText';

/** Reaches the start of the word after the limit, which decides whether a sentence ends there. */
const LOOKAHEAD_CHAR_COUNT = 32;
/** Bounds the search for a character boundary in a run of combining marks. */
const MAX_EXTENDER_COUNT = 32;

function findLastSentenceEnd(text: string, maxLength: number): number {
  const prefix = text.slice(0, maxLength + LOOKAHEAD_CHAR_COUNT);
  const words = tokenizeWords(prefix);
  for (let wordOffset = words.length - 2; wordOffset >= 0; wordOffset--) {
    const {end} = words[wordOffset]!;
    if (end <= maxLength && isSentenceEnd(prefix, words, wordOffset)) {
      return end;
    }
  }
  return 0;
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
