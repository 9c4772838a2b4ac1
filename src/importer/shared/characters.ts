/** Han, kana and full-width forms: two columns wide, and written without spaces. */
const WIDE_RANGES = '\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60';
const WIDE_CHAR = new RegExp(`[${WIDE_RANGES}]`);
const DOUBLE_WIDTH_RUN = new RegExp(`[${WIDE_RANGES}\uac00-\ud7af]+`, 'g');
const SENTENCE_END = /[.!?:…。．！？：][)\]"'’”»«_*」』）]*$/;
const MAX_SENTENCE_END_CHAR_COUNT = 4;

/** Returns the number of columns that `text` fills in a monospace font. */
export function measureWidth(text: string): number {
  return 2 * text.length - text.replace(DOUBLE_WIDTH_RUN, '').length;
}

export function isWideChar(char: string): boolean {
  return WIDE_CHAR.test(char);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text.slice(-MAX_SENTENCE_END_CHAR_COUNT));
}

export function startsLowerCase(text: string): boolean {
  const char = text.charAt(0);
  return char !== char.toUpperCase();
}
