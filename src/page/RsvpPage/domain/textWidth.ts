import {fontFamily} from '../../../design-system/tokens';

const NARROW_PATTERN = /[fijltI .,:;!'’()-]/;
const WIDE_PATTERN = /[mwMW]/;
const LOWER_CASE_PATTERN = /[a-z0-9ß-ÿ?"“”«»]/;
/** Capitals, extended Latin, Greek, Cyrillic, Hebrew and Arabic. */
const ALPHABETIC_PATTERN = /[A-ZÀ-\u06ff]/;

/** The widest bold glyph of each class, in em. */
const SERIF_WIDTHS = {narrow: 0.44, lowerCase: 0.69, alphabetic: 0.85, wide: 1.11};
const DYSLEXIA_WIDTHS = {narrow: 0.79, lowerCase: 0.98, alphabetic: 1.19, wide: 1.42};

function getWidthClass(character: string): keyof typeof SERIF_WIDTHS {
  if (NARROW_PATTERN.test(character)) {
    return 'narrow';
  }
  if (WIDE_PATTERN.test(character)) {
    return 'wide';
  }
  if (LOWER_CASE_PATTERN.test(character)) {
    return 'lowerCase';
  }
  return ALPHABETIC_PATTERN.test(character) ? 'alphabetic' : 'wide';
}

/**
 * Returns an upper estimate of the width of `text`, in em. A real measurement arrives a frame
 * after the text, which is too late at 60 ms a word.
 */
export function estimateWidthEm(text: string, family: string, letterSpacingEm: number): number {
  const widths = family === fontFamily.dyslexia ? DYSLEXIA_WIDTHS : SERIF_WIDTHS;
  return [...text].reduce(
    (sum, character) => sum + widths[getWidthClass(character)] + letterSpacingEm,
    0,
  );
}
