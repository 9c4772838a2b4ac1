import type {LegendListRef} from '@legendapp/list/react-native';
import type {BlockKind, DocumentBlock} from '../../../domain/document';
import {estimatePositionInRow, type RowMetrics} from './lineGeometry';
import {getBlockStart, getPositionAtWord, type ReaderPosition} from './readerPosition';

/** The document counts as read this close to the end, where the closing mark is in view. */
const END_DISTANCE = 72;

export type ListState = ReturnType<LegendListRef['getState']>;

/** The header's height is `readingLineTop`, so in row coordinates the reading line is at `scroll`. */
function findRowIndex({data, scroll, start, positionAtIndex}: ListState): number {
  let index = Math.max(0, Math.min(start, data.length - 1));
  while (index > 0 && positionAtIndex(index) > scroll) {
    index -= 1;
  }
  while (index + 1 < data.length && positionAtIndex(index + 1) <= scroll) {
    index += 1;
  }
  return index;
}

export function findScrollPosition(
  list: ListState,
  blockCount: number,
  rows: Record<BlockKind, RowMetrics>,
): ReaderPosition {
  const blocks: readonly DocumentBlock[] = list.data;
  const lastBlock = blocks[blocks.length - 1]!;
  const getEndPosition = () => getPositionAtWord(lastBlock, Infinity);
  const hasLastBlock = lastBlock.index === blockCount - 1;
  if (hasLastBlock && list.scroll > 0 && list.distanceFromEnd <= END_DISTANCE) {
    return getEndPosition();
  }
  const index = findRowIndex(list);
  const block = blocks[index]!;
  // A row that a fast scroll has only just reached has no measured size.
  const rowHeight: number | undefined = list.sizeAtIndex(index);
  if (rowHeight === undefined) {
    return getBlockStart(block);
  }
  const offset = list.scroll - list.positionAtIndex(index);
  const nextBlock = blocks[index + 1];
  return (
    estimatePositionInRow(block, offset, rowHeight, rows[block.kind]) ??
    (nextBlock ? getBlockStart(nextBlock) : getEndPosition())
  );
}
