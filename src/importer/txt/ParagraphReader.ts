import {MAX_BLOCK_CHAR_COUNT} from '../../domain/document';
import {findDivisionName} from './chapterTitle';
import {endsSentence, isMidSentence, isWideChar, type Line, measureExtendedWidth} from './line';
import {parseListItem} from './listMarker';
import {FULL_LINE_SHARE} from './wrapWidth';

/** A line that ends a sentence may also end the paragraph, so it must be fuller to continue. */
const FULL_SENTENCE_LINE_SHARE = 0.88;
/** A line this much wider than the wrap width was not wrapped. */
const MAX_OVERFLOW_SHARE = 1.3;
/** A wide line that breaks inside a sentence continues, whatever the text around it looks like. */
const MIN_PROSE_LINE_WIDTH = 56;
/** Past this length a paragraph ends at the next sentence end, and at twice this length anywhere. */
const LONG_PARAGRAPH_CHAR_COUNT = 4 * MAX_BLOCK_CHAR_COUNT;
const RULE = /^(?:={3,}|-{3,}|~{3,}|_{3,}|─{3,}|\*{6,})$/;
const ATTACHED_DASH = /[^\s-](?:-{1,2}|[—–\u00ad])$/;
/** "Ein- und Ausgang", "pre- and post-war". */
const CONJUNCTION = /^(?:and|or|und|oder|eta|edo) /;
/** "Name: value", as in a mail header. */
const FIELD_NAME = /^[A-Z][\w-]*(?: [\w-]+)?: /;

export interface Paragraph {
  text: string;
  lineCount: number;
  precedingBlankLineCount: number;
  /** The character of the rule directly below the paragraph, if there is one. */
  underlineChar: string | null;
}

function getSeparator(line: Line, nextLine: Line): string {
  if (isWideChar(line.text.slice(-1)) || isWideChar(nextLine.text.charAt(0))) {
    return '';
  }
  return ATTACHED_DASH.test(line.text.slice(-3)) && !CONJUNCTION.test(nextLine.text) ? '' : ' ';
}

/** Joins hard-wrapped lines into paragraphs. Any other line is a paragraph of its own. */
export class ParagraphReader {
  /** The column at which the coming lines are wrapped, if they are. */
  wrapWidth: number | null = null;
  private paragraph: Paragraph | null = null;
  private firstLine: Line | null = null;
  private lastLine: Line | null = null;
  private blankLineCount = 0;

  constructor(private readonly onParagraph: (paragraph: Paragraph) => void) {}

  addLine(line: Line): void {
    const {paragraph, lastLine} = this;
    if (line.text === '' || RULE.test(line.text)) {
      if (paragraph && line.text !== '') {
        paragraph.underlineChar = line.text.charAt(0);
      }
      this.flush();
      this.blankLineCount += 1;
      return;
    }
    if (paragraph && lastLine && this.isContinuation(paragraph, lastLine, line)) {
      paragraph.text += getSeparator(lastLine, line) + line.text;
      paragraph.lineCount += 1;
    } else {
      this.flush();
      this.paragraph = {
        text: line.text,
        lineCount: 1,
        precedingBlankLineCount: this.blankLineCount,
        underlineChar: null,
      };
      this.firstLine = line;
    }
    this.lastLine = line;
    this.blankLineCount = 0;
  }

  flush(): void {
    if (this.paragraph) {
      this.onParagraph(this.paragraph);
      this.paragraph = null;
    }
  }

  private isContinuation(paragraph: Paragraph, line: Line, nextLine: Line): boolean {
    const isAfterSentence = endsSentence(line.text);
    if (paragraph.text.length > LONG_PARAGRAPH_CHAR_COUNT * (isAfterSentence ? 1 : 2)) {
      return false;
    }
    const isIndented = nextLine.indentWidth > line.indentWidth;
    const isWrapped = this.isWrapped(line, nextLine, isAfterSentence);
    if (!isWrapped && !isIndented) {
      return false;
    }
    const isInListItem = parseListItem(this.firstLine?.text ?? '') !== null;
    if (parseListItem(nextLine.text) !== null) {
      return !isInListItem && !isIndented && this.isAccidentalMarker(line, nextLine);
    }
    if (isIndented && isInListItem && paragraph.lineCount === 1) {
      return true;
    }
    if (isIndented && (isAfterSentence || isWideChar(nextLine.text.charAt(0)))) {
      return false;
    }
    const startsAtMargin = isInListItem && nextLine.indentWidth < line.indentWidth;
    const isField = FIELD_NAME.test(nextLine.text) && FIELD_NAME.test(this.firstLine?.text ?? '');
    const mayBeTitle = isAfterSentence || paragraph.lineCount === 1;
    const isTitle = mayBeTitle && findDivisionName(nextLine.text) !== null;
    return isWrapped && !(startsAtMargin && isAfterSentence) && !isField && !isTitle;
  }

  private isWrapped(line: Line, nextLine: Line, isAfterSentence: boolean): boolean {
    const {wrapWidth} = this;
    if (wrapWidth !== null && line.width <= wrapWidth * MAX_OVERFLOW_SHARE) {
      const minShare = isAfterSentence ? FULL_SENTENCE_LINE_SHARE : FULL_LINE_SHARE;
      const isFull = measureExtendedWidth(line, nextLine) >= wrapWidth * minShare;
      const isNextUnwrapped = isAfterSentence && nextLine.width > wrapWidth * MAX_OVERFLOW_SHARE;
      return isFull && !isNextUnwrapped;
    }
    return (
      line.width >= MIN_PROSE_LINE_WIDTH &&
      !isWideChar(nextLine.text.charAt(0)) &&
      isMidSentence(line, nextLine)
    );
  }

  /** Wrapping can put a dash or a number of the sentence at the start of a line. */
  private isAccidentalMarker(line: Line, nextLine: Line): boolean {
    const isFull = measureExtendedWidth(line, nextLine) >= (this.wrapWidth ?? Infinity) - 4;
    return (
      isFull && /[\w,]$/.test(line.text.slice(-1)) && !/^(?:[*•]|\(?[1a][.)])/.test(nextLine.text)
    );
  }
}
