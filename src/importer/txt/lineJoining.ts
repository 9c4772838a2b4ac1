import {MAX_BLOCK_CHAR_COUNT} from '../../domain/document';
import {findDivisionName} from '../shared/chapterTitle';
import {endsSentence, isWideChar, startsLowerCase} from '../shared/characters';
import {parseListItem} from '../shared/listMarker';
import {isMidSentence, type Line, measureExtendedWidth} from './line';
import {FULL_LINE_SHARE} from './wrapWidth';

/** A line that could be verse or the end of a paragraph must be this full to continue. */
const STRICT_FULL_LINE_SHARE = 0.88;
/** A line this much wider than the wrap width was not wrapped. */
const MAX_OVERFLOW_SHARE = 1.3;
/** A wide line that breaks inside a sentence continues, whatever the text around it looks like. */
const MIN_PROSE_LINE_WIDTH = 56;
/** Past this length a paragraph ends at the next sentence end, and at twice this length anywhere. */
const LONG_PARAGRAPH_CHAR_COUNT = 4 * MAX_BLOCK_CHAR_COUNT;

const WORD_OR_COMMA = /[\w,\u00c0-\u1fff\uac00-\ud7af-]/;
/** "Name: value", as in a mail header. */
const FIELD_NAME = /^[A-Z][\w-]*(?: [\w-]+)?: /;
/** "name: message", as in a chat. */
const USER_NAME = /^[a-z][\w.-]*: /;
const FIRST_ITEM_MARKER = /^(?:[*•]|\(?[1a][.)])/;

export interface Paragraph {
  text: string;
  firstLine: Line;
  lastLine: Line;
  lineCount: number;
  precedingBlankLineCount: number;
  /** The character of the rule directly below the paragraph, if there is one. */
  underlineChar: string | null;
}

/** True if the last line of `paragraph` ends because `nextLine` did not fit on it. */
function isWrapped(paragraph: Paragraph, nextLine: Line, wrapWidth: number | null): boolean {
  const {lastLine: line, lineCount, precedingBlankLineCount} = paragraph;
  if (wrapWidth === null || line.width > wrapWidth * MAX_OVERFLOW_SHARE) {
    return (
      line.width >= MIN_PROSE_LINE_WIDTH &&
      WORD_OR_COMMA.test(line.text.slice(-1)) &&
      isMidSentence(line, nextLine)
    );
  }
  const fullShare = measureExtendedWidth(line, nextLine) / wrapWidth;
  if (fullShare < FULL_LINE_SHARE) {
    return false;
  }
  if (startsLowerCase(nextLine.text) || isMidSentence(line, nextLine)) {
    return true;
  }
  // Where blank lines separate paragraphs, a paragraph of wrapped prose runs until the next one.
  if (lineCount > 1 && precedingBlankLineCount > 0) {
    return true;
  }
  // An indented block is often verse or a centered title.
  const isInIndentedBlock = line.indentWidth > 1 && nextLine.indentWidth > 1;
  const isNextUnwrapped = nextLine.width > wrapWidth * MAX_OVERFLOW_SHARE;
  return fullShare >= (isInIndentedBlock ? 1 : STRICT_FULL_LINE_SHARE) && !isNextUnwrapped;
}

/** Wrapping can put a dash or a number of the sentence at the start of a line. */
function isAccidentalMarker(paragraph: Paragraph, nextLine: Line, wrapWidth: number): boolean {
  const {firstLine, lastLine} = paragraph;
  const isInsideItemText =
    nextLine.indentWidth > firstLine.indentWidth && /^\d/.test(nextLine.text);
  return (
    measureExtendedWidth(lastLine, nextLine) >= wrapWidth * STRICT_FULL_LINE_SHARE &&
    WORD_OR_COMMA.test(lastLine.text.slice(-1)) &&
    nextLine.indentWidth <= lastLine.indentWidth &&
    !FIRST_ITEM_MARKER.test(nextLine.text) &&
    (isInsideItemText || parseListItem(firstLine.text) === null)
  );
}

/** True if the indent of `nextLine` shows that it starts a paragraph. */
function isParagraphIndent({firstLine, lastLine}: Paragraph, nextLine: Line): boolean {
  if (startsLowerCase(nextLine.text)) {
    return false;
  }
  if (nextLine.indentWidth > lastLine.indentWidth) {
    return endsSentence(lastLine.text) || isWideChar(nextLine.text.charAt(0));
  }
  const isOutdented = nextLine.indentWidth < lastLine.indentWidth;
  return isOutdented && endsSentence(lastLine.text) && parseListItem(firstLine.text) !== null;
}

function isFieldOrTitle({firstLine, lastLine, lineCount}: Paragraph, {text}: Line): boolean {
  if (startsLowerCase(text)) {
    return USER_NAME.test(firstLine.text) && USER_NAME.test(text);
  }
  const mayBeTitle = lineCount === 1 || endsSentence(lastLine.text);
  return (
    (FIELD_NAME.test(text) && FIELD_NAME.test(firstLine.text)) ||
    (mayBeTitle && findDivisionName(text) !== null)
  );
}

/** True if `nextLine`, which directly follows `paragraph`, belongs to it. */
export function isContinuation(
  paragraph: Paragraph,
  nextLine: Line,
  wrapWidth: number | null,
): boolean {
  const {text, firstLine, lastLine, lineCount} = paragraph;
  if (nextLine.quotePrefix !== firstLine.quotePrefix) {
    return false;
  }
  const isHangingIndent =
    lineCount === 1 &&
    nextLine.indentWidth > firstLine.indentWidth &&
    parseListItem(firstLine.text) !== null;
  if (!isHangingIndent && !isWrapped(paragraph, nextLine, wrapWidth)) {
    return false;
  }
  if (text.length > LONG_PARAGRAPH_CHAR_COUNT) {
    if (endsSentence(lastLine.text) || text.length > 2 * LONG_PARAGRAPH_CHAR_COUNT) {
      return false;
    }
  }
  if (parseListItem(nextLine.text) !== null) {
    return wrapWidth !== null && isAccidentalMarker(paragraph, nextLine, wrapWidth);
  }
  return (
    isHangingIndent ||
    !(isParagraphIndent(paragraph, nextLine) || isFieldOrTitle(paragraph, nextLine))
  );
}
