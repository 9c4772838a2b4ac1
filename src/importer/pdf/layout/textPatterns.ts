import {endsSentence as endsInStop, isWideChar, startsLowerCase} from '../../shared/characters';

export const CELL_SEPARATOR = ' · ';

/** Word processors take their bullets from symbol fonts, in the private use area. */
const BULLET = /^[•◦▪▫‣⁃●○■□◆◇❖►▶▸➢➤✓✔·∙\uf000-\uf0ff] ?/;
/** These also occur at the start of a wrapped line. */
const TEXT_BULLET = /^[-–*∗] (?=[^*∗])/;
const ITEM_NUMBER =
  /^(?:(?:\d{1,3}[.)]|\(?(?:[a-z]|[ivx]{2,4})\)|(?:[a-z]|[ivx]{2,4})\.|\(\d{1,3}\)|\[\d{1,3}\]) |\d{1,3}、)/;
const ITEM_LABEL =
  /^(?:[^A-Za-z\d]|\(?[\dA-Za-z]{1,4}[.)]|\[[^ \]]+\]|[\dA-Z]{1,2}(?:\.\d+)+\.?|\d{1,2})$/;
const CAPTION_LABEL =
  /^(?:fig(?:ur[ea]|\.)|tab(?:le(?:au)?|ell[ea]|la|\.)|taula|abb(?:ildung|\.)|listing|algorithm|exhibit|plate|[图圖表]) ?[\dIVX]+(?:[.–-]\d+)*(?:[.:：]| [A-Z:–—\u4e00-\u9fff]|$)/i;
const CAPITALIZED_TITLE = /^(?:[IVX]{1,5}\.|\d{1,2}\.?) [A-ZÀ-Þ][A-ZÀ-Þ ,:&'’()/–-]{2,}[A-ZÀ-Þ)?]$/;
const ALPHABETIC = '[A-Za-zÀ-ÖØ-öø-ɏͰ-ῼ]';
const CJK = '[\u3040-\ud7af]';
const LETTER = new RegExp(`${ALPHABETIC}|${CJK}`);
const LETTERS = new RegExp(LETTER, 'g');
const WORD = new RegExp(`${ALPHABETIC}{2}|${CJK}`);
const CASELESS_LETTER = /^[\u05d0-\u1cff\uac00-\ud7af]/;
const FOUR_WORDS = /(?:[a-z]+,? ){3}[a-z]/;
const CODE_SYMBOL = /[={}<>_$#|\\]|\w\(|\/[/*] |[;:]$/;
const SPACES = / /g;
const MAX_SENTENCE_END_LENGTH = 6;
/** The share of lines that start inside a sentence, above which the lines are running text. */
const MIN_PROSE_SHARE = 0.4;

/** Unlike in plain text, a thin space may precede a closing quotation mark. */
export function endsSentence(text: string): boolean {
  return endsInStop(text.slice(-MAX_SENTENCE_END_LENGTH).replace(SPACES, ''));
}

/** True for a line in a monospace font that is typewritten text rather than code. */
export function isPlainWords(text: string): boolean {
  return FOUR_WORDS.test(text) && !CODE_SYMBOL.test(text);
}

export function startsWithBullet(text: string): boolean {
  return BULLET.test(text);
}

export function startsWithListMarker(text: string): boolean {
  return BULLET.test(text) || TEXT_BULLET.test(text) || ITEM_NUMBER.test(text);
}

/** True for a list marker or a section number, which a tab may separate from its text. */
export function isItemLabel(text: string): boolean {
  return ITEM_LABEL.test(text);
}

export function removeBullet(text: string): string {
  return text.replace(startsWithBullet(text) ? BULLET : TEXT_BULLET, '');
}

/** True for a numbered title in capitals, such as "II. METHODS". */
export function isCapitalizedTitle(text: string): boolean {
  return CAPITALIZED_TITLE.test(text);
}

export function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

export function isCaption(text: string): boolean {
  return !startsLowerCase(text) && CAPTION_LABEL.test(text);
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function countLetters(text: string): number {
  return text.match(LETTERS)?.length ?? 0;
}

/** False for a number, a variable or a formula. */
export function hasWord(text: string): boolean {
  return WORD.test(text);
}

/** True for a lower-case start, and for a script that has no capital to mark a new sentence. */
export function mayStartMidSentence(text: string): boolean {
  return startsLowerCase(text) || isWideChar(text.charAt(0)) || CASELESS_LETTER.test(text);
}

export function continuesSentence(text: string, nextText: string): boolean {
  return mayStartMidSentence(nextText) && !endsSentence(text);
}

export function isProse(lines: {text: string}[]): boolean {
  const wrappedLines = lines.filter(line => mayStartMidSentence(line.text));
  return wrappedLines.length >= MIN_PROSE_SHARE * lines.length;
}
