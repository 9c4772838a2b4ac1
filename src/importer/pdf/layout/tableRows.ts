import type {Vocabulary} from '../../shared/Vocabulary';
import {groupConsecutive} from './collections';
import {joinLines} from './joinLines';
import {isFullLine} from './measure';
import {hasSameFontSize, overlapsHorizontally, type Segment} from './model';
import {CELL_SEPARATOR, continuesSentence, hasWord, isItemLabel} from './textPatterns';

const MIN_LINE_SPACING = 0.8;
const MAX_LINE_SPACING = 1.7;
/** More lines are a column of the page. */
const MAX_CELL_LINE_COUNT = 12;
const ALIGNMENT_TOLERANCE_EM = 0.3;

interface Cell {
  lines: Segment[];
  left: number;
  right: number;
  fontSize: number;
  firstBaseline: number;
  lastBaseline: number;
}

function continuesCell(previous: Segment, segment: Segment): boolean {
  const spacing = (segment.baseline - previous.baseline) / segment.fontSize;
  const tolerance = ALIGNMENT_TOLERANCE_EM * segment.fontSize;
  const leftShift = segment.left - previous.left;
  const rightShift = segment.right - previous.right;
  const centerShift = (leftShift + rightShift) / 2;
  return (
    spacing >= MIN_LINE_SPACING &&
    spacing <= MAX_LINE_SPACING &&
    Math.min(Math.abs(leftShift), Math.abs(rightShift), Math.abs(centerShift)) <= tolerance &&
    // A short line above a longer one is a row of its own, such as a subheading.
    (continuesSentence(previous.text, segment.text) || isFullLine(previous, segment, segment.right))
  );
}

function createCell(lines: Segment[]): Cell {
  return {
    lines,
    left: lines.reduce((left, line) => Math.min(left, line.left), Infinity),
    right: lines.reduce((right, line) => Math.max(right, line.right), -Infinity),
    fontSize: lines[0]!.fontSize,
    firstBaseline: lines[0]!.baseline,
    lastBaseline: lines.at(-1)!.baseline,
  };
}

/** The cells of a row are aligned at the top or in the middle. */
function continuesRow(previous: Cell, cell: Cell): boolean {
  const topShift = cell.firstBaseline - previous.firstBaseline;
  const middleShift = (topShift + cell.lastBaseline - previous.lastBaseline) / 2;
  return (
    cell.left > previous.right &&
    Math.min(Math.abs(topShift), Math.abs(middleShift)) <= ALIGNMENT_TOLERANCE_EM * cell.fontSize &&
    Math.max(previous.lines.length, cell.lines.length) <= MAX_CELL_LINE_COUNT &&
    hasSameFontSize(previous, cell)
  );
}

/** A row alone may be short columns of running text, so it takes two to make a table. */
function sharesColumns(row: Cell[], otherRow: Cell[] = []): boolean {
  const secondCell = row[1];
  return (
    secondCell !== undefined &&
    otherRow.slice(1).some(cell => overlapsHorizontally(cell, secondCell))
  );
}

function hasWrappedText(row: Cell[]): boolean {
  const isListItem = row.length === 2 && isItemLabel(row[0]!.lines[0]!.text);
  return !isListItem && row.some(({lines}) => lines.length > 1 && hasWord(lines[0]!.text));
}

function mergeRow(row: Cell[], vocabulary: Vocabulary): Segment {
  const lines = row.flatMap(cell => cell.lines);
  return {
    ...lines[0]!,
    text: row.map(cell => joinLines(cell.lines, vocabulary)).join(CELL_SEPARATOR),
    right: row.at(-1)!.right,
    isTableRow: true,
  };
}

/** Merges each table row that has a wrapped cell into one segment. Cells are drawn one by one. */
export function mergeWrappedRows(segments: Segment[], vocabulary: Vocabulary): Segment[] {
  const cells = groupConsecutive(segments, continuesCell).map(createCell);
  return groupConsecutive(cells, continuesRow).flatMap((row, index, rows) => {
    const isInTable = sharesColumns(row, rows[index - 1]) || sharesColumns(row, rows[index + 1]);
    return isInTable && hasWrappedText(row)
      ? mergeRow(row, vocabulary)
      : row.flatMap(cell => cell.lines);
  });
}
