import {CharacterClass, getCharacterClass, skipExtenders} from './characterClass';
import {scanWords} from './scanWords';
import type {Word} from './tokenizer';

const {LETTER, HAN, HIRAGANA} = CharacterClass;

/**
 * The bionic formula, for an `intensity` from 0 to 100. Above 0 it gives at least one letter,
 * and exactly one for a word of one or two, as Chinese requires.
 */
export function getBoldCount(letterCount: number, intensity: number): number {
  return Math.ceil((letterCount * intensity) / 200);
}

function findPrefixEnd(
  text: string,
  coreStart: number,
  coreEnd: number,
  letterCount: number,
  intensity: number,
): number {
  let remainingCount = getBoldCount(letterCount, intensity);
  const hasOnlySingleUnitLetters = coreEnd - coreStart === letterCount;
  if (hasOnlySingleUnitLetters) {
    return coreStart + remainingCount;
  }
  let index = coreStart;
  while (remainingCount > 0 && index < coreEnd) {
    const characterClass = getCharacterClass(text, index);
    if (characterClass === LETTER || characterClass === HAN || characterClass === HIRAGANA) {
      remainingCount--;
    }
    index = skipExtenders(text, index + 1);
  }
  return index;
}

/** Returns the end of the bold prefix, which starts at `word.coreStart`. */
export function getPrefixEnd(text: string, word: Word, intensity: number): number {
  return findPrefixEnd(text, word.coreStart, word.coreEnd, word.letterCount, intensity);
}

/**
 * Splits `text` into an odd number of runs that join to `text`. A run at an even index is plain
 * and may be empty. The run at index `2 * i + 1` is the bold prefix of word `i`. At `intensity`
 * 0 there is one plain run.
 */
export function splitEmphasis(text: string, intensity: number): string[] {
  if (intensity === 0) {
    return [text];
  }
  const runs: string[] = [];
  let plainStart = 0;
  scanWords(text, (coreStart, coreEnd, letterCount) => {
    const prefixEnd = findPrefixEnd(text, coreStart, coreEnd, letterCount, intensity);
    runs.push(text.slice(plainStart, coreStart), text.slice(coreStart, prefixEnd));
    plainStart = prefixEnd;
  });
  runs.push(text.slice(plainStart));
  return runs;
}
