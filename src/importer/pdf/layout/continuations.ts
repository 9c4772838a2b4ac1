import {startsLowerCase} from '../../shared/characters';
import {hasSameFontSize, isSmallerThan, type Line, type Paragraph} from './model';
import {endsSentence, isCapitalizedTitle, isCaption, startsWithListMarker} from './textPatterns';

/** A full-page figure may lie between the two parts of a paragraph. */
export const MAX_PAGE_DISTANCE = 2;
const MAX_SKIPPED_COUNT = 150;
/** A paragraph is held in memory until it ends, so it is cut at a page break past this length. */
const MAX_LINE_COUNT = 2_000;
/** Shorter text without a sentence end is a label in a figure. */
const MAX_LABEL_CHAR_COUNT = 30;
const WIDTH_TOLERANCE = 0.25;
/** One quotation directly after another is a change of speaker, which starts a paragraph. */
const SPEECH_END = /[.!?。！？] ?[”"»«」]$/;
const SPEECH_START = /^[“"«»„「]/;

interface Candidate {
  index: number;
  /** It starts in lower case after an unfinished sentence. */
  isEvident: boolean;
  isSameWidth: boolean;
}

function getLastLine({lines}: Paragraph): Line {
  return lines[lines.length - 1]!;
}

function isLabel({lines}: Paragraph): boolean {
  const {text} = lines[0]!;
  return lines.length === 1 && text.length <= MAX_LABEL_CHAR_COUNT && !endsSentence(text);
}

/** True for what interrupts the text that ends in `lastLine`: a note, a caption, a table or code. */
function isAside({lines, isSideways}: Paragraph, lastLine: Line): boolean {
  const line = lines[0]!;
  return (
    isSideways ||
    isSmallerThan(line, lastLine) ||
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
    !(SPEECH_END.test(lastLine.text) && SPEECH_START.test(line.text)) &&
    !startsWithListMarker(line.text) &&
    !isCapitalizedTitle(line.text)
  );
}

function isInLaterColumn(candidate: Paragraph, paragraph: Paragraph): boolean {
  return (
    candidate.pageNumber > paragraph.lastPageNumber ||
    candidate.lines[0]!.baseline < getLastLine(paragraph).baseline
  );
}

function getWidth({left, right}: Line): number {
  return right - left;
}

function hasSimilarWidth(first: Line, second: Line): boolean {
  return Math.abs(getWidth(second) - getWidth(first)) <= WIDTH_TOLERANCE * getWidth(first);
}

/** Returns the paragraphs that may hold the continuation of `paragraph`, in reading order. */
function listCandidates(paragraph: Paragraph, following: Paragraph[]): Candidate[] {
  const lastLine = getLastLine(paragraph);
  const candidates: Candidate[] = [];
  let followsText = false;
  // Short text is a heading, unless a caption below it shows that it is part of a figure.
  let followsLabel = false;
  let followsCaption = false;
  for (let index = 0; index < following.length; index++) {
    const other = following[index]!;
    const maxPageDistance = followsText || followsLabel ? 1 : MAX_PAGE_DISTANCE;
    if (other.pageNumber > paragraph.lastPageNumber + maxPageDistance) {
      break;
    }
    const {text} = other.lines[0]!;
    const isEvident = !endsSentence(lastLine.text) && startsLowerCase(text);
    // Within a column, only a figure interrupts a sentence. A displayed formula belongs to it.
    const followsBreak = followsCaption || isInLaterColumn(other, paragraph);
    const isPlausible =
      followsBreak && !isLabel(other) && (isEvident || !(followsText || followsLabel));
    if (mayContinue(other, lastLine) && (isPlausible || (index === 0 && isEvident))) {
      candidates.push({index, isEvident, isSameWidth: hasSimilarWidth(lastLine, other.lines[0]!)});
    }
    const isText = !isAside(other, lastLine);
    const isNarrower = getWidth(getLastLine(other)) < (1 - WIDTH_TOLERANCE) * getWidth(lastLine);
    if (isText && other.hasOpenEnd && !isLabel(other) && !isNarrower) {
      // What follows continues that paragraph, if any.
      break;
    }
    followsText ||= isText && !isLabel(other);
    followsLabel = (followsLabel || isText) && !isCaption(text);
    followsCaption ||= isCaption(text);
  }
  return candidates;
}

/** Returns the index in `following` of the paragraph that continues `paragraph`, if any. */
function findContinuation(paragraph: Paragraph, following: Paragraph[]): number | undefined {
  const candidates = listCandidates(paragraph, following);
  // Text of another width that starts with a capital is a sidebar if the sentence goes on later.
  const likelyCandidate = candidates.find(({isEvident, isSameWidth}) => isEvident || isSameWidth);
  return (likelyCandidate ?? candidates[0])?.index;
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
      const following = pending.slice(index + 1, index + 1 + MAX_SKIPPED_COUNT);
      const offset = findContinuation(paragraph, following);
      if (offset === undefined) {
        break;
      }
      const {lines, lastPageNumber, hasOpenEnd} = pending.splice(index + 1 + offset, 1)[0]!;
      paragraph = {...paragraph, lines: [...paragraph.lines, ...lines], lastPageNumber, hasOpenEnd};
    }
    pending[index] = paragraph;
  }
  return pending;
}
