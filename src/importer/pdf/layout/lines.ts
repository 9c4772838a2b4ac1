import {groupConsecutive} from './collections';
import type {Line, Segment} from './model';
import {startsWithNoteLabel} from './noteMarkers';
import {createSegment, followsOnLine} from './segments';
import {hasLetter} from './textPatterns';

const MIN_CELL_GAP_EM = 1.4;
/** Justification stretches all spaces of a line alike. */
const MAX_JUSTIFIED_GAP_RATIO = 1.1;
const MAX_JUSTIFIED_GAP_EM = 5;
const CELL_SEPARATOR = ' | ';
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
    segments.every(segment => !segment.text.includes(' ')) &&
    segments.some(segment => hasLetter(segment.text))
  );
}

/** Groups the segments of one line into table cells. A line of running text is one cell. */
function groupCells(segments: Segment[]): Segment[][] {
  const gapsEm = segments
    .slice(1)
    .map((segment, index) => (segment.left - segments[index]!.right) / segment.fontSize);
  const hasLabel = LABEL.test(segments[0]!.text);
  const cells = groupConsecutive(
    segments,
    (_previous, _segment, _cell, index) => gapsEm[index - 1]! < MIN_CELL_GAP_EM,
  );
  const isLabelledText = hasLabel && cells.length === 2 && hasLetter(cells[1]![0]!.text);
  return isLabelledText || isJustified(segments, gapsEm) ? [segments] : cells;
}

function joinCells(cells: Segment[][]): string {
  return cells
    .map(cell => cell.map(segment => removeLetterSpacing(segment.text)).join(' '))
    .join(CELL_SEPARATOR);
}

function createLine(segments: Segment[]): Line {
  const isSingle = segments.length === 1;
  const whole = isSingle ? segments[0]! : createSegment(segments.flatMap(({runs}) => runs));
  const hasLeader = PAGE_REFERENCE_END.test(whole.text) && DOT_LEADER.test(whole.text);
  const cells = isSingle || hasLeader || whole.isMonospace ? [segments] : groupCells(segments);
  const text = joinCells(cells);
  return {
    text: hasLeader ? text.replace(DOT_LEADER, LEADER_SEPARATOR) : text,
    left: whole.left,
    right: whole.right,
    baseline: whole.baseline,
    fontSize: whole.fontSize,
    isBold: whole.isBold,
    isMonospace: whole.isMonospace,
    isTabular: hasLeader || cells.length > 1,
    isNote: startsWithNoteLabel(whole),
  };
}

/** Joins segments that are drawn one after the other on one baseline. */
export function buildLines(segments: Segment[]): Line[] {
  return groupConsecutive(segments, followsOnLine).map(createLine);
}
