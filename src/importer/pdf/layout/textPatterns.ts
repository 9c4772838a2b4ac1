import {endsSentence as endsInStop, isWideChar, startsLowerCase} from '../../shared/characters';

/** Word processors take their bullets from symbol fonts, in the private use area. */
const BULLET = /^[•◦▪▫‣⁃●○■□◆◇❖►▶▸➢➤✓✔·∙\uf000-\uf0ff] ?/;
/** These also occur at the start of a wrapped line. */
const TEXT_BULLET = /^[-–*∗] (?=[^*∗])/;
const ITEM_NUMBER =
  /^(?:(?:\d{1,3}[.)]|\(?(?:[a-z]|[ivx]{2,4})\)|(?:[a-z]|[ivx]{2,4})\.|\(\d{1,3}\)|\[\d{1,3}\]) |\d{1,3}、)/;
const CAPTION_LABEL =
  /^(?:fig(?:ur[ea]|\.)|tab(?:le(?:au)?|ell[ea]|la|\.)|taula|abb(?:ildung|\.)|listing|algorithm|exhibit|plate|[图圖表]) ?[\dIVX]+(?:[.–-]\d+)*(?:[.:：]| [A-Z:–—\u4e00-\u9fff]|$)/i;
const ALPHABETIC = '[A-Za-zÀ-ÖØ-öø-ɏͰ-ῼ]';
const CJK = '[\u3040-\ud7af]';
const LETTER = new RegExp(`${ALPHABETIC}|${CJK}`);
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

export function removeBullet(text: string): string {
  return text.replace(startsWithBullet(text) ? BULLET : TEXT_BULLET, '');
}

export function isCaption(text: string): boolean {
  return !startsLowerCase(text) && CAPTION_LABEL.test(text);
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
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
