import type {DocumentBlock} from '../../../domain/document';
import {getBlockStart, getPositionAtRange, type ReaderPosition} from './readerPosition';

const SAMPLE_BLOCK_COUNT = 10;

/** A row is `paddingTop` followed by whole lines. */
export interface RowMetrics {
  paddingTop: number;
  lineHeight: number;
}

function getLineCount(rowHeight: number, {paddingTop, lineHeight}: RowMetrics): number {
  return Math.max(1, Math.round((rowHeight - paddingTop) / lineHeight));
}

export function getLastLineIndex(rowHeight: number, metrics: RowMetrics): number {
  return getLineCount(rowHeight, metrics) - 1;
}

/**
 * Returns the start of the first line that is mostly below `offset`, or null if there is none.
 * It assumes lines of equal length, and errs toward an earlier word so that no text is skipped.
 */
export function estimatePositionInRow(
  block: DocumentBlock,
  offset: number,
  rowHeight: number,
  metrics: RowMetrics,
): ReaderPosition | null {
  const lineCount = getLineCount(rowHeight, metrics);
  const lineIndex = Math.round((offset - metrics.paddingTop) / metrics.lineHeight);
  if (lineIndex >= lineCount) {
    return null;
  }
  if (lineIndex <= 0) {
    return getBlockStart(block);
  }
  const start = Math.floor((block.text.length * lineIndex) / lineCount);
  return getPositionAtRange(block, {start, end: start + 1});
}

/** Averages the rows from `firstBlock` on. The list sizes its first render by the result. */
export function estimateRowHeight(
  blocks: DocumentBlock[],
  firstBlock: DocumentBlock,
  {paddingTop, lineHeight}: RowMetrics,
  lineCharCount: number,
): number {
  const start = firstBlock.index - blocks[0]!.index;
  const sample = blocks.slice(start, start + SAMPLE_BLOCK_COUNT);
  const lineCount = sample.reduce((sum, {text}) => sum + Math.ceil(text.length / lineCharCount), 0);
  return paddingTop + (lineCount / sample.length) * lineHeight;
}
