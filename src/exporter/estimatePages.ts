import type {Block} from '../domain/document';
import {BLOCK_GAPS, getFont, HEADING_SCALES, type PrintStyle} from './printStyle';

/** The mean number of characters that word wrapping leaves unused at the end of a line. */
const UNUSED_CHAR_COUNT = 3;
/** Everything but CJK characters, which are one em wide. */
const NARROW_RUN = /[^\u2e80-\ud7ff\uf900-\uffef]+/g;

/** Returns the estimated height of `block` as a fraction of a page. */
export function estimatePageFraction(
  {kind, text, headingLevel}: Pick<Block, 'kind' | 'text' | 'headingLevel'>,
  style: PrintStyle,
): number {
  const {fontSize, lineSpacing, letterSpacing, layout} = style;
  const blockFontSize = fontSize * (HEADING_SCALES[(headingLevel ?? 0) - 1] ?? 1);
  const narrowAdvance = getFont(style).meanAdvance + letterSpacing;
  const wideCount = text.replace(NARROW_RUN, '').length;
  const lineWidthEm = (layout.width - 2 * layout.margin) / blockFontSize;
  const wrappedWidthEm = Math.max(1, lineWidthEm - UNUSED_CHAR_COUNT * narrowAdvance);
  const lineCount = Math.ceil(
    ((text.length - wideCount) * narrowAdvance) / wrappedWidthEm +
      (wideCount * (1 + letterSpacing)) / lineWidthEm,
  );
  const height = (lineCount * lineSpacing + BLOCK_GAPS[kind]) * blockFontSize;
  return height / (layout.height - 2 * layout.margin);
}

export function estimatePageCount(blocks: readonly {pageFraction: number}[]): number {
  return Math.ceil(blocks.reduce((sum, block) => sum + block.pageFraction, 0));
}
