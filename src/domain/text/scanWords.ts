import {CharacterClass, codeUnitClasses, getCharacterClass} from './characterClass';
import {segmentHan} from './segmentHan';

/** The core of a word runs from its first letter or digit to the end of its last. */
export type WordCoreVisitor = (
  coreStart: number,
  coreEnd: number,
  letterCount: number,
  isHan: boolean,
) => void;

const {LETTER, HAN, HIRAGANA, EXTENDER, SPACE, SEPARATOR, HYPHEN} = CharacterClass;

/** Visits the words of the Han run that begins at `runStart`, and returns the end of the last. */
function scanHanRun(text: string, runStart: number, visit: WordCoreVisitor): number {
  let runEnd = runStart;
  let nextClass: number;
  let hasExtender = false;
  do {
    runEnd++;
    nextClass = getCharacterClass(text, runEnd);
    hasExtender ||= nextClass === EXTENDER;
  } while (nextClass === HAN || nextClass === EXTENDER);

  const wordLengths = segmentHan(text, runStart, runEnd);
  let coreEnd = runStart;
  while (coreEnd < runEnd) {
    const coreStart = coreEnd;
    let letterCount = wordLengths[coreStart - runStart]!;
    coreEnd += letterCount;
    if (hasExtender || nextClass === HIRAGANA) {
      let suffixClass = getCharacterClass(text, coreEnd);
      while (suffixClass === EXTENDER || suffixClass === HIRAGANA) {
        letterCount += suffixClass === HIRAGANA ? 1 : 0;
        suffixClass = getCharacterClass(text, ++coreEnd);
      }
    }
    visit(coreStart, coreEnd, letterCount, true);
  }
  return coreEnd;
}

/**
 * Visits each word of `text` in order. This is the one definition of a word:
 * - Whitespace, dashes, `--` and CJK punctuation end a word. Other punctuation does not.
 * - Han text is segmented by dictionary.
 * - Hiragana, which spells Japanese endings and particles, closes the word that it follows.
 */
export function scanWords(text: string, visit: WordCoreVisitor): void {
  // Metro compiles each use of an import to a `require` call, too slow for the loop below.
  const classes = codeUnitClasses;
  const textLength = text.length;
  let coreStart = 0;
  let coreEnd = 0;
  let letterCount = 0;

  for (let index = 0; index < textLength; index++) {
    const characterClass = classes[text.charCodeAt(index)] || getCharacterClass(text, index);
    if (characterClass === LETTER || characterClass === HIRAGANA) {
      if (letterCount++ === 0) {
        coreStart = index;
      }
      coreEnd = index + 1;
      if (characterClass === HIRAGANA && getCharacterClass(text, coreEnd) === LETTER) {
        visit(coreStart, coreEnd, letterCount, false);
        letterCount = 0;
      }
    } else if (
      characterClass === SPACE ||
      characterClass === SEPARATOR ||
      characterClass === HAN ||
      (characterClass === HYPHEN && text[index + 1] === '-')
    ) {
      if (letterCount > 0) {
        visit(coreStart, coreEnd, letterCount, false);
        letterCount = 0;
      }
      if (characterClass === HAN) {
        index = scanHanRun(text, index, visit) - 1;
      }
    } else if (characterClass === EXTENDER && coreEnd === index) {
      coreEnd++;
    }
  }
  if (letterCount > 0) {
    visit(coreStart, coreEnd, letterCount, false);
  }
}
