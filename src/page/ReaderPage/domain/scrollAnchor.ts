import type {DocumentBlock} from '../../../domain/document';
import type {ListState} from './findScrollPosition';

/** Rounding moves the text by less than this many points. */
const TOLERANCE = 4;

/** Where the app put the text. Offsets are from the top of the row `key` to the reading line. */
export interface ScrollAnchor {
  key: string;
  targetOffset: number;
  /** Falls short of `targetOffset` near the end of the list. */
  reachedOffset: number;
}

export const getBlockKey = (block: DocumentBlock) => String(block.index);

/** True anywhere from the reached offset to the target, toward which the list may still correct. */
export function isAtAnchor(
  list: Pick<ListState, 'scroll' | 'scrollLength' | 'contentLength' | 'positionByKey'>,
  {key, targetOffset, reachedOffset}: ScrollAnchor,
): boolean {
  const rowTop = list.positionByKey(key);
  if (rowTop === undefined) {
    return false;
  }
  const maxScroll = list.contentLength - list.scrollLength;
  const targetScroll = Math.max(0, Math.min(rowTop + targetOffset, maxScroll));
  const reachedScroll = rowTop + reachedOffset;
  return (
    list.scroll > Math.min(targetScroll, reachedScroll) - TOLERANCE &&
    list.scroll < Math.max(targetScroll, reachedScroll) + TOLERANCE
  );
}
