/** Han, kana and full-width forms: two columns wide, and written without spaces. */
const WIDE_RANGES = '\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60';
const WIDE_CHAR = new RegExp(`[${WIDE_RANGES}]`);
const DOUBLE_WIDTH_RUN = new RegExp(`[${WIDE_RANGES}\uac00-\ud7af]+`, 'g');
const SENTENCE_END = /[.!?:…。！？：][)\]"'’”»«_*」』）]*$/;
/** Letters of the scripts that have no case, from Hebrew to Hangul. */
const CASELESS_LETTER = /[\u05d0-\u1cff\u3040-\ud7af]/;
const MAX_SENTENCE_END_CHAR_COUNT = 4;

export interface Line {
  /** Without outer whitespace. Empty for a blank line. */
  text: string;
  indentWidth: number;
  /** In columns, with the indent. */
  width: number;
}

function measureWidth(text: string): number {
  return 2 * text.length - text.replace(DOUBLE_WIDTH_RUN, '').length;
}

export function parseLine(source: string): Line {
  const text = source.trim();
  const indentWidth = text.length === source.length ? 0 : source.indexOf(text);
  return {text, indentWidth, width: measureWidth(source.trimEnd())};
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

/** True if the break between two lines evidently falls inside a sentence. */
export function isMidSentence(line: Line, nextLine: Line): boolean {
  const isContinuation =
    startsLowerCase(nextLine.text) || CASELESS_LETTER.test(nextLine.text.charAt(0));
  return isContinuation && !endsSentence(line.text);
}

/** Returns the width that `line` would have with the first word of `nextLine` appended. */
export function measureExtendedWidth(line: Line, nextLine: Line): number {
  if (isWideChar(nextLine.text.charAt(0))) {
    return line.width + 2;
  }
  const spaceIndex = nextLine.text.indexOf(' ');
  return line.width + 1 + (spaceIndex < 0 ? nextLine.text.length : spaceIndex);
}
