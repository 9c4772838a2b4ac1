import {startsLowerCase} from '../../shared/characters';
import {groupConsecutive} from './collections';
import {findWrapEdges, isFullLine} from './measure';
import {hasSameFontSize, type BodyStyle, type Line, type Paragraph, type TextBox} from './model';
import {
  continuesSentence,
  endsSentence,
  isCapitalizedTitle,
  isCaption,
  isPlainWords,
  isUpperCase,
  startsWithBullet,
  startsWithListMarker,
} from './textPatterns';

const MIN_INDENT_EM = 0.6;
/** Space between paragraphs, beyond the distance between the lines of one paragraph. */
const MIN_PARAGRAPH_GAP_EM = 0.22;
/** A superscript can push a line down by this much. */
const MAX_SCRIPT_GAP_EM = 0.4;
/** A line this full that stops inside a sentence was wrapped, as in a narrower quotation. */
const MIN_WRAPPED_SHARE = 0.72;
const MIN_WRAPPED_CHAR_COUNT = 45;
/** A sentence that ends this close to the edge, at the foot of a column, may not end its paragraph. */
const MAX_EDGE_DISTANCE_EM = 1.5;
const MAX_WORD_WIDTH_EM = 6;
const MIN_DISPLAY_SIZE_RATIO = 1.15;
const MAX_DISPLAY_LINE_SPACING = 1.6;
const SECTION_NUMBER = /^\d+(?:\.\d+)*\.? /;
const EQUATION_NUMBER = /^\(\d+(?:\.\d+)?[a-z]?\)$/;
const HYPHENATED_END = /[^\s-]-$/;

/** The text of one page that runs in one direction. */
export interface TextArea {
  pageNumber: number;
  width: number;
  isSideways: boolean;
}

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

function isCode(line: Line, body: BodyStyle): boolean {
  return line.isMonospace && !body.isMonospace && !isPlainWords(line.text);
}

function isEquationNumber(lines: Line[]): boolean {
  return lines.length === 1 && EQUATION_NUMBER.test(lines[0]!.text);
}

function isNearlyFull(line: Line, {box, wrapEdge}: BoxContext): boolean {
  return line.right - box.left >= MIN_WRAPPED_SHARE * (wrapEdge - box.left);
}

/** True if `nextLine` is the wrapped rest of the last cell of the table row `line`. */
function continuesLastCell(line: Line, nextLine: Line): boolean {
  return (
    Math.abs(nextLine.left - line.lastCellLeft) <= MIN_INDENT_EM * line.fontSize &&
    !startsWithListMarker(nextLine.text)
  );
}

function startsNewElement(line: Line, nextLine: Line): boolean {
  return (
    !hasSameFontSize(line, nextLine) ||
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

/** True if `lines` are a title at the size of the body, which may happen to fill its last line. */
function endsTitle(lines: Line[], nextLine: Line, hasGap: boolean): boolean {
  return (
    (hasGap && SECTION_NUMBER.test(lines.at(-1)!.text)) ||
    (!nextLine.isBold && lines.every(line => line.isBold)) ||
    (lines.every(line => isUpperCase(line.text)) && !isUpperCase(nextLine.text))
  );
}

/** Returns the space above `nextLine` beyond the usual distance between `lines`, in em. */
function measureGap(lines: Line[], nextLine: Line, body: BodyStyle): number {
  const lineSpacing = lines.length > 1 ? getSpacing(lines[0]!, lines[1]!) : body.lineSpacing;
  return getSpacing(lines[lines.length - 1]!, nextLine) - lineSpacing;
}

/** True if the left edge of `nextLine` marks it as the first line of a paragraph. */
function hasParagraphIndent(lines: Line[], nextLine: Line, {box}: BoxContext): boolean {
  const line = lines[lines.length - 1]!;
  if (lines.length > 1) {
    // Also an outdent, which starts the next entry of a hanging list.
    return isIndented(nextLine, line) || isIndented(line, nextLine);
  }
  if (startsWithListMarker(line.text) || isIndented(line, nextLine)) {
    return false;
  }
  return endsSentence(line.text) && isIndented(nextLine, box);
}

/** True if the last of `lines` is full. Beside a figure or in a cell, the lines around it show that. */
function endsInFullLine(lines: Line[], nextLine: Line, wrapEdge: number): boolean {
  const line = lines[lines.length - 1]!;
  const previousLine = lines[lines.length - 2];
  if (previousLine) {
    return isFullLine(line, nextLine, Math.min(wrapEdge, previousLine.right + line.fontSize));
  }
  const isNarrowText = continuesSentence(line.text, nextLine.text) && line.text.includes(' ');
  return isFullLine(line, nextLine, isNarrowText ? Math.min(wrapEdge, nextLine.right) : wrapEdge);
}

/** A number or a dash can also start a wrapped line by chance. */
function startsListItem(lines: Line[], nextLine: Line, isInsideSentence: boolean): boolean {
  if (!startsWithListMarker(nextLine.text)) {
    return false;
  }
  const isSibling = startsWithListMarker(lines[0]!.text) && !isIndented(nextLine, lines[0]!);
  return isSibling || !isInsideSentence;
}

/** Decides whether `nextLine` continues the paragraph that consists of `lines`. */
function continuesParagraph(lines: Line[], nextLine: Line, context: BoxContext): boolean {
  const {body, wrapEdge} = context;
  const line = lines[lines.length - 1]!;
  const gapEm = measureGap(lines, nextLine, body);
  const hasGap = gapEm > MIN_PARAGRAPH_GAP_EM;
  const isBrokenWord = HYPHENATED_END.test(line.text);
  if (isBrokenWord && !hasGap && startsLowerCase(nextLine.text)) {
    return true;
  }
  if (
    (lines.length === 1 && isCode(line, body) && isCode(nextLine, body)) ||
    startsNewElement(line, nextLine) ||
    (isEquationNumber(lines) && isIndented(line, nextLine))
  ) {
    return false;
  }
  if (line.isTabular) {
    return !hasGap && continuesLastCell(line, nextLine);
  }
  const isOpen = !endsSentence(line.text);
  const isFull = endsInFullLine(lines, nextLine, wrapEdge);
  if (startsListItem(lines, nextLine, isOpen && isFull)) {
    return false;
  }
  if (isOpen && startsLowerCase(nextLine.text)) {
    // An inline formula can push two lines of one sentence apart.
    const isWrapped = isNearlyFull(line, context) || isBrokenWord;
    // Hard-wrapped text on a narrower page leaves the last word of each line on a line of its own.
    const isOverflow = lines.length > 1 && !line.text.includes(' ');
    const isLong = isFull || isOverflow || line.text.length >= MIN_WRAPPED_CHAR_COUNT;
    return isWrapped || (isLong && !hasGap && line.isBold === nextLine.isBold);
  }
  if (continuesTitle(line, nextLine, body)) {
    return true;
  }
  if (isOpen && isFull) {
    return gapEm <= MAX_SCRIPT_GAP_EM && (isBrokenWord || !endsTitle(lines, nextLine, hasGap));
  }
  return (
    !hasGap &&
    line.isBold === nextLine.isBold &&
    !hasParagraphIndent(lines, nextLine, context) &&
    !isCaption(nextLine.text) &&
    (isFull || (isNearlyFull(line, context) && continuesSentence(line.text, nextLine.text)))
  );
}

function hasOpenStart(lines: Line[], box: TextBox): boolean {
  const [firstLine, secondLine] = lines as [Line, Line?];
  return startsLowerCase(firstLine.text) || !isIndented(firstLine, secondLine ?? box);
}

function hasOpenEnd(lines: Line[], context: BoxContext): boolean {
  const line = lines.at(-1)!;
  const isTitle =
    isCapitalizedTitle(line.text) ||
    (lines.length === 1 && line.fontSize >= MIN_DISPLAY_SIZE_RATIO * context.body.fontSize);
  if (isTitle || line.isTabular || isCode(line, context.body) || isEquationNumber(lines)) {
    return false;
  }
  const edgeDistanceEm = (context.wrapEdge - line.right) / line.fontSize;
  if (!endsSentence(line.text)) {
    const isNearEdge = lines.length > 1 && edgeDistanceEm < MAX_WORD_WIDTH_EM;
    return isNearlyFull(line, context) || isNearEdge || HYPHENATED_END.test(line.text);
  }
  // Where paragraphs are indented, the next column shows whether it starts a new one.
  return lines.length > 1 && isIndented(lines[0]!, lines[1]!)
    ? isNearlyFull(line, context)
    : edgeDistanceEm < MAX_EDGE_DISTANCE_EM;
}

function splitBox(context: BoxContext, {pageNumber, isSideways}: TextArea): Paragraph[] {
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
      isSideways,
      hasOpenStart: followsBoundary && hasOpenStart(lines, context.box),
      hasOpenEnd: isBoundary(lastLine, groups[index + 1]?.[0]) && hasOpenEnd(lines, context),
    };
  });
}

/** Splits the boxes of one page into paragraphs. */
export function buildParagraphs(boxes: TextBox[], area: TextArea, body: BodyStyle): Paragraph[] {
  const leftMargin = boxes.reduce((left, box) => Math.min(left, box.left), Infinity);
  const wrapEdges = findWrapEdges(boxes, area.width - leftMargin);
  return boxes.flatMap((box, index) => splitBox({box, wrapEdge: wrapEdges[index]!, body}, area));
}
