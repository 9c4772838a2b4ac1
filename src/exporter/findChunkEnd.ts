import type {PrintBlock} from './printBlocks';

/** Android abandons a render after 30 s. Its cost grows with both characters and pages. */
export const MAX_CHUNK_CHAR_COUNT = 40_000;
export const MAX_CHUNK_PAGE_COUNT = 40;

function findLimitIndex(blocks: PrintBlock[], startIndex: number): number {
  let charCount = 0;
  let pageCount = 0;
  for (let index = startIndex; index < blocks.length; index++) {
    charCount += blocks[index]!.text.length;
    pageCount += blocks[index]!.pageFraction;
    if (charCount > MAX_CHUNK_CHAR_COUNT || pageCount > MAX_CHUNK_PAGE_COUNT) {
      return Math.max(index, startIndex + 1);
    }
  }
  return blocks.length;
}

/**
 * Returns the exclusive end of the chunk that starts at `startIndex`. The chunk ends before the
 * highest-ranking heading of its second half, and never between a heading and its text.
 */
export function findChunkEnd(blocks: PrintBlock[], startIndex: number): number {
  const limitIndex = findLimitIndex(blocks, startIndex);
  if (limitIndex === blocks.length) {
    return limitIndex;
  }
  let endIndex = limitIndex;
  let bestLevel = Infinity;
  for (let index = limitIndex; index > startIndex; index--) {
    const isInFirstHalf = index < (startIndex + limitIndex) / 2;
    if (isInFirstHalf && blocks[endIndex - 1]!.kind !== 'heading') {
      break;
    }
    const level = blocks[index]!.headingLevel ?? Infinity;
    if (level < bestLevel && blocks[index - 1]!.kind !== 'heading') {
      endIndex = index;
      bestLevel = level;
    }
  }
  return endIndex;
}
