import {endsSentence, startsLowerCase} from '../../txt/line';
import {groupConsecutive} from './collections';
import {endsAtSameEdge, findWrapEdges, isFullLine} from './measure';
import {hasSameFontSize, type BodyStyle, type Line, type Paragraph, type TextBox} from './model';
import {continuesSentence, isCaption, startsWithBullet, startsWithListMarker} from './textPatterns';

const MIN_INDENT_EM = 0.6;
/** Space between paragraphs, beyond the distance between the lines of one paragraph. */
const MIN_PARAGRAPH_GAP_EM = 0.22;
/** A line this full that stops inside a sentence was wrapped, as in a narrower quotation. */
const MIN_WRAPPED_SHARE = 0.72;
const MIN_DISPLAY_SIZE_RATIO = 1.15;
const MAX_DISPLAY_LINE_SPACING = 1.6;
const SECTION_NUMBER = /^\d+(?:\.\d+)*\.? /;
const HYPHENATED_END = /[^\s-]-$/;

interface BoxContext {
  box: TextBox;
  wrapEdge: number;
  body: BodyStyle;
}

function getSpacing(line: Line, nextLine: Line): number {
  return (nextLine.baseline - line.baseline) / nextLine.fontSize;
}

function isIndented(line: Line, reference: {left: number}): boolean {
  return line.left - reference.left > MIN_INDENT_EM * line.fontSize;
}

function isNearlyFull(line: Line, {box, wrapEdge}: BoxContext): boolean {
  return line.right - box.left >= MIN_WRAPPED_SHARE * (wrapEdge - box.left);
}

function startsNewElement(line: Line, nextLine: Line): boolean {
  return (
    !hasSameFontSize(line, nextLine) ||
    line.isTabular ||
    nextLine.isTabular ||
    nextLine.isNote ||
    startsWithBullet(nextLine.text)
  );
}

/** A title is broken where its author chose, so its short lines belong together. */
function continuesTitle(line: Line, nextLine: Line, body: BodyStyle): boolean {
  return (
    line.fontSize >= MIN_DISPLAY_SIZE_RATIO * body.fontSize &&
    line.isBold === nextLine.isBold &&
    getSpacing(line, nextLine) <= MAX_DISPLAY_LINE_SPACING &&
    !SECTION_NUMBER.test(nextLine.text) &&
    !endsSentence(line.text)
  );
}

function hasParagraphGap(lines: Line[], nextLine: Line, body: BodyStyle): boolean {
  const lineSpacing = lines.length > 1 ? getSpacing(lines[0]!, lines[1]!) : body.lineSpacing;
  return getSpacing(lines[lines.length - 1]!, nextLine) > lineSpacing + MIN_PARAGRAPH_GAP_EM;
}

/** True if the left edge of `nextLine` marks it as the first line of a paragraph. */
function hasParagraphIndent(lines: Line[], nextLine: Line, {box}: BoxContext): boolean {
  const line = lines[lines.length - 1]!;
  if (lines.length > 1) {
    // Also an outdent, which starts the next entry of a hanging list.
    return isIndented(nextLine, line) || (isIndented(line, nextLine) && !followsDropCap(lines));
  }
  if (startsWithListMarker(line.text) || isIndented(line, nextLine)) {
    return false;
  }
  return endsSentence(line.text) && isIndented(nextLine, box);
}

/** The lines beside a drop cap are indented from the first line, which includes the initial. */
function followsDropCap(lines: Line[]): boolean {
  return isIndented(lines[1]!, lines[0]!) && !endsSentence(lines[lines.length - 1]!.text);
}

/** Decides whether `nextLine` continues the paragraph that consists of `lines`. */
function continuesParagraph(lines: Line[], nextLine: Line, context: BoxContext): boolean {
  const {body, wrapEdge} = context;
  const line = lines[lines.length - 1]!;
  if (startsNewElement(line, nextLine)) {
    return false;
  }
  const isFull = isFullLine(line, nextLine, wrapEdge);
  const isCode = line.isMonospace && nextLine.isMonospace && !body.isMonospace;
  if (isCode && lines[0]!.isMonospace) {
    return false;
  }
  const isOpen = !endsSentence(line.text);
  if (startsWithListMarker(nextLine.text)) {
    // A number or a dash can start a wrapped line by chance.
    const isInList = startsWithListMarker(lines[0]!.text) && !isIndented(nextLine, lines[0]!);
    if (isInList || !isOpen || !isFull) {
      return false;
    }
  }
  const isWrapped = isFull || isNearlyFull(line, context);
  if (isOpen && startsLowerCase(nextLine.text) && (isWrapped || HYPHENATED_END.test(line.text))) {
    return true;
  }
  if (continuesTitle(line, nextLine, body)) {
    return true;
  }
  const endsBoldLine = line.isBold !== nextLine.isBold && !(isFull && isOpen);
  if (endsBoldLine || hasParagraphGap(lines, nextLine, body)) {
    return false;
  }
  if (hasParagraphIndent(lines, nextLine, context) || (!isOpen && isCaption(nextLine.text))) {
    return false;
  }
  const isJustified = lines.length > 1 && endsAtSameEdge(lines[lines.length - 2]!, line);
  return isFull || (isWrapped && (isJustified || continuesSentence(line.text, nextLine.text)));
}

function hasOpenStart(lines: Line[], box: TextBox): boolean {
  const [firstLine, secondLine] = lines as [Line, Line?];
  return startsLowerCase(firstLine.text) || !isIndented(firstLine, secondLine ?? box);
}

function hasOpenEnd(line: Line, context: BoxContext): boolean {
  if (line.isTabular || (line.isMonospace && !context.body.isMonospace)) {
    return false;
  }
  // The next word is on another page, so the line's own first word stands in for it.
  return endsSentence(line.text)
    ? isFullLine(line, line, context.wrapEdge)
    : isNearlyFull(line, context) || HYPHENATED_END.test(line.text);
}

function splitBox(context: BoxContext, pageNumber: number): Paragraph[] {
  const groups = groupConsecutive(context.box.lines, (_previous, line, lines) =>
    continuesParagraph(lines, line, context),
  );
  // A footnote or a caption may be close enough to the text to share its box.
  const isBoundary = (line: Line, other: Line | undefined) =>
    other === undefined || !hasSameFontSize(line, other) || other.isNote;
  return groups.map((lines, index) => {
    const lastLine = lines[lines.length - 1]!;
    const previousLines = groups[index - 1];
    const followsBoundary =
      isBoundary(lines[0]!, previousLines?.at(-1)) || isCaption(previousLines![0]!.text);
    return {
      lines,
      pageNumber,
      lastPageNumber: pageNumber,
      hasOpenStart: followsBoundary && hasOpenStart(lines, context.box),
      hasOpenEnd: isBoundary(lastLine, groups[index + 1]?.[0]) && hasOpenEnd(lastLine, context),
    };
  });
}

/** Splits the boxes of one page into paragraphs. */
export function buildParagraphs(
  boxes: TextBox[],
  page: {pageNumber: number; width: number},
  body: BodyStyle,
): Paragraph[] {
  const leftMargin = boxes.reduce((left, box) => Math.min(left, box.left), Infinity);
  const wrapEdges = findWrapEdges(boxes, page.width - leftMargin);
  return boxes.flatMap((box, index) =>
    splitBox({box, wrapEdge: wrapEdges[index]!, body}, page.pageNumber),
  );
}
