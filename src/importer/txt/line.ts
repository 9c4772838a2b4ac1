import {endsSentence, isWideChar, measureWidth, startsLowerCase} from '../shared/characters';

/** Letters of the scripts that have no case, from Hebrew to Hangul. */
const CASELESS_LETTER = /[\u05d0-\u1cff\u3040-\ud7af]/;
const QUOTE_PREFIX = /^>[> ]*/;

export interface Line {
  /** Without outer whitespace and `quotePrefix`. Empty for a blank line. */
  text: string;
  /** The `>` characters before a quoted line of a mail, or "". */
  quotePrefix: string;
  indentWidth: number;
  /** In columns, with the indent. */
  width: number;
}

export function parseLine(source: string): Line {
  const quotePrefix = source.startsWith('>') ? (QUOTE_PREFIX.exec(source)?.[0] ?? '') : '';
  const text = source.slice(quotePrefix.length).trim();
  const indentWidth = text.length === source.length ? 0 : source.indexOf(text);
  return {text, quotePrefix, indentWidth, width: measureWidth(source.trimEnd())};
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
