import {isWideChar} from '../../shared/characters';
import {endsAtSameEdge, overlapsHorizontally, type PositionedText, type TextBox} from './model';
import {continuesSentence} from './textPatterns';

/** The width of a word is estimated from its length, and a ragged edge from the longest line. */
const WORD_WIDTH_SLACK_EM = 2;
/** A CJK line may end early to keep punctuation off the start of the next. */
const CJK_WORD_LENGTH = 2;
const MIN_JUSTIFIED_LINE_COUNT = 3;
const MIN_WRAPPED_WIDTH_EM = 8;

/** Returns the right edge at which the lines of `box` wrap, or undefined if they do not show it. */
function findOwnWrapEdge({lines, right}: TextBox): number | undefined {
  const textLines = lines.filter(
    line => !line.isTabular && line.right - line.left >= MIN_WRAPPED_WIDTH_EM * line.fontSize,
  );
  // An overlong line, such as a URL, sticks out of justified text.
  const justifiedLines = textLines.filter(
    (line, index) => index > 0 && endsAtSameEdge(textLines[index - 1]!, line),
  );
  if (justifiedLines.length >= Math.max(MIN_JUSTIFIED_LINE_COUNT - 1, textLines.length / 3)) {
    return justifiedLines.reduce((edge, line) => Math.max(edge, line.right), 0);
  }
  const wrappedLines = lines.filter((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine !== undefined && continuesSentence(line.text, nextLine.text);
  });
  return textLines.length > 0 && wrappedLines.length > 0 ? right : undefined;
}

/**
 * Returns the right edge at which each box wraps. A box of short lines, such as verse or an
 * address, takes the edge of a box above or below it, or else `pageEdge`.
 */
export function findWrapEdges(boxes: TextBox[], pageEdge: number): number[] {
  const ownEdges = boxes.map(findOwnWrapEdge);
  const wrappingBoxes = boxes
    .flatMap((box, index) => {
      const right = ownEdges[index];
      return right === undefined ? [] : [{left: box.left, right, lineCount: box.lines.length}];
    })
    .sort((first, second) => second.lineCount - first.lineCount);
  return boxes.map(
    (box, index) =>
      ownEdges[index] ??
      Math.max(
        box.right,
        wrappingBoxes.find(other => overlapsHorizontally(box, other))?.right ?? pageEdge,
      ),
  );
}

function measureFirstWord({text, left, right}: PositionedText): number {
  const spaceIndex = text.indexOf(' ');
  const wordLength = spaceIndex < 0 ? text.length : spaceIndex;
  const charCount = isWideChar(text.charAt(0)) ? CJK_WORD_LENGTH : wordLength;
  return ((right - left) * charCount) / text.length;
}

/** True if `line` ends because the first word of `nextLine` would pass `wrapEdge`. */
export function isFullLine(
  line: PositionedText,
  nextLine: PositionedText,
  wrapEdge: number,
): boolean {
  return line.right + measureFirstWord(nextLine) + WORD_WIDTH_SLACK_EM * line.fontSize > wrapEdge;
}
