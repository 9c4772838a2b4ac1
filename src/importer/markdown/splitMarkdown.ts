import type {TextChunk} from '../decodeText';
import {findSplitIndex} from '../findSplitIndex';
import {checkLimit} from '../shared/limits';

/**
 * marked is quadratic in the size of its input, so a part is cut between blocks from the first
 * cost, before a list item from the second, and before any line from the third.
 */
const BLOCK_CUT_COST = 2_000;
const LIST_ITEM_CUT_COST = 5_000;
const LINE_CUT_COST = 10_000;
/** The cost of a line or a delimiter, in characters of plain text. */
const TOKEN_COST = 16;
/** A line with more delimiters is cut into pieces of this many characters. */
const MAX_LINE_DELIMITER_COUNT = 600;

export const MAX_CONTAINER_DEPTH = 100;
export const MAX_TABLE_COLUMN_COUNT = 100;

const NON_DELIMITERS = /[^*_~`[|]+/g;
const LIST_ITEM = /^\s*(?:[-*+]|\d{1,9}[.)])\s/;
const UNINDENTED = /^\S/;
const CONTAINER_MARKER = /[ \t]*(?:>|(?:[-*+]|\d{1,9}[.)])[ \t])/gy;
/** A thematic break, or the delimiter row of a table. */
const RULE = /^[ \t>]*[-*_|:][-*_|: \t]*$/;
const COLUMN_DELIMITER = /-[ :]*\|/g;

function checkLineLimits(line: string): void {
  if (RULE.test(line)) {
    const columnCount = line.match(COLUMN_DELIMITER)?.length ?? 0;
    checkLimit('table column count', columnCount, MAX_TABLE_COLUMN_COUNT);
  }
  const isThematicBreak = /^[-* ]*$/.test(line) && !(line.includes('-') && line.includes('*'));
  const depth = isThematicBreak ? 0 : (line.match(CONTAINER_MARKER)?.length ?? 0);
  checkLimit('quote and list depth', depth, MAX_CONTAINER_DEPTH);
}

function splitDenseLine(line: string): string[] {
  const pieces: string[] = [];
  let remainder = line;
  while (remainder.length > MAX_LINE_DELIMITER_COUNT) {
    const splitIndex = findSplitIndex(remainder, MAX_LINE_DELIMITER_COUNT);
    pieces.push(remainder.slice(0, splitIndex));
    remainder = remainder.slice(splitIndex).trimStart();
  }
  return [...pieces, remainder];
}

class PartSplitter {
  readonly parts: string[] = [];
  private part = '';
  private cost = 0;
  private isAfterBlankLine = false;

  addLine(line: string): void {
    if (line.length > MAX_CONTAINER_DEPTH) {
      checkLineLimits(line);
    }
    const delimiterCount = line.replace(NON_DELIMITERS, '').length;
    if (delimiterCount > MAX_LINE_DELIMITER_COUNT) {
      splitDenseLine(line).forEach(piece => this.addLine(piece));
      return;
    }
    const lineCost = line.length + (delimiterCount + 1) * TOKEN_COST;
    if (this.isCutBefore(line, this.cost + lineCost)) {
      this.endPart();
    }
    this.part += `${line}\n`;
    this.cost += lineCost;
    this.isAfterBlankLine = line.trim() === '';
  }

  endPart(): void {
    this.parts.push(this.part);
    this.part = '';
    this.cost = 0;
  }

  private isCutBefore(line: string, cost: number): boolean {
    return (
      cost >= LINE_CUT_COST ||
      (cost >= BLOCK_CUT_COST && this.isAfterBlankLine && UNINDENTED.test(line)) ||
      (cost >= LIST_ITEM_CUT_COST && LIST_ITEM.test(line))
    );
  }
}

/** Regroups whole lines into parts of a few kilobytes. Throws `tooComplex` past a limit. */
export function* splitMarkdown(segments: Iterable<TextChunk>): Generator<TextChunk> {
  const splitter = new PartSplitter();
  const takeParts = (progress: number) => splitter.parts.splice(0).map(text => ({text, progress}));
  for (const {text, progress} of segments) {
    text
      .split('\n')
      .slice(0, -1)
      .forEach(line => splitter.addLine(line));
    yield* takeParts(progress);
  }
  splitter.endPart();
  yield* takeParts(1);
}
