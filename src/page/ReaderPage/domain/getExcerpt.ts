import type {TextRange} from '../../../component/BionicText';
import {tokenizeWords} from '../../../domain/text/tokenizer';
import {truncateText} from '../../../domain/truncateText';

/** Short enough for the range to stay within the first two lines of a row. */
const LEADING_CHAR_COUNT = 30;
const TRAILING_CHAR_COUNT = 160;
const ELLIPSIS = '…';

export interface Excerpt {
  before: string;
  focus: string;
  after: string;
}

/** Returns the text of `range` with its context, which begins at a word. */
export function getExcerpt(text: string, {start, end}: TextRange): Excerpt {
  const firstWord = tokenizeWords(text).find(word => word.start >= start - LEADING_CHAR_COUNT);
  const contextStart = Math.min(firstWord?.start ?? start, start);
  const after = truncateText(text.slice(end), TRAILING_CHAR_COUNT);
  return {
    before: (contextStart > 0 ? ELLIPSIS : '') + text.slice(contextStart, start),
    focus: text.slice(start, end),
    after: end + after.length < text.length ? after + ELLIPSIS : after,
  };
}
