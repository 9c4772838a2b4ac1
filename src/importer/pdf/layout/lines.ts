import {groupConsecutive} from './collections';
import {endsAtSameEdge, followsOnLine, isSmallerThan, type Line, type Segment} from './model';
import {startsWithNoteLabel} from './noteMarkers';
import {
  CELL_SEPARATOR,
  continuesSentence,
  hasLetter,
  isItemLabel,
  startsWithListMarker,
} from './textPatterns';

const MIN_CELL_GAP_EM = 1.4;
/** Justification stretches all spaces of a line alike. */
const MAX_JUSTIFIED_GAP_RATIO = 1.1;
const MAX_JUSTIFIED_GAP_EM = 5;
const MAX_INDENT_EM = 3;
const MIN_MAIN_LINE_WIDTH_EM = 18;
const MAX_MARKER_LENGTH = 3;
const LEADER_SEPARATOR = ' … ';

const DOT_LEADER = / ?(?:[.·…_] ?){4,}(?=(?:[\divxlc]+[,.–-]? ?)+$)/;
const PAGE_REFERENCE_END = /[\divxlc]$/;
/** Justified or recognized CJK text may have a space after every character. */
const SPACED_CJK = /(?:[\u3001-\u9fff\uff01-\uff5e] ){3,}(?=[\u3001-\u9fff\uff01-\uff5e])/g;

function removeCjkSpaces(text: string): string {
  return text.replace(SPACED_CJK, spacedText => spacedText.split(' ').join(''));
}

function isJustified(segments: Segment[], gapsEm: number[]): boolean {
  const maxGapEm = Math.min(MAX_JUSTIFIED_GAP_RATIO * Math.min(...gapsEm), MAX_JUSTIFIED_GAP_EM);
  return (
    gapsEm.every(gapEm => gapEm <= maxGapEm) &&
    segments.every(
      ({text}, index) => !text.includes(' ') || (index === 0 && startsWithListMarker(text)),
    ) &&
    segments.some(segment => hasLetter(segment.text))
  );
}

function isTableRow(segments: Segment[]): boolean {
  const gapsEm = segments
    .slice(1)
    .map((segment, index) => (segment.left - segments[index]!.right) / segment.fontSize);
  const isLabelledText =
    segments.length === 2 && isItemLabel(segments[0]!.text) && hasLetter(segments[1]!.text);
  return (
    gapsEm.some(gapEm => gapEm >= MIN_CELL_GAP_EM) &&
    !isLabelledText &&
    !isJustified(segments, gapsEm)
  );
}

function createLine(segments: Segment[]): Line {
  const lastSegment = segments[segments.length - 1]!;
  const mainSegment = segments.reduce((longest, segment) =>
    segment.text.length > longest.text.length ? segment : longest,
  );
  const texts = segments.map(segment => removeCjkSpaces(segment.text));
  const text = texts.join(' ');
  const isMonospace = segments.every(segment => segment.isMonospace);
  const hasLeader = PAGE_REFERENCE_END.test(text) && DOT_LEADER.test(text);
  const isRow = segments.length > 1 && !isMonospace && isTableRow(segments);
  const plainText = isRow ? texts.join(CELL_SEPARATOR) : text;
  return {
    text: hasLeader ? text.replace(DOT_LEADER, LEADER_SEPARATOR) : plainText,
    left: segments[0]!.left,
    right: lastSegment.right,
    baseline: mainSegment.baseline,
    fontSize: mainSegment.fontSize,
    isBold:
      segments.every(segment => segment.isBold || !hasLetter(segment.text)) && mainSegment.isBold,
    isMonospace,
    isTabular: hasLeader || isRow || mainSegment.isTableRow === true,
    lastCellLeft: lastSegment.left,
    isNote: startsWithNoteLabel(segments[0]!),
  };
}

/** True for smaller text beside a long line. TeX draws a margin note with the line that it marks. */
function isMarginNote(note: Segment, line: Segment): boolean {
  return (
    isSmallerThan(note, line) &&
    line.right - line.left >= MIN_MAIN_LINE_WIDTH_EM * line.fontSize &&
    note.text.length > MAX_MARKER_LENGTH
  );
}

function continuesLine(previous: Segment, segment: Segment): boolean {
  return (
    followsOnLine(previous, segment) &&
    !isMarginNote(previous, segment) &&
    !isMarginNote(segment, previous)
  );
}

/** True if `line` is a loosely justified line of the sentence around it, and no table row. */
function isLooseLine(line: Line, above: Line | undefined, below: Line | undefined): boolean {
  const isSameParagraph = (upper?: Line, lower?: Line) =>
    upper !== undefined &&
    lower !== undefined &&
    upper.isTabular !== lower.isTabular &&
    Math.abs(upper.left - lower.left) <= MAX_INDENT_EM * line.fontSize &&
    continuesSentence(upper.text, lower.text);
  return (
    [above, below].some(other => other && !other.isTabular && endsAtSameEdge(line, other)) &&
    (isSameParagraph(above, line) || isSameParagraph(line, below))
  );
}

/** Joins segments that are drawn one after the other on one baseline. */
export function buildLines(segments: Segment[]): Line[] {
  return groupConsecutive(segments, continuesLine)
    .map(createLine)
    .map((line, index, lines) =>
      line.isTabular && isLooseLine(line, lines[index - 1], lines[index + 1])
        ? {...line, text: line.text.split(CELL_SEPARATOR).join(' '), isTabular: false}
        : line,
    );
}
