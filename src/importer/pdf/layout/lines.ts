import {groupConsecutive} from './collections';
import {isSmallerThan, type Line, type Segment} from './model';
import {startsWithNoteLabel} from './noteMarkers';
import {followsOnLine} from './segments';
import {hasLetter, startsWithListMarker} from './textPatterns';

const MIN_CELL_GAP_EM = 1.4;
/** Justification stretches all spaces of a line alike. */
const MAX_JUSTIFIED_GAP_RATIO = 1.1;
const MAX_JUSTIFIED_GAP_EM = 5;
const MIN_MAIN_LINE_WIDTH_EM = 18;
const MAX_MARKER_LENGTH = 3;
export const CELL_SEPARATOR = ' · ';
const LEADER_SEPARATOR = ' … ';

/** A list marker or a section number, which a tab may separate from its text. */
const LABEL = /^(?:[^A-Za-z\d]|\(?[\dA-Za-z]{1,4}[.)]|\[\w+\]|[\dA-Z]{1,2}(?:\.\d+)+\.?|\d{1,2})$/;
const DOT_LEADER = / ?(?:[.·…_] ?){4,}(?=(?:[\divxlc]+[,.–-]? ?)+$)/;
const PAGE_REFERENCE_END = /[\divxlc]$/;
/** Justified CJK text has a gap after every character, which pdf.js reports as a space. */
const SPACED_CJK = /(?:[\u3001-\u9fff\uff01-\uff5e] ){3,}(?=[\u3001-\u9fff\uff01-\uff5e])/g;
const SPACED_CAPITALS = /^(?:[A-ZÀ-Þ] ){4,}[A-ZÀ-Þ]$/;
const SPACES = / /g;

function removeSpaces(text: string): string {
  return text.replace(SPACES, '');
}

function removeLetterSpacing(text: string): string {
  return SPACED_CAPITALS.test(text) ? removeSpaces(text) : text.replace(SPACED_CJK, removeSpaces);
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
    segments.length === 2 && LABEL.test(segments[0]!.text) && hasLetter(segments[1]!.text);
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
  const texts = segments.map(segment => removeLetterSpacing(segment.text));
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
    isTabular: hasLeader || isRow,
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

/** Joins segments that are drawn one after the other on one baseline. */
export function buildLines(segments: Segment[]): Line[] {
  return groupConsecutive(segments, continuesLine).map(createLine);
}
