import {startsLowerCase} from '../../txt/line';
import {hasSameFontSize, type Line, type Paragraph} from './model';
import {endsSentence, isCaption, startsWithListMarker} from './textPatterns';

/** A full-page figure may lie between the two parts of a paragraph. */
export const MAX_PAGE_DISTANCE = 2;
const MAX_SKIPPED_COUNT = 150;
/** A paragraph is held in memory until it ends, so it is cut at a page break past this length. */
const MAX_LINE_COUNT = 2_000;
/** Shorter text without a sentence end is a label in a figure. */
const MAX_LABEL_CHAR_COUNT = 30;

function getLastLine({lines}: Paragraph): Line {
  return lines[lines.length - 1]!;
}

function isLabel({lines}: Paragraph): boolean {
  const {text} = lines[0]!;
  return lines.length === 1 && text.length <= MAX_LABEL_CHAR_COUNT && !endsSentence(text);
}

/** True for what interrupts the text that ends in `lastLine`: a note, a caption, a table or code. */
function isAside({lines}: Paragraph, lastLine: Line): boolean {
  const line = lines[0]!;
  return (
    (line.fontSize < lastLine.fontSize && !hasSameFontSize(lastLine, line)) ||
    line.isNote ||
    line.isTabular ||
    (line.isMonospace && !lastLine.isMonospace) ||
    isCaption(line.text)
  );
}

function mayContinue(candidate: Paragraph, lastLine: Line): boolean {
  const line = candidate.lines[0]!;
  return (
    candidate.hasOpenStart &&
    hasSameFontSize(lastLine, line) &&
    line.isBold === lastLine.isBold &&
    !isAside(candidate, lastLine) &&
    !startsWithListMarker(line.text)
  );
}

function isInLaterColumn(candidate: Paragraph, paragraph: Paragraph): boolean {
  return (
    candidate.pageNumber > paragraph.lastPageNumber ||
    candidate.lines[0]!.baseline < getLastLine(paragraph).baseline
  );
}

/** Returns the index of the paragraph, from `startIndex` on, that continues `paragraph`, or -1. */
function findContinuation(
  paragraph: Paragraph,
  candidates: Paragraph[],
  startIndex: number,
): number {
  const lastLine = getLastLine(paragraph);
  const isMidSentence = !endsSentence(lastLine.text);
  const endIndex = Math.min(candidates.length, startIndex + MAX_SKIPPED_COUNT);
  let hasSkippedText = false;
  let hasSkippedCaption = false;
  for (let index = startIndex; index < endIndex; index++) {
    const candidate = candidates[index]!;
    const {text} = candidate.lines[0]!;
    if (candidate.pageNumber > paragraph.lastPageNumber + MAX_PAGE_DISTANCE) {
      break;
    }
    if (mayContinue(candidate, lastLine)) {
      const followsBreak = isInLaterColumn(candidate, paragraph) || hasSkippedCaption;
      // Only a sentence that evidently goes on is followed past a sidebar or other running text.
      const isEvident = isMidSentence && startsLowerCase(text);
      const isAdjacent = index === startIndex;
      const isJoined = followsBreak
        ? (isEvident || !hasSkippedText) && (!isLabel(candidate) || (isAdjacent && isEvident))
        : isAdjacent && isEvident;
      if (isJoined) {
        return index;
      }
    }
    hasSkippedCaption ||= isCaption(text);
    hasSkippedText ||= !isAside(candidate, lastLine);
    const hasPassedNextPage = candidate.pageNumber > paragraph.lastPageNumber + 1;
    if (hasSkippedText && (!isMidSentence || hasPassedNextPage)) {
      break;
    }
  }
  return -1;
}

/**
 * Joins the parts of each paragraph that a column or page break separates. Whatever lies between
 * them follows the whole paragraph.
 */
export function joinContinuations(paragraphs: Paragraph[]): Paragraph[] {
  const pending = [...paragraphs];
  for (let index = 0; index < pending.length; index++) {
    let paragraph = pending[index]!;
    while (paragraph.hasOpenEnd && paragraph.lines.length < MAX_LINE_COUNT) {
      const continuationIndex = findContinuation(paragraph, pending, index + 1);
      if (continuationIndex < 0) {
        break;
      }
      const {lines, lastPageNumber, hasOpenEnd} = pending.splice(continuationIndex, 1)[0]!;
      paragraph = {...paragraph, lines: [...paragraph.lines, ...lines], lastPageNumber, hasOpenEnd};
    }
    pending[index] = paragraph;
  }
  return pending;
}
