import {CharacterClass, getCharacterClass} from './characterClass';
import {scanWords} from './scanWords';
import {findWordStart} from './wordBoundary';

/** Offsets are UTF-16 indexes into the tokenized text, and ends are exclusive. */
export interface Word {
  /** With `end`, what RSVP shows: the core with its attached and free-standing punctuation. */
  start: number;
  end: number;
  /** With `coreEnd`, the range from the first letter or digit to the end of the last. */
  coreStart: number;
  coreEnd: number;
  /** Letters and digits only. */
  letterCount: number;
  isHan: boolean;
}

function skipSpaces(text: string, index: number): number {
  let end = index;
  while (end < text.length && getCharacterClass(text, end) === CharacterClass.SPACE) {
    end++;
  }
  return end;
}

function skipSpacesBackward(text: string, index: number): number {
  let start = index;
  while (start > 0 && getCharacterClass(text, start - 1) === CharacterClass.SPACE) {
    start--;
  }
  return start;
}

/** If `text` has any word, each of its visible characters belongs to exactly one. */
export function tokenizeWords(text: string): Word[] {
  const words: Word[] = [];
  const textEnd = skipSpacesBackward(text, text.length);
  let previousWord: Word | undefined;
  scanWords(text, (coreStart, coreEnd, letterCount, isHan) => {
    const start = previousWord
      ? findWordStart(text, previousWord.coreEnd, coreStart)
      : skipSpaces(text, 0);
    if (previousWord) {
      previousWord.end = skipSpacesBackward(text, start);
    }
    previousWord = {start, end: textEnd, coreStart, coreEnd, letterCount, isHan};
    words.push(previousWord);
  });
  return words;
}
